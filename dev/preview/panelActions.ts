import {
  authEndpoints,
  getPendingStops,
  getStopPoints,
  routeEndpoints,
  type Session,
} from '@tramo/domain';
import type {FakeDevice} from '../device/createFakeDevice';
import {createHttpClient} from '../http/createHttpClient';
import {TEST_PASSWORD} from '../sample/testLogins';

const LABEL_VISIBLE_MS = 400;
const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Stores a session as the app would, and restarts the app. */
export async function signInAs(
  apiUrl: string,
  device: FakeDevice,
  email: string,
): Promise<void> {
  const session = await createHttpClient(apiUrl).request(authEndpoints.login, {
    body: {email, password: TEST_PASSWORD},
  });
  await device.tokenStorage.writeValue(JSON.stringify(session));
  location.reload();
}

export function showCodeToCamera(
  {phone}: FakeDevice,
  visibleCode: string,
): void {
  phone.setState({visibleCode});
  setTimeout(() => phone.setState({visibleCode: null}), LABEL_VISIBLE_MS);
}

/** Moves the GPS to `distanceM` north of the signed-in driver's next stop. */
export async function moveNearNextStop(
  apiUrl: string,
  device: FakeDevice,
  distanceM: number,
): Promise<void> {
  const session = JSON.parse(
    (await device.tokenStorage.readValue()) ?? 'null',
  ) as Session | null;
  if (session?.user.role !== 'driver') {
    return;
  }
  const {items: routes} = await createHttpClient(
    apiUrl,
    () => session.accessToken,
  ).request(routeEndpoints.listAssigned, {});
  const [point] = getStopPoints(
    routes
      .filter(route => route.state === 'dispatched')
      .flatMap(getPendingStops),
  );
  if (point) {
    device.phone.setState({
      position: {
        lat: point.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
        lng: point.lng,
      },
    });
  }
}
