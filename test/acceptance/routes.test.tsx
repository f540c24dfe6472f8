import {screen} from '@testing-library/react-native';
import {
  createDispatchedRoute,
  createDraftRoute,
  DESTINATION,
  getRoute,
  offsetNorth,
  recordProof,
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

  test('precision block: refuses Optimize until the unlocated stop is corrected', async () => {
    const company = await createTestCompany(server);
    const route = await createDraftRoute(company, {
      shipments: [{addressText: 'Sector La Loma', lat: null, lng: null}, {}],
    });
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Diego Driver/);

    await app.pressButton('Optimize');
    await screen.findByText('1 stop has no location');
    expect((await getRoute(company, route)).startStopId).toBeNull();

    await app.pressButton('Correct locations');
    await app.fillField('Coordinates', '18.46, -66.08');
    await app.pressButton('Save location');
    await app.pressButton('Optimize');
    await screen.findByText(/^Optimized/);

    expect(
      (await getRoute(company, route)).stops.map(
        stop => stop.shipment.precision,
      ),
    ).toEqual(['exact', 'manual']);
  });

  test('transfer: moves 4 pending stops to driver B', async () => {
    const company = await createTestCompany(server);
    const driverB = await company.createActor('driver', {name: 'Berta Backup'});
    const shipments = [...'ABCDEFG'].map(letter => ({
      recipientName: `Customer ${letter}`,
    }));
    const route = await createDispatchedRoute(company, {shipments});
    for (const stop of route.stops.slice(0, 3)) {
      await recordProof(company.driver, stop);
    }
    const app = await renderAppAs(company.dispatcher);
    await app.pressButton(/Diego Driver/);

    await app.pressButton('Transfer pending');
    await app.pressControl('radio', /Berta Backup/);
    await app.pressButton('Transfer 4 stops');

    expect(await screen.findAllByText('Transferred')).toHaveLength(4);
    app.stopApp();
    await renderAppAs(driverB);
    for (const letter of 'DEFG') {
      expect(
        await screen.findAllByText(new RegExp(`^Customer ${letter}`)),
      ).not.toHaveLength(0);
    }
    expect(screen.queryByText(/Customer [ABC]/)).toBeNull();
  });
});
