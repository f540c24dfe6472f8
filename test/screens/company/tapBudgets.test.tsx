import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays, getWeekStart} from '@tramo/domain';
import {
  closeRouteOfStop,
  createClientRate,
  createDispatchedRoute,
  createDraftRoute,
  createRate,
  createReceivedShipment,
  createShipment,
  createZone,
  deliverRoute,
  getRoute,
  listInventory,
  readManifestFixture,
} from '../../support/builders';
import {
  deliverToRecipient,
  failStop,
  startDriverApp,
  takePhoto,
} from '../../support/driverApp';
import {renderAppAs, renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

/** Opens a screen of the menu as the admin. The taps are counted from there. */
async function openScreen(name) {
  const app = await renderMenuScreen(company.admin, name);
  app.resetTapCount();
  return app;
}

test('receiving a box takes no tap', async () => {
  await createShipment(company, {trackingCode: 'A1'});
  const app = await openScreen('Receiving');

  await app.scanCode('A1');
  await waitFor(() =>
    expect(app.phone.getState().playedSounds).toEqual(['accepted']),
  );

  expect(app.getTapCount()).toBe(0);
});

test('loading a box takes no tap', async () => {
  await createDraftRoute(company, {shipments: [{trackingCode: 'A1'}]});
  const app = await renderAppAs(company.driver);
  await app.pressButton('Load audit');
  app.resetTapCount();

  await app.scanCode('A1');
  await screen.findByText(/^All loaded/);

  expect(app.getTapCount()).toBe(0);
});

test('navigating to the next stop takes 1 tap', async () => {
  const {app} = await startDriverApp(company);

  await app.pressButton('Navigate');

  expect(app.phone.getState().openedUrls).toHaveLength(1);
  expect(app.getTapCount()).toBe(1);
});

test('delivering to the recipient takes 3 taps', async () => {
  const {app, waitForProofs} = await startDriverApp(company);

  await deliverToRecipient(app);
  await waitForProofs();

  expect(app.getTapCount()).toBe(3);
});

test('delivering with a photo takes 4 taps', async () => {
  const {app, waitForProofs} = await startDriverApp(company);

  await app.pressButton('Deliver');
  await app.pressControl('radio', 'Rita Recipient');
  await takePhoto(app);
  await app.pressButton('Save');
  expect(await waitForProofs()).toMatchObject([{photoUrl: expect.any(String)}]);
  expect(app.getTapCount()).toBe(4);
});

test('failing a stop takes 3 taps', async () => {
  const {app, waitForProofs} = await startDriverApp(company);

  await failStop(app);
  await waitForProofs();

  expect(app.getTapCount()).toBe(3);
});

test("importing a client's usual file takes 4 taps", async () => {
  const app = await openScreen('Import');
  app.phone.setState({pickedFile: readManifestFixture('clean.csv')});

  await app.selectOption('Client', 'Acme');
  await app.pressButton('Choose a file');
  await app.pressButton('Save valid rows');
  await screen.findByText('5 shipments saved');

  expect(app.getTapCount()).toBe(4);
});

test('planning the day takes 3 taps', async () => {
  const zone = await createZone(company, {
    defaultDriverId: company.driver.user.id,
  });
  await createReceivedShipment(company, {zoneId: zone.id});
  const app = await openScreen('Routes');

  await app.pressButton('Plan the day');
  await app.pressButton('Propose routes');
  await app.pressButton('Create 1 route');
  await screen.findByText('1 route created');

  expect(app.getTapCount()).toBe(3);
});

test('giving a new pickup to a driver on the road takes 7 taps', async () => {
  const route = await createDispatchedRoute(company);
  const app = await renderAppAs(company.dispatcher);

  await app.pressButton('New shipment');
  await app.pressControl('radio', 'Pickup');
  await app.selectOption('Client', 'Acme');
  await app.fillField('Address', '9 Calle Prisa');
  await app.selectOption('Give to…', /Diego Driver/);
  await app.pressButton('Save');
  await screen.findByText('Open route');

  expect((await getRoute(company, route)).stops[1].shipment).toMatchObject({
    type: 'pickup',
    state: 'out',
  });
  expect(app.getTapCount()).toBe(7);
});

test('transferring all pending stops takes 3 taps', async () => {
  await company.createActor('driver', {name: 'Berta Backup'});
  await createDispatchedRoute(company);
  const app = await renderAppAs(company.dispatcher);
  await app.pressButton(/Diego Driver/);
  app.resetTapCount();

  await app.pressButton('Transfer pending');
  await app.pressControl('radio', /Berta Backup/);
  await app.pressButton('Transfer 1 stop');
  await screen.findByText('Transferred');

  expect(app.getTapCount()).toBe(3);
});

test("seeing a shipment's proof takes 1 tap after the search field", async () => {
  await deliverRoute(company, {shipments: [{trackingCode: 'CA-204817'}]});
  const app = await renderAppAs(company.dispatcher);

  await app.fillField('Tracking code, name or address', '04817');
  await app.pressButton(/CA-204817/);
  await screen.findByText('Proof of delivery');

  expect(app.getTapCount()).toBe(1);
});

test('settling a party and returning to the overview takes 4 taps', async () => {
  await createRate(company);
  await deliverRoute(company);
  const app = await openScreen('Settlements');

  await app.pressButton(/Diego Driver/);
  await app.pressButton('Close settlement');
  await screen.findByText('Close this settlement?');
  await app.pressButton('Close settlement');
  await screen.findByTestId('pdf-viewer');
  await app.pressButton('Back');
  await screen.findByText('Settled');

  expect(app.getTapCount()).toBe(4);
});

test("closing a week's settlements takes 4 taps", async () => {
  await createRate(company);
  await createClientRate(company);
  const date = addDays(getWeekStart(company.today, company.firstWeekday), -1);
  const [proof] = await deliverRoute(company, {date});
  await closeRouteOfStop(company, proof);
  const app = await openScreen('Settlements');

  await app.pressButton('Period');
  await app.pressControl('radio', /Last week/);
  await app.pressButton('Close all');
  await app.pressButton('Close 2 settlements');
  await screen.findByText('2 settlements closed');

  expect(app.getTapCount()).toBe(4);
});

test('handing twenty parcels back to their client takes 4 taps, the receipt included', async () => {
  const shipments = await Promise.all(
    Array.from({length: 20}, () => createReceivedShipment(company)),
  );
  const app = await openScreen('In the warehouse');

  await app.pressButton('Hand over');
  for (const {trackingCode} of shipments) {
    await app.scanCode(trackingCode);
  }
  await app.pressButton('Client');
  await app.fillField('Received by', 'Hugo Holder');
  fireEvent.press(screen.getByLabelText('Sign with a finger'));
  await app.pressButton('Hand over 20 boxes');
  await app.pressButton('Share receipt');
  await waitFor(() => expect(app.phone.getState().sharedFiles).toHaveLength(1));

  expect(await listInventory(company)).toEqual([]);
  expect(app.getTapCount()).toBe(4);
});
