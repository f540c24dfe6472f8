import {screen} from '@testing-library/react-native';
import {createRate, deliverRoute} from '../support/builders';
import {renderAppAs} from '../support/renderApp';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

describe.each(BOTH_SERVERS)('on the $name server', server => {
  test('settlement: closing 10 stops at 2.00 totals 20.00, assigns a number and opens the statement', async () => {
    const company = await createTestCompany(server);
    await createRate(company, {unit: 'stop', amount: '2.00'});
    await deliverRoute(company, {shipments: Array(10).fill({})});
    const app = await renderAppAs(company.admin);
    await app.openMenuItem('Settlements');
    await app.pressButton(/Diego Driver/);
    expect(await screen.findByText('10 × $2.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total to pay $20.00')).toBeOnTheScreen();

    await app.pressButton('Close settlement');
    await screen.findByText('Close this settlement?');
    await app.pressButton('Close settlement');

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Driver statement'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(`${company.today.slice(0, 4)}-0001 · Diego Driver`),
    ).toBeOnTheScreen();
  });
});
