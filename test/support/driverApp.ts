import {screen, waitFor} from '@testing-library/react-native';
import {proofEndpoints} from '@tramo/domain';
import {createDispatchedRoute, DESTINATION} from './builders';
import {createTestDevice, renderAppAs} from './renderApp';

/** Dispatches a route to a new driver, and starts the app on a phone positioned at `DESTINATION`. */
export async function startDriverApp(
  company,
  {phoneState = {}, adaptDevice = device => device, ...routeOptions} = {},
) {
  const driver = await company.createActor('driver', {name: 'Luis Driver'});
  const route = await createDispatchedRoute(company, {...routeOptions, driver});
  const disk = new Map();

  function launchApp(state) {
    const device = createTestDevice(disk);
    device.phone.setState({position: DESTINATION, ...state});
    return renderAppAs(driver, adaptDevice(device));
  }

  async function listProofs() {
    const {items} = await company.admin.request(proofEndpoints.list, {
      query: {routeId: route.id},
    });
    return items;
  }

  const app = await launchApp(phoneState);
  return {
    app,
    route,
    listProofs,
    restartApp(state) {
      app.stopApp();
      return launchApp(state);
    },
    waitForProofs: (expectedCount = 1) =>
      waitFor(async () => {
        const proofs = await listProofs();
        expect(proofs).toHaveLength(expectedCount);
        return proofs;
      }),
  };
}

export async function deliverToRecipient(app) {
  await app.pressButton('Deliver');
  await app.pressControl('radio', 'Rita Recipient');
  await app.pressButton('Save');
}

export async function failStop(app) {
  await app.pressButton('Failed');
  await app.pressControl('radio', 'Nobody home');
  await app.pressButton('Save');
}

export async function takePhoto(app) {
  await app.pressButton('Take photo');
  await screen.findByText('Photo ready');
}
