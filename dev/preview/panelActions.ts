import {
  authEndpoints,
  getStopPoints,
  listRemainingStops,
  type Stop,
} from '@tramo/domain';
import {createAppServices} from '@/app/createAppServices';
import {buildLocalRoutes} from '@/entities/assigned-route/model/buildLocalRoutes';
import {canTakeProof} from '@/entities/assigned-route/model/visits';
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

/** Reads the phone's storage through services that are never started, so it also works offline. */
async function readOpenStops(
  apiUrl: string,
  device: FakeDevice,
): Promise<Stop[]> {
  const {offline} = createAppServices({apiUrl, device});
  await offline.restoreState();
  const {snapshot, confirmedOutcomes} = offline.routeCache.store.getState();
  const {items} = offline.proofQueue.store.getState();
  const {draft} = offline.draftStorage.store.getState();
  const routes = snapshot
    ? buildLocalRoutes(snapshot, confirmedOutcomes, items)
    : [];

  return draft
    ? routes
        .flatMap(route => route.stops)
        .filter(({id}) => draft.stopIds.includes(id))
    : routes.flatMap(listRemainingStops).filter(canTakeProof);
}

/** Moves the GPS to `distanceM` north of the draft's stop, or else of the next stop that the phone shows. */
export async function moveNearNextStop(
  apiUrl: string,
  device: FakeDevice,
  distanceM: number,
): Promise<void> {
  const [point] = getStopPoints(await readOpenStops(apiUrl, device));
  if (point) {
    device.phone.setState({
      position: {
        lat: point.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
        lng: point.lng,
      },
    });
  }
}
