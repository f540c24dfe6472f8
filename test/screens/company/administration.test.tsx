import {fireEvent, screen} from '@testing-library/react-native';
import {retentionEndpoints} from '@tramo/domain';
import {
  cancelShipment,
  createShipment,
  getShipment,
  updateUser,
} from '../../support/builders';
import {openSettings} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

test('Activity shows who changed a role, from what to what', async () => {
  await updateUser(company, company.dispatcher, {role: 'manager'});

  await openSettings(company.admin, [/^Activity/]);

  expect(
    await screen.findByText('Role: Dispatcher → Manager'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Changed by Alma Admin/)).toBeOnTheScreen();
});

test('Retention names the oldest shipment before the period is saved', async () => {
  const shipment = await cancelShipment(company, await createShipment(company));
  const app = await openSettings(company.admin, [/^Retention/]);

  await app.pressButton("Keep recipients' details");
  await app.pressControl('radio', '6 months');
  await screen.findByText(shipment.trackingCode);
  await app.pressButton('Save');

  await screen.findByText('Saved');
  expect(await company.admin.request(retentionEndpoints.get)).toEqual({
    mediaRetentionMonths: null,
    recipientRetentionMonths: 6,
  });
});

test('Erase recipient offers only finished shipments, and erases after a confirmation', async () => {
  const shipment = await cancelShipment(company, await createShipment(company));
  await createShipment(company);
  const app = await openSettings(company.admin, [/^Erase recipient/]);

  fireEvent.changeText(
    await screen.findByLabelText('Tracking code, name or address'),
    'Rita',
  );
  await screen.findByText('Not finished yet');
  await app.pressControl('checkbox', /Rita Recipient/);
  await app.pressButton('Erase from 1 shipment');
  await app.pressButton('Erase for good');

  await screen.findByText('Recipient erased');
  expect((await getShipment(company, shipment)).recipientName).toBe('');
});
