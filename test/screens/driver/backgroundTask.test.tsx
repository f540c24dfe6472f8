import {render, screen} from '@testing-library/react-native';
import {cancelShipment} from '../../support/builders';
import {deliverToRecipient, startDriverApp} from '../../support/driverApp';
import {
  createTestApp,
  interceptRequests,
  renderAppAs,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

let company;
beforeAll(async () => {
  company = await createTestCompany(realServer);
});

/** Returns an online phone whose app was closed with the first of two stops' proofs still queued. */
async function closeAppWithQueuedProof() {
  const {app, route, listProofs} = await startDriverApp(company, {
    shipments: [{addressText: '1 Calle Sol'}, {addressText: '2 Calle Luna'}],
  });
  await screen.findByText('Next stop');
  app.phone.setState({isOnline: false});
  await deliverToRecipient(app);
  await screen.findByText('1 delivered');
  app.stopApp();
  app.phone.setState({isOnline: true});
  return {device: app.device, route, listProofs};
}

test('a start without screens uploads the queued proof', async () => {
  const {device, listProofs} = await closeAppWithQueuedProof();

  await createTestApp(realServer, device).runBackgroundTask();

  expect(await listProofs()).toHaveLength(1);
});

test('a run without a connection fails, and the next run uploads', async () => {
  const {device, listProofs} = await closeAppWithQueuedProof();
  const {runBackgroundTask} = createTestApp(realServer, device);
  device.phone.setState({isOnline: false});
  await expect(runBackgroundTask()).rejects.toThrow('network_error');
  device.phone.setState({isOnline: true});

  await runBackgroundTask();

  expect(await listProofs()).toHaveLength(1);
});

test("a notification raises one alert, in the driver's language", async () => {
  const {device, route} = await closeAppWithQueuedProof();
  await device.storage.setItem('preferences', '{"language": "es"}');
  await cancelShipment(company, route.stops[1].shipment);
  const {runBackgroundTask} = createTestApp(realServer, device);

  await runBackgroundTask();
  await runBackgroundTask();

  expect(device.phone.getState().shownAlerts).toMatchObject([
    {title: 'Parada 2 cancelada'},
  ]);
});

test('the task and the screens share one refresh of an expired token', async () => {
  const {device} = await closeAppWithQueuedProof();
  const session = JSON.parse(await device.tokenStorage.readValue());
  await device.tokenStorage.writeValue(
    JSON.stringify({...session, accessToken: 'expired'}),
  );
  const urls = [];
  const {App, runBackgroundTask} = createTestApp(
    realServer,
    interceptRequests(device, ({url}, sendRequest) => {
      urls.push(url);
      return sendRequest();
    }),
  );

  const taskResult = runBackgroundTask();
  render(<App />);
  await screen.findByText('Next stop');
  await taskResult;

  expect(urls.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test.each([
  ['driver', true],
  ['dispatcher', false],
])("on a %s's phone, isScheduled is %s", async (role, expected) => {
  const {phone} = await renderAppAs(company[role]);

  await screen.findByRole('button', {name: 'Open menu'});

  expect(phone.getState().isBackgroundTaskScheduled).toBe(expected);
});
