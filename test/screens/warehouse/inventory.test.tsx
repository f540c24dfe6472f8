import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from '@tramo/domain';
import {AxiosError} from 'axios';
import {
  createHeldShipment,
  createReceivedShipment,
  createShipment,
  getShipment,
  handOverShipments,
  listInventory,
} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeEach(async () => {
  company = await createTestCompany(realServer);
});

async function startCounterHandover(code, device) {
  const app = await renderMenuScreen(
    company.dispatcher,
    'In the warehouse',
    device,
  );
  await app.pressButton('Hand over');
  await app.scanCode(code);
  await app.pressButton('Recipient');
  return app;
}

test('a status filter leaves the held shipments, with their reason', async () => {
  await createReceivedShipment(company, {trackingCode: 'READY'});
  await createHeldShipment(company);
  const app = await renderMenuScreen(company.dispatcher, 'In the warehouse');
  await screen.findByText(/^READY/);

  await app.pressControl('radio', 'On hold 1');

  await waitFor(() => expect(screen.queryAllByText(/^READY/).length).toBe(0));
  expect(screen.getByText('Acme · Wrong address')).toBeOnTheScreen();
});

test("a held shipment's scan shows Hold in place of its zone", async () => {
  const {trackingCode} = await createHeldShipment(company);
  const app = await renderMenuScreen(company.dispatcher, 'Receiving');

  await app.scanCode(trackingCode);

  // The result and its row in the recent scans.
  expect(await screen.findAllByText('Hold')).toHaveLength(2);
  expect(screen.queryByText('No zone')).toBeNull();
});

test('the scan of a shipment for a later day shows that day', async () => {
  const serviceDate = addDays(company.today, 3);
  const {trackingCode} = await createShipment(company, {serviceDate});
  const app = await renderMenuScreen(company.dispatcher, 'Receiving');

  await app.scanCode(trackingCode);

  const weekday = new Date(serviceDate).toLocaleDateString('en', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  expect(await screen.findAllByText(weekday)).toHaveLength(2);
});

test('a dispatcher calls the recipient of a held shipment from Review', async () => {
  await createHeldShipment(company, {phone: '787-555-0100'});
  const app = await renderMenuScreen(company.dispatcher, 'Review');

  await app.pressButton(/The visit failed: Wrong address/);
  await app.pressButton('Call');

  expect(app.phone.getState().openedUrls).toEqual(['tel:+17875550100']);
});

test.each([
  ['Try again', 'ready'],
  ['Return to client', 'to_client'],
])('"%s" takes a held shipment out of Review', async (label, status) => {
  await createHeldShipment(company);
  const app = await renderMenuScreen(company.dispatcher, 'Review');

  await app.pressButton(/The visit failed/);
  await app.pressButton(label);
  await screen.findByText('Nothing to review');

  expect(await listInventory(company)).toMatchObject([{status}]);
});

test('a count reports a missing box and receives an unexpected one', async () => {
  await createReceivedShipment(company, {trackingCode: 'LOST'});
  await createShipment(company, {trackingCode: 'EXTRA'});
  const app = await renderMenuScreen(company.dispatcher, 'In the warehouse');
  await app.pressButton('Count');

  await app.scanCode('EXTRA');
  await app.pressButton(/^LOST/);
  await app.pressButton(/^Report it missing/);
  await screen.findByText('No box is missing');
  await app.pressControl('radio', 'Unexpected 1');
  await app.pressButton(/^EXTRA/);
  await app.pressButton('Receive it');
  await screen.findByText('No unexpected box');

  expect(await listInventory(company)).toMatchObject([{trackingCode: 'EXTRA'}]);
});

test('a handover of part of a shipment stops before the signature', async () => {
  await createReceivedShipment(company, {trackingCode: 'A', boxCount: 2});

  await startCounterHandover('A-1');

  expect(await screen.findByText(/^A has more boxes/)).toBeOnTheScreen();
});

test('a handover needs a signature, also after one is cleared', async () => {
  const {trackingCode} = await createReceivedShipment(company);
  const app = await startCounterHandover(trackingCode);
  fireEvent.press(await screen.findByLabelText('Sign with a finger'));
  await app.pressButton('Clear');

  await app.pressButton('Hand over 1 box');

  expect(await screen.findByText(/has to sign/)).toBeOnTheScreen();
});

test('Back asks before it discards a signature, and keeps the scanned boxes', async () => {
  const {trackingCode} = await createReceivedShipment(company);
  const app = await startCounterHandover(trackingCode);
  fireEvent.press(await screen.findByLabelText('Sign with a finger'));

  await app.pressButton('Back');
  await app.pressButton('Discard');

  expect(await screen.findByRole('button', {name: 'Recipient'})).toBeEnabled();
});

test("swiping back is off on the handover's signature pad", async () => {
  const {trackingCode} = await createReceivedShipment(company);

  await startCounterHandover(trackingCode);

  expect(
    screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled,
  ).toBe(false);
});

test('a handover whose response was lost succeeds when it is sent again', async () => {
  const shipment = await createReceivedShipment(company);
  let isResponseLost = false;
  const device = interceptRequests(
    createTestDevice(),
    async ({url}, sendRequest) => {
      const response = await sendRequest();
      if (url === '/handovers' && !isResponseLost) {
        isResponseLost = true;
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }
      return response;
    },
  );
  const app = await startCounterHandover(shipment.trackingCode, device);
  fireEvent.press(await screen.findByLabelText('Sign with a finger'));
  await app.pressButton('Hand over 1 box');
  await screen.findByText(/^Could not reach the server/);

  await app.pressButton('Hand over 1 box');

  expect(
    await screen.findByText('Handed over to Rita Recipient'),
  ).toBeOnTheScreen();
});

test('a manager voids a mistaken handover from its shipment', async () => {
  const shipment = await createReceivedShipment(company);
  await handOverShipments(company, 'customer', shipment);
  const app = await renderMenuScreen(company.admin, 'Shipments');

  await app.pressButton(/^Rita Recipient/);
  await app.pressButton('Void handover');
  await app.fillField('Reason', 'Wrong parcel');
  await app.pressButton('Void handover');
  await screen.findByText('Voided');

  expect(await getShipment(company, shipment)).toMatchObject({
    state: 'received',
  });
});
