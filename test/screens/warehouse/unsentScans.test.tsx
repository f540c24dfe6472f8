import {screen} from '@testing-library/react-native';
import {countEndpoints} from '@tramo/domain';
import {createDraftRoute, createShipment} from '../../support/builders';
import {
  createTestDevice,
  interceptRequests,
  renderAppAs,
  renderMenuScreen,
} from '../../support/renderApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const UNSENT_NOTICE = '1 scan did not reach the server';

/** Returns a copy of `device` whose scans get `getResponse()` instead of the server's answer. */
function blockScans(
  device,
  getResponse = () => Promise.reject(new Error('No connection')),
) {
  return interceptRequests(device, ({url}, sendRequest) =>
    url.endsWith('scans') ? getResponse() : sendRequest(),
  );
}

function openReceiving(company, device) {
  return renderMenuScreen(company.dispatcher, 'Receiving', device);
}

test('a scan that awaited its response at a restart can be sent afterwards', async () => {
  const company = await createTestCompany(realServer);
  await createShipment(company, {trackingCode: 'A1'});
  const device = createTestDevice();
  let abortRequest;
  const app = await openReceiving(
    company,
    blockScans(
      device,
      () => new Promise((_resolve, reject) => (abortRequest = reject)),
    ),
  );
  await app.scanCode('A1');
  await screen.findByText('Sending 1 scan');
  app.stopApp();
  const restartedApp = await openReceiving(company, device);

  await restartedApp.pressButton('Retry');

  expect(await screen.findByText('Box received')).toBeOnTheScreen();
  expect(await device.storage.listKeys('unsent-scans')).toEqual([]);
  // Its timeout would keep Jest from exiting.
  abortRequest(new Error('Connection closed'));
});

test('a discarded scan is deleted from the phone', async () => {
  const company = await createTestCompany(realServer);
  const app = await openReceiving(company, blockScans(createTestDevice()));
  await app.scanCode('A1');
  await app.pressButton('Discard');
  await screen.findByText(/^Discard this scan/);

  await app.pressButton('Discard');

  expect(screen.queryByText('A1')).toBeNull();
  expect(await app.device.storage.listKeys('unsent-scans')).toEqual([]);
});

test('Load audit keeps an unsent scan after Back', async () => {
  const company = await createTestCompany(realServer);
  await createDraftRoute(company, {shipments: [{trackingCode: 'A1'}]});
  const app = await renderAppAs(company.driver, blockScans(createTestDevice()));
  await app.pressButton('Load audit');
  await app.scanCode('A1');
  await screen.findByText(UNSENT_NOTICE);

  await app.pressButton('Back');
  await app.pressButton('Load audit');

  expect(await screen.findByText(UNSENT_NOTICE)).toBeOnTheScreen();
});

test('a count cannot finish while one of its scans is unsent', async () => {
  const company = await createTestCompany(realServer);
  await company.dispatcher.request(countEndpoints.countBox, {
    body: {code: 'A1'},
  });
  const app = await renderAppAs(
    company.dispatcher,
    blockScans(createTestDevice()),
  );
  await app.openMenuItem('In the warehouse');
  await app.pressButton('Count');
  await screen.findByText('Unexpected 1');

  await app.scanCode('A2');
  await screen.findByText(UNSENT_NOTICE);

  expect(screen.getByRole('button', {name: /^Finish/})).toBeDisabled();
});
