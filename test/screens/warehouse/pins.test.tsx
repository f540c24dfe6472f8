import {screen} from '@testing-library/react-native';
import {
  buildCsv,
  createDraftRoute,
  createShipment,
  getShipment,
} from '../../support/builders';
import {
  deliverToLasLomas,
  LAS_LOMAS,
  LAS_LOMAS_DOOR,
} from '../../support/builders/pins';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {renderMenuScreen} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function openQueueFromBoard() {
  const app = await renderMenuScreen(company.dispatcher, 'Routes');
  await app.pressButton(/Correct locations/);
  return app;
}

test('a driver beyond a doubtful pin is asked whether they are at the address', async () => {
  const {app, waitForProofs} = await startDriverApp(company, {
    shipments: [LAS_LOMAS],
    phoneState: {position: LAS_LOMAS_DOOR},
  });

  await deliverToRecipient(app);
  await screen.findByText('Are you at the address?');
  await app.pressButton('Yes, I am at the address');

  expect(await waitForProofs()).toMatchObject([{status: 'applied', flags: []}]);
});

test("the board's queue takes one step per building", async () => {
  await createShipment(company, LAS_LOMAS);
  const neighbor = await createShipment(company, {
    ...LAS_LOMAS,
    recipientName: 'Nora Neighbor',
  });
  await createShipment(company, {...LAS_LOMAS, addressText: '7 Calle Amapola'});
  const app = await openQueueFromBoard();

  await app.fillField('Coordinates', '18.41, -66.01');
  await app.pressButton('Save and next');

  expect(await screen.findByText(/^2 of 2/)).toBeOnTheScreen();
  expect((await getShipment(company, neighbor)).lat).toBe(18.41);
});

test("Search in Maps opens the phone's map app with the address", async () => {
  await createShipment(company, {
    ...LAS_LOMAS,
    addressText: 'Calle Amapola #7',
  });
  const app = await openQueueFromBoard();

  await app.pressButton('Search in Maps');

  expect(app.phone.getState().openedUrls).toEqual([
    expect.stringMatching(/=Calle%20Amapola%20%237%2000921$/),
  ]);
});

test("an import's review gives advice, and fixes a row before it is saved", async () => {
  // No test loads address points for this country.
  const {dispatcher} = await createTestCompany(realServer, {country: 'DO'});
  const app = await renderMenuScreen(dispatcher, 'Import');
  app.phone.setState({
    pickedFile: buildCsv('Tracking,Address', 'A1,7 Calle Amapola'),
  });
  await app.selectOption('Client', 'Acme');
  await app.pressButton('Choose a file');
  await screen.findByText('No address data for your area');

  await app.pressButton(/Correct locations/);
  await app.fillField('Coordinates', '18.41, -66.01');
  await app.pressButton('Save location');

  expect(await screen.findByText('1 of 1 located precisely')).toBeOnTheScreen();
});

test('Optimize reports the doubtful pins of its route', async () => {
  const {stops} = await createDraftRoute(company, {shipments: [LAS_LOMAS, {}]});
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');
  await app.pressButton(new RegExp(stops[0].shipment.trackingCode));
  await app.pressButton('Open route');

  await app.pressButton('Optimize');

  expect(
    await screen.findByText(/^Optimized.*1 doubtful location$/),
  ).toBeOnTheScreen();
});

test("a shipment's detail names the visit that its pin was learned from", async () => {
  await deliverToLasLomas(company);
  const {trackingCode} = await createShipment(company, LAS_LOMAS);
  const app = await renderMenuScreen(company.dispatcher, 'Shipments');

  await app.pressButton(new RegExp(trackingCode));

  expect(
    await screen.findByText(/^Learned from Diego Driver's visit on/),
  ).toBeOnTheScreen();
});
