import {act, screen} from '@testing-library/react-native';
import {companyEndpoints} from '@tramo/domain';
import {
  createShipment,
  listOpenShipments,
  updateCompany,
} from '../../support/builders';
import {startDriverApp} from '../../support/driverApp';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;

beforeEach(async () => {
  company = await createTestCompany(realServer, {
    country: 'MX',
    timeZone: 'America/Mexico_City',
  });
});

async function openShipment(fields) {
  await createShipment(company, {recipientName: 'Ana Ruiz', ...fields});
  const app = await renderMenuScreen(company.admin, 'Shipments');
  await app.pressButton(/Ana Ruiz/);
  return app;
}

test('a weight of 1,200 is saved in kilograms once the user picks its reading', async () => {
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton('New shipment');
  await app.selectOption('Client', 'Acme');
  await app.fillField('Address', 'Reforma 222');
  await app.fillField('Weight (kg)', '1,200');

  await app.pressButton('Save');
  await app.pressButton('1200');
  await app.pressButton('Save');

  await screen.findByText(/1,200\skg/);
  expect(await listOpenShipments(company)).toMatchObject([
    {weightLb: 2645.547},
  ]);
});

test("the timeline shows the company's time", async () => {
  await openShipment();

  expect(await screen.findByText(/^Mar 11, 9:\d\d\sAM$/)).toBeOnTheScreen();
});

test('an open screen follows a change of units', async () => {
  const app = await openShipment({weightLb: 22.046});
  await screen.findByText(/10\skg/);

  await updateCompany(company, {unitSystem: 'imperial'});
  act(() => app.device.push.emitMessage({type: 'settings_changed'}));

  expect(await screen.findByText(/22.05\slb/)).toBeOnTheScreen();
});

test("confirming the country's defaults completes that set-up step", async () => {
  const app = await renderAppAs(company.admin);
  await app.pressButton(/Confirm units and currency/);

  await app.pressButton('They are right');

  await screen.findByText('3 of 6');
  const {steps} = await company.admin.request(companyEndpoints.getSetup);
  expect(steps.region).toBe(true);
});

test('WhatsApp asks which of two numbers to open', async () => {
  const {app} = await startDriverApp(company, {
    shipments: [{phone: '55 1234 5678 / 55 8765 4321'}],
  });

  await app.pressButton('Send a WhatsApp message');
  await app.pressButton('+52 55 8765 4321');

  expect(app.phone.getState().openedUrls).toEqual([
    expect.stringContaining('https://wa.me/525587654321?text='),
  ]);
});
