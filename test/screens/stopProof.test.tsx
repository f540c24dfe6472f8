import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createDispatchedRoute,
  DESTINATION,
  getShipment,
  offsetNorth,
} from '../support/builders';
import {renderAppAs} from '../support/renderApp';
import {realServer} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

async function openStopProof(phoneState) {
  const company = await createTestCompany(realServer);
  const route = await createDispatchedRoute(company);
  const app = await renderAppAs(company.driver);
  app.phone.setState(phoneState);
  await app.pressButton('Deliver');

  function waitForProof() {
    return waitFor(async () => {
      const {proofs} = await getShipment(company, route.stops[0].shipment);
      expect(proofs).toHaveLength(1);
      return proofs[0];
    });
  }
  return {app, waitForProof};
}

test('uploads a delivery with name, photo, signature and position', async () => {
  const {app, waitForProof} = await openStopProof({
    position: offsetNorth(DESTINATION, 18),
  });

  await app.pressControl('radio', 'Rita Recipient');
  await app.pressButton('Take photo');
  await screen.findByText('Photo ready');
  fireEvent.press(screen.getByLabelText('Sign with a finger'));
  await app.pressButton('Save');

  expect(await waitForProof()).toMatchObject({
    receiverName: 'Rita Recipient',
    distanceM: 18,
    photoUrl: expect.any(String),
    signatureUrl: expect.any(String),
  });
});

test('in warn mode, a confirmed far delivery is marked as overridden', async () => {
  const {app, waitForProof} = await openStopProof({
    position: offsetNorth(DESTINATION, 340),
  });

  await app.pressControl('radio', 'Rita Recipient');
  await app.pressButton('Save');
  await app.pressButton('Save anyway');

  expect(await waitForProof()).toMatchObject({
    distanceM: 340,
    overridden: true,
  });
});

test('denied location links to the system settings', async () => {
  const {app} = await openStopProof({locationPermission: 'denied'});

  await app.pressButton('Open Settings');

  expect(app.phone.getState().openedUrls).toEqual(['app-settings:']);
});
