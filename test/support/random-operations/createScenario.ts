import {
  addDays,
  createSeededRandom,
  getPendingStops,
  isStopAtDepot,
  routeEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {signAccessToken} from '@tramo/server/accounts/sessions/accessTokens.ts';
import {
  createDispatchedRoute,
  createDraftRoute,
  createReceivedShipment,
  getRoute,
  getShipment,
  listItems,
  recordProof,
  uploadPickupEvidence,
} from '../builders.ts';
import {DAY_MS} from '../testClock.ts';

/** The share of proofs that go to a new stop. The others go to a stop that may have changed or have a proof already. */
const NEW_STOP_PROBABILITY = 0.3;

/** Returns the state and the seeded choices that random operations share. A choice that finds no record creates one. */
export async function createScenario(company, seed) {
  const getRandom = createSeededRandom(seed);
  const drivers = [];
  for (const driver of [company.driver, await company.createActor('driver')]) {
    drivers.push({
      ...driver,
      pickupEvidence: await uploadPickupEvidence(driver),
    });
  }
  /** What the drivers' phones hold: every stop as it was dispatched, however stale. */
  const cachedStops = [];
  const acknowledgedProofIds = [];

  function pickElement(elements) {
    return elements[Math.floor(getRandom() * elements.length)];
  }

  async function pickItem(endpoint, query) {
    return pickElement(await listItems(company, endpoint, query));
  }

  function cacheStops(route) {
    const driver = drivers.find(({user}) => user.id === route?.driverId);
    if (driver) {
      cachedStops.push(
        ...getPendingStops(route)
          .filter(stop => !isStopAtDepot(stop))
          .map(stop => ({driver, stop})),
      );
    }
  }

  async function dispatchStop({type, ...fields} = {}) {
    cacheStops(
      await createDispatchedRoute(company, {
        type,
        driver: pickElement(drivers),
        shipments: [{boxCount: 2, ...fields}],
      }),
    );
    return cachedStops.at(-1);
  }

  return {
    company,
    drivers,
    acknowledgedProofIds,
    handovers: [],
    latestPlan: null,
    getRandom,
    pickElement,
    pickItem,
    pickMost: elements => elements.filter(() => getRandom() < 0.85),
    cacheStops,
    dispatchStop,

    async pickRoute(...states) {
      const routes = await listItems(company, routeEndpoints.list);
      const route = pickElement(
        routes.filter(({state}) => states.includes(state)),
      );
      if (route) {
        return getRoute(company, route);
      }
      if (states.includes('draft')) {
        return createDraftRoute(company, {shipments: [{boxCount: 2}, {}]});
      }
      const {stop} = await dispatchStop();
      return getRoute(company, {id: stop.routeId});
    },

    async pickShipment(query) {
      const shipment = await pickItem(shipmentEndpoints.list, query);
      return shipment
        ? getShipment(company, shipment)
        : createReceivedShipment(company);
    },

    /** Returns a recent `{driver, stop}` whose shipment has `fields`. */
    async pickCachedStop(fields = {}) {
      const entries = cachedStops.filter(({stop}) =>
        Object.entries(fields).every(
          ([name, value]) => stop.shipment[name] === value,
        ),
      );
      return entries.length === 0 || getRandom() < NEW_STOP_PROBABILITY
        ? dispatchStop(fields)
        : pickElement(entries.slice(-6));
    },

    /** The proof is valid on the phone, so it rejects if the server refuses it. */
    async uploadProof({driver, stop}, fields) {
      const proof = await recordProof(driver, stop, {
        stopVersion: stop.version,
        ...fields,
      });
      acknowledgedProofIds.push(proof.id);
      return proof;
    },

    /** Returns null for a refusal, which is a valid outcome of a random command. Any other error throws. */
    async sendCommand(endpoint, params, body) {
      const response = await company.admin.send(endpoint, {params, body});
      if (response.status >= 300 && ![409, 422].includes(response.status)) {
        throw new Error(
          `${endpoint.path} failed: status=${response.status}, message=${response.body.error.message}`,
        );
      }
      return response.status < 300 ? response.body : null;
    },

    async advanceDays(dayCount) {
      const {server} = company.admin;
      server.shiftTime(dayCount * DAY_MS);
      company.today = addDays(company.today, dayCount);
      for (const {session, user} of [
        company.admin,
        company.dispatcher,
        ...drivers,
      ]) {
        session.accessToken = await signAccessToken(server.dependencies, {
          userId: user.id,
          passwordVersion: 0,
        });
      }
    },
  };
}
