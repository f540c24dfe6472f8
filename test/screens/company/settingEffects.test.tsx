import {screen} from '@testing-library/react-native';
import {companyEndpoints} from '@tramo/domain';
import {
  createReturnedStop,
  createShipment,
  createZone,
  getShipment,
  updateCompany,
} from '../../support/builders';
import {renderAppAs} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
let app;
beforeEach(async () => {
  company = await createTestCompany(realServer);
  app = await renderAppAs(company.admin);
  await app.openMenuItem('Settings');
});

describe('a zone with a waiting shipment', () => {
  const WARNING = '1 waiting shipment is left without a zone';
  let shipment;
  beforeEach(async () => {
    await createZone(company);
    shipment = await createShipment(company, {postalCode: '00901'});
    await app.pressButton('Zones');
    await app.pressButton(/Old San Juan/);
  });

  test('is saved only after the count is confirmed', async () => {
    await app.fillField('Postal codes', '00907');

    await app.pressButton('Save');
    await screen.findByText(WARNING);
    expect((await getShipment(company, shipment)).zoneId).toBe(shipment.zoneId);

    await app.pressButton('Save');
    await screen.findByText('Saved');
    expect((await getShipment(company, shipment)).zoneId).toBeNull();
  });

  test('shows the count before it is deleted', async () => {
    await app.pressButton('Delete');

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });
});

test('a lower attempt limit says how many shipments go to Review', async () => {
  await createReturnedStop(company);
  await app.pressButton(/^Company/);
  await app.fillField('Maximum attempts', '1');

  await app.pressButton('Save');

  expect(
    await screen.findByText(
      '1 shipment runs out of attempts and goes to Review',
    ),
  ).toBeOnTheScreen();
});

test("saving Company keeps another administrator's change", async () => {
  await app.pressButton(/^Company/);
  await app.fillField('Name', 'Renamed Courier');
  await updateCompany(company, {maxAttempts: 5});

  await app.pressButton('Save');
  await screen.findByText('Saved');

  expect(await company.admin.request(companyEndpoints.get)).toMatchObject({
    name: 'Renamed Courier',
    maxAttempts: 5,
  });
});

test('an administrator who deletes their account is told that it is theirs', async () => {
  await app.pressButton('Drivers and users');
  await app.pressButton(/Alma Admin/);

  await app.pressButton('Delete');

  expect(await screen.findByText('This is your own account')).toBeOnTheScreen();
});

test('a limit of 1,250 m is not rounded', async () => {
  await app.pressButton(/^Distance rule/);
  await app.fillField('Limit (meters)', '1250');

  await app.pressButton('Save');

  expect(await screen.findByText(/^Warn.+1,250\sm$/)).toBeOnTheScreen();
});
