import {screen} from '@testing-library/react-native';
import {billingDetailsEndpoints} from '@tramo/domain';
import {
  addAdjustment,
  closeRouteOfStop,
  createClosedSettlement,
  createDraftSettlement,
  createRate,
  deliverRoute,
} from '../../support/builders';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
  await createRate(company);
  const [proof] = await deliverRoute(company);
  await closeRouteOfStop(company, proof);
});

test('Close all reports a total that changed, and a party without a rate', async () => {
  const app = await renderMenuScreen(company.admin, 'Settlements');
  await app.pressButton('Close all');
  await addAdjustment(company, await createDraftSettlement(company), '5');

  await app.pressButton('Close 1 settlement');

  await screen.findByText('0 settlements closed');
  expect(screen.getByText(/The total has changed/)).toBeOnTheScreen();
  expect(screen.getByText('1 stop has no rate')).toBeOnTheScreen();
});

test('a settlement that is marked paid leaves Unpaid', async () => {
  await createClosedSettlement(company);
  const app = await renderMenuScreen(company.admin, 'Settlements');
  await app.pressControl('tab', 'Closed');
  await app.pressControl('radio', 'Unpaid');
  await app.pressButton(/Diego Driver/);

  await app.pressControl('switch', 'Paid');
  await screen.findByText(/^Marked on/);
  await app.pressButton('Back');

  expect(await screen.findByText('Nothing is unpaid')).toBeOnTheScreen();
});

test('a driver sees this period so far, marked as an estimate', async () => {
  await renderMenuScreen(company.driver, 'My statements');

  expect(await screen.findByText('Estimate')).toBeOnTheScreen();
  expect(screen.getByText('Stops · 1 × $2.00')).toBeOnTheScreen();
});

test("an administrator saves a client's billing details", async () => {
  const app = await renderMenuScreen(company.admin, 'Settings');
  await app.pressButton('Clients');
  await app.pressButton(/Acme/);
  await app.pressButton('Billing details');

  await app.fillField('Tax number', '66-0999999');
  await app.pressButton('Save');
  await screen.findByText(/saved/i);

  expect(
    await company.admin.request(billingDetailsEndpoints.getForClient, {
      params: company.client,
    }),
  ).toMatchObject({taxNumber: '66-0999999'});
});
