import {screen} from '@testing-library/react-native';
import {startDriverApp} from '../../support/driverApp';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer);
});

test('More options saves a window and an amount, which the detail shows', async () => {
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton('New shipment');
  await app.selectOption('Client', 'Acme');
  await app.fillField('Address', '254 Calle Luna, San Juan');

  await app.pressButton('More options');
  await app.selectOption('Window end', /^4:00\sPM/);
  await app.pressButton('Done');
  await app.fillField('Amount to collect', '45,5');
  await app.pressButton('Save');

  expect(await screen.findByText('$45.50')).toBeOnTheScreen();
  expect(screen.getByText(/^Before 4:00\sPM$/)).toBeOnTheScreen();
});

test("the driver's card shows the window, and the sum to collect at one door", async () => {
  await startDriverApp(company, {
    shipments: [
      {collectAmount: '45.50', windowStart: '14:00', windowEnd: '16:00'},
      {collectAmount: '4.50'},
    ],
  });

  expect(await screen.findByText('Collect $50.00')).toBeOnTheScreen();
  expect(screen.getByText(/^2:00\sPM – 4:00\sPM$/)).toBeOnTheScreen();
});
