import {screen, waitFor} from '@testing-library/react-native';
import {failureReasonEndpoints} from '@tramo/domain';
import {ScrollView} from 'react-native';
import {
  closeRouteOfStop,
  createDraftRoute,
  deliverForPayment,
  recordDelivery,
  voidProof,
} from '../../support/builders';
import {
  deliverToRecipient,
  failStop,
  startDriverApp,
  takePhoto,
} from '../../support/driverApp';
import {interceptRequests, renderAppAs} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const TWO_ADDRESSES = [
  {addressText: '1 Calle Sol'},
  {addressText: '2 Calle Luna'},
];

let company;
beforeAll(async () => {
  company = await createTestCompany(realServer);
});

function waitForEmptyQueue({device}) {
  return waitFor(async () =>
    expect(await device.storage.listKeys('proof-queue/')).toEqual([]),
  );
}

test.each([
  ['system', 'https://maps.apple.com/?daddr=18.450000,-66.070000&dirflg=d'],
  ['waze', 'https://waze.com/ul?ll=18.450000,-66.070000&navigate=yes'],
])(
  'Navigate opens the %s map app at the next stop',
  async (mapApp, expectedUrl) => {
    const {app} = await startDriverApp(company, {
      adaptDevice(device) {
        device.storage.setItem('preferences', JSON.stringify({mapApp}));
        return device;
      },
    });

    await app.pressButton('Navigate');

    expect(app.phone.getState().openedUrls).toEqual([expectedUrl]);
  },
);

test('the on-my-way message opens prefilled in the messaging app', async () => {
  const {app} = await startDriverApp(company, {
    shipments: [{phone: '(787) 555-0142', addressText: 'Sol & Luna #4'}],
  });

  await app.pressButton('Text that I am on my way');

  const [recipient, body] = app.phone.getState().openedUrls[0].split('&');
  expect(recipient).toBe('sms:+17875550142');
  expect(decodeURIComponent(body)).toMatch(
    /Luis Driver.*Sol & Luna #4.* http:\S+\/t\/[\w-]{43}$/,
  );
});

test('a later stop can be delivered first', async () => {
  const {app, route, waitForProofs} = await startDriverApp(company, {
    shipments: TWO_ADDRESSES,
  });

  await app.pressButton(/2 Calle Luna/);
  await deliverToRecipient(app);

  expect(await waitForProofs()).toMatchObject([{stopId: route.stops[1].id}]);
});

test('a failed stop can be delivered later', async () => {
  const {app, waitForProofs} = await startDriverApp(company);
  await failStop(app);

  await app.pressButton(/254 Calle Luna/);
  await deliverToRecipient(app);

  expect(await waitForProofs(2)).toContainEqual(
    expect.objectContaining({kind: 'delivered', status: 'applied'}),
  );
});

test('an undispatched route offers its load audit instead of Deliver', async () => {
  await createDraftRoute(company);

  await renderAppAs(company.driver);

  await screen.findByText('Not dispatched yet');
  expect(screen.getByRole('button', {name: 'Load audit'})).toBeEnabled();
  expect(screen.queryByText('Deliver')).toBeNull();
});

test("a cold start offline has the route and the company's failure reasons", async () => {
  await company.admin.request(failureReasonEndpoints.create, {
    body: {label: 'Flooded road'},
  });
  const {restartApp} = await startDriverApp(company);
  await screen.findByText('Next stop');

  const app = await restartApp({isOnline: false});
  await app.pressButton('Failed');
  await app.pressControl('radio', 'Flooded road');
  await app.pressButton('Save');

  expect(await screen.findByText('0 delivered · 1 failed')).toBeOnTheScreen();
});

test('a stop whose proof was voided is not shown as failed', async () => {
  const ownCompany = await createTestCompany(realServer);
  await voidProof(ownCompany, await recordDelivery(ownCompany));

  await renderAppAs(ownCompany.driver);

  expect(
    await screen.findByText('0 delivered · 1 without proof'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/ · Proof voided$/)).toBeOnTheScreen();
});

test('an uploaded stop stays done after a restart, before any new route response', async () => {
  let routeRequestCount = 0;
  const {app, restartApp, waitForProofs} = await startDriverApp(company, {
    adaptDevice: device =>
      interceptRequests(device, ({url}, sendRequest) =>
        url === '/assigned-routes' && ++routeRequestCount > 1
          ? Promise.reject(new Error('Injected connection loss'))
          : sendRequest(),
      ),
  });
  await deliverToRecipient(app);
  await waitForProofs();
  await waitForEmptyQueue(app);

  await restartApp({isOnline: false});

  expect(await screen.findByText('Route finished')).toBeOnTheScreen();
});

test('the changes that a batch of uploads announces cause no route request before its end', async () => {
  const urls = [];
  const {app, route} = await startDriverApp(company, {
    shipments: Array(5).fill({}),
    adaptDevice: device =>
      interceptRequests(device, async ({url}, sendRequest) => {
        urls.push(url);
        const response = await sendRequest();
        if (url === '/proofs') {
          app.device.push.emitMessage({
            type: 'route_changed',
            routeId: route.id,
            driverId: route.driverId,
          });
        }
        return response;
      }),
  });

  await deliverToRecipient(app);
  await screen.findByText('Route finished');
  await waitForEmptyQueue(app);

  expect(
    urls.slice(urls.indexOf('/proofs'), urls.lastIndexOf('/proofs') + 1),
  ).toEqual(Array(5).fill('/proofs'));
});

test('Uploads explains a lost photo, and sends the proof for review without it', async () => {
  const {app, waitForProofs} = await startDriverApp(company);
  app.device.files.hasFile = () => Promise.resolve(false);
  await app.pressButton('Deliver');
  await app.pressControl('radio', 'Rita Recipient');
  await takePhoto(app);
  await app.pressButton('Save');

  await app.pressButton('1 proof needs attention');
  await screen.findByText('The photo is no longer on this phone.');
  await app.pressButton('Send for review');

  expect(await waitForProofs()).toMatchObject([
    {status: 'pending_review', photoUrl: null},
  ]);
  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('shows the cash to hand in after the route is closed', async () => {
  const cashCompany = await createTestCompany(realServer);
  const {stop} = await deliverForPayment(cashCompany);
  await closeRouteOfStop(cashCompany, stop);

  await renderAppAs(cashCompany.driver);

  expect(await screen.findByText('$45.50 to hand in')).toBeOnTheScreen();
});

test("the list scrolls to the next stop's address after a proof", async () => {
  const {app} = await startDriverApp(company, {shipments: TWO_ADDRESSES});
  await screen.findByText('Next stop');
  ScrollView.prototype.scrollTo.mockClear();

  await deliverToRecipient(app);

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
      expect.objectContaining({y: 0}),
    ),
  );
});
