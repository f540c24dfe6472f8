import {screen, waitFor} from '@testing-library/react-native';
import {proofEndpoints} from '@tramo/domain';
import {DESTINATION} from '../../support/builders';
import {readReleaseFixture} from '../../support/releaseFixture';
import {createTestDevice, renderApp} from '../../support/renderApp';
import {requestUpgradedServer} from '../../support/screenServers';
import {buildActor} from '../../support/testCompany';

/** Starts today's app on the storage that the release left on a phone. */
async function launchUpgradedApp(phoneName, phoneState = {}) {
  const server = await requestUpgradedServer();
  const device = createTestDevice(
    new Map(Object.entries(readReleaseFixture(phoneName))),
  );
  device.phone.setState({position: DESTINATION, ...phoneState});
  const actor = buildActor(
    server,
    null,
    JSON.parse(await device.tokenStorage.readValue()),
  );
  return {
    app: renderApp(server, device),
    listProofs: async () => (await actor.request(proofEndpoints.list)).items,
  };
}

test('the queued proofs upload once each, including one that the server had stored', async () => {
  const {app, listProofs} = await launchUpgradedApp('driver-phone');

  await waitFor(async () =>
    expect(await app.device.storage.listKeys('proof-queue/')).toEqual([]),
  );

  expect(await listProofs()).toMatchObject([
    {kind: 'delivered', status: 'applied'},
    {kind: 'delivered', status: 'applied', photoUrl: expect.any(String)},
    {kind: 'delivered', status: 'applied', signatureUrl: expect.any(String)},
    {kind: 'failed', status: 'applied', reason: 'Nobody home'},
  ]);
});

test('the open proof form reopens offline from the cached route, and saves its photo', async () => {
  const {app, listProofs} = await launchUpgradedApp('driver-phone', {
    isOnline: false,
  });

  await app.pressButton('Save');
  await screen.findByRole('heading', {name: 'My route'});
  app.phone.setState({isOnline: true});

  await waitFor(async () =>
    expect((await listProofs())[4]).toMatchObject({
      receiverName: 'Rita Recipient',
      photoUrl: expect.any(String),
    }),
  );
});

test('the label batch still prints', async () => {
  const {app} = await launchUpgradedApp('dispatcher-phone');
  await app.openMenuItem('Receiving');

  await app.pressButton('Print 2 labels');

  await waitFor(() =>
    expect(app.phone.getState().printedFiles).toHaveLength(1),
  );
});
