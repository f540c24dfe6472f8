import {screen} from '@testing-library/react-native';
import {
  createDraftRoute,
  DESTINATION,
  getRoute,
  offsetNorth,
} from '../support/builders';
import {renderAppAs} from '../support/renderApp';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

describe.each(BOTH_SERVERS)('on the $name server', server => {
  test('route ordering: starts at the chosen stop and ends at the one nearest the return point', async () => {
    const company = await createTestCompany(server);
    const driver = await company.createActor('driver', {
      name: 'Nora North',
      returnPoint: offsetNorth(DESTINATION, 1100),
    });
    const shipments = ['A', 'B', 'C', 'D', 'E'].map((letter, index) => ({
      recipientName: `Customer ${letter}`,
      ...offsetNorth(DESTINATION, index * 1000),
    }));
    const route = await createDraftRoute(company, {driver, shipments});
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Nora North/);

    await app.selectOption('Choose start', /Customer C/);
    await screen.findByText(/Customer C · Start/);
    await app.pressButton('Optimize');
    await screen.findByText(/^Optimized/);

    const names = (await getRoute(company, route)).stops.map(
      stop => stop.shipment.recipientName,
    );
    expect([names[0], names[4]]).toEqual(['Customer C', 'Customer B']);
  });
});
