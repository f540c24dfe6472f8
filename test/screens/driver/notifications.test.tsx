import {act, screen, waitFor} from '@testing-library/react-native';
import {routeEndpoints} from '@tramo/domain';
import {restoreAppState} from '@/app/appLifecycle';
import {createAppServices} from '@/app/createAppServices';
import {
  cancelShipment,
  closeRoute,
  createDispatchedRoute,
  createDispatchedStop,
  createReceivedShipment,
  editShipment,
  getRoute,
  recordFailure,
  transferStop,
} from '../../support/builders';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {createTestDevice, renderAppAs} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const THREE_ADDRESSES = [
  {addressText: '1 Calle Sol'},
  {addressText: '2 Calle Luna'},
  {addressText: '3 Calle Mar'},
];

let company;
beforeAll(async () => {
  company = await createTestCompany(realServer);
});

async function startRoute(shipments) {
  const driverApp = await startDriverApp(company, {shipments});
  await screen.findByText('Next stop');
  return driverApp;
}

function announceChange({device}, {id, driverId}) {
  device.push.emitMessage({type: 'route_changed', routeId: id, driverId});
}

function setIsOnline({phone}, isOnline) {
  act(() => phone.setState({isOnline}));
}

function listAlertTitles({phone}) {
  return phone.getState().shownAlerts.map(alert => alert.title);
}

test('a driver who was offline learns of a transfer, a cancellation, the close and a held proof', async () => {
  const {app, route} = await startRoute(THREE_ADDRESSES);
  setIsOnline(app, false);
  await deliverToRecipient(app);
  await screen.findByText('1 delivered');
  await company.dispatcher.request(routeEndpoints.transfer, {
    params: route,
    body: {driverId: company.driver.user.id, stopIds: [route.stops[1].id]},
  });
  await cancelShipment(company, route.stops[0].shipment);
  await closeRoute(company, route, {failPendingStops: true});

  setIsOnline(app, true);

  const expectedTitles = [
    'Stop 2 transferred',
    'Stop 1 canceled',
    `Route ${route.number} closed with stop 3 pending`,
    'Proof of stop 1 is in review',
  ];
  for (const title of expectedTitles) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
  await waitFor(() => expect(listAlertTitles(app)).toEqual(expectedTitles));
});

test('an acknowledgment made offline survives a restart and is sent later', async () => {
  const {app, route, restartApp} = await startRoute();
  await cancelShipment(company, route.stops[0].shipment);
  announceChange(app, route);
  await screen.findByText('Stop 1 canceled');

  await (await restartApp({isOnline: false})).pressButton('Got it');
  const restartedApp = await restartApp({isOnline: false});
  await screen.findByText('No stops left');
  expect(screen.queryByText('Stop 1 canceled')).toBeNull();
  setIsOnline(restartedApp, true);

  await waitFor(async () =>
    expect((await getRoute(company, route)).unseenNotificationCount).toBe(0),
  );
});

test('an open proof form warns of a change of its stop', async () => {
  const {app, route} = await startRoute([{boxCount: 2}]);
  await app.pressButton('Deliver');
  await screen.findByText('Proof of delivery');

  await cancelShipment(company, route.stops[0].shipment);
  announceChange(app, route);

  expect(await screen.findByText(/Bring its 2 boxes back/)).toBeOnTheScreen();
});

test('a changed stop stays marked after the acknowledgment', async () => {
  const {app, route} = await startRoute(THREE_ADDRESSES);
  await editShipment(company, route.stops[1].shipment, {
    notes: 'Use the side gate',
  });
  announceChange(app, route);

  await app.pressButton('Got it');

  expect(
    await screen.findByRole('button', {name: /2 Calle Luna/}),
  ).toHaveTextContent(/Changed/);
});

test('services without a screen raise an alert once for each notification', async () => {
  const driver = await company.createActor('driver');
  const route = await createDispatchedRoute(company, {driver});
  await cancelShipment(company, route.stops[0].shipment);
  const device = createTestDevice();
  await device.tokenStorage.writeValue(JSON.stringify(driver.session));

  for (let startCount = 0; startCount < 2; startCount++) {
    const services = createAppServices({apiUrl: realServer.url, device});
    await restoreAppState(services);
    await services.offline.routeSync.syncRoutes();
  }

  expect(listAlertTitles(device)).toEqual(['Stop 1 canceled']);
});

test('an added delivery is at the warehouse until the driver scans it', async () => {
  const {app, route} = await startRoute();
  const shipment = await createReceivedShipment(company, {
    addressText: '9 Calle Prisa',
  });
  await company.dispatcher.request(routeEndpoints.addStops, {
    params: route,
    body: {shipmentIds: [shipment.id]},
  });
  announceChange(app, route);
  await screen.findByText('1 delivery is still at the warehouse');

  await app.pressButton('Load');
  await app.scanCode(shipment.trackingCode);
  await screen.findByLabelText('Loaded for stop 2');

  expect((await getRoute(company, route)).undeliveredCount).toBe(2);
});

test('after a stop out of order, the route continues from it and lists the skipped one', async () => {
  const {app} = await startRoute(THREE_ADDRESSES);

  await app.pressButton(/2 Calle Luna/);
  await deliverToRecipient(app);

  await screen.findByText('Skipped');
  expect(screen.getByRole('button', {name: /1 Calle Sol/})).toBeOnTheScreen();
  expect(screen.getByText('3 Calle Mar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /3 Calle Mar/})).toBeNull();
});

test("a transferred stop's card names the former driver's failure", async () => {
  const stop = await createDispatchedStop(company);
  const {driver} = await transferStop(company, stop);
  await recordFailure(company.driver, stop);

  await renderAppAs(driver);

  expect(
    await screen.findByText(/^Diego Driver already tried/),
  ).toBeOnTheScreen();
});
