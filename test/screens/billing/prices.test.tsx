import {screen} from '@testing-library/react-native';
import {rateEndpoints} from '@tramo/domain';
import {
  addCharge,
  createClientDraft,
  createClientRate,
  createZone,
  deliverRoute,
  FUEL,
  saveTerms,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

async function openClient(company, {showRates}) {
  const app = await renderMenuScreen(company.admin, 'Settlements');
  if (showRates) {
    await app.pressButton('Rates');
  }
  await app.pressControl('tab', 'Clients');
  await app.pressButton(new RegExp(company.client.name));
  return app;
}

test('adds a rate for a zone and a weight band', async () => {
  const company = await createTestCompany(realServer);
  const zone = await createZone(company, {name: 'Caguas'});
  const app = await openClient(company, {showRates: true});

  await app.pressButton('Add rate');
  await app.fillField('Amount', '14');
  await app.pressButton('Zones');
  await app.pressControl('checkbox', 'Caguas');
  await app.pressButton('Done');
  await app.fillField('Over (lb)', '50');
  await app.pressButton('Save');
  await screen.findByText('Caguas · Over 50 lb');

  const {items} = await company.admin.request(rateEndpoints.list);
  expect(items).toMatchObject([{zoneIds: [zone.id], minWeightLb: 50}]);
});

test('adds a surcharge to the terms', async () => {
  const company = await createTestCompany(realServer);
  await createClientRate(company);
  const app = await openClient(company, {showRates: true});

  await app.pressButton('Add a minimum, surcharge or tax');
  await app.pressButton('Add surcharge');
  await app.fillField('Name', 'Fuel');
  await app.fillField('Percent', '7,5');
  await app.pressButton('Save');

  expect(await screen.findByText('7.5%')).toBeOnTheScreen();
});

test('Try a shipment shows a sample price before it is opened', async () => {
  const company = await createTestCompany(realServer);
  await createClientRate(company, {unit: 'lb', amount: '0.50'});

  await openClient(company, {showRates: true});

  expect(await screen.findByText('1 box · 10 lb → $5.00')).toBeOnTheScreen();
});

test('Try a shipment prices the weight that is typed', async () => {
  const company = await createTestCompany(realServer);
  await createClientRate(company, {amount: '14', minWeightLb: 50});
  await saveTerms(company, {percentageLines: [FUEL]});
  const app = await openClient(company, {showRates: true});
  await app.pressButton(/Try a shipment/);
  await screen.findByText('No rate applies');

  await app.fillField('Weight (lb)', '120');

  expect(
    await screen.findByLabelText('Total to bill $15.12'),
  ).toBeOnTheScreen();
});

test('a charge line opens its shipment, which takes another charge', async () => {
  const company = await createTestCompany(realServer);
  const [{shipmentId}] = await deliverRoute(company);
  await addCharge(company, shipmentId);
  const app = await openClient(company, {showRates: false});
  await app.pressButton(/Stairs/);
  await screen.findByText('Charges and bonuses');

  await app.pressButton('More actions');
  await app.pressButton('Add a charge or bonus');
  await app.fillField('Description', 'Rush');
  await app.fillField('Amount', '12');
  await app.pressButton('Save');
  await screen.findByText('$12.00');

  expect((await createClientDraft(company)).total).toBe('17.00');
});
