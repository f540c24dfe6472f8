import {
  createSeededRandom,
  getPendingStops,
  isStopAtDepot,
  routeEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {
  getRoute,
  getShipment,
  listItems,
  uploadPickupEvidence,
} from '../builders.ts';

/** Returns the state and the seeded choices that random operations share. */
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

  function pickElement(elements) {
    return elements[Math.floor(getRandom() * elements.length)];
  }

  return {
    company,
    drivers,
    cachedStops,
    acknowledgedProofIds: [],
    getRandom,
    pickElement,
    pickMost: elements => elements.filter(() => getRandom() < 0.85),

    async pickRoute(...states) {
      const routes = await listItems(company, routeEndpoints.list);
      const route = pickElement(
        routes.filter(({state}) => states.includes(state)),
      );
      return route && getRoute(company, route);
    },

    async pickShipment() {
      const shipment = pickElement(
        await listItems(company, shipmentEndpoints.list),
      );
      return shipment && getShipment(company, shipment);
    },

    /** Returns null for a refusal, which is a valid outcome of a random command. Any other error throws. */
    async sendCommand(endpoint, params, body) {
      const response = await company.admin.send(endpoint, {params, body});
      if (response.status >= 300 && ![409, 422].includes(response.status)) {
        throw new Error(`${endpoint.path} failed: status=${response.status}`);
      }
      return response.status < 300 ? response.body : null;
    },

    cacheStops(route) {
      const driver = drivers.find(({user}) => user.id === route?.driverId);
      if (driver) {
        cachedStops.push(
          ...getPendingStops(route)
            .filter(stop => !isStopAtDepot(stop))
            .map(stop => ({driver, stop})),
        );
      }
    },
  };
}
