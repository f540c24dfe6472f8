import {
  addDays,
  createSeededRandom,
  getElement,
  proofEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
  type PartyKey,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {receiveInBulk} from './bulkScans.ts';
import {DRIVERS, getNeighborhood, type DriverName} from './sampleDrivers.ts';
import {
  closeRouteWithDeposit,
  dispatchShipments,
  receiveShipments,
  visitStops,
} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import {seedBillingDetails} from './seedBillingDetails.ts';
import type {SampleCompany} from './seedCompany.ts';
import {seedLearnedPin} from './seedLearnedPin.ts';
import {seedRates} from './seedRates.ts';

const PAST_DAY_COUNT = 28;
/** The work of these last days is not settled. */
const OPEN_DAY_COUNT = 7;
const ROUTES_PER_DAY = 2;
/** The tables grow faster than autovacuum updates the planner's statistics. */
const DAYS_PER_ANALYZE = 11;
/** The stops of a route, from Sunday to Saturday. Past days are lighter than today, because each stop delays the first start. */
const STOP_COUNTS_BY_WEEKDAY = [0, 17, 14, 12, 13, 16, 6];

/** Sends the shipments out, and those that come back again, until all are delivered. */
async function deliverShipments(
  company: SampleCompany,
  driver: DriverName,
  shipments: ShipmentWithBoxes[],
): Promise<void> {
  const {id, stops} = await dispatchShipments(company, driver, shipments);
  const failedShipments = await visitStops(company, driver, stops);
  await closeRouteWithDeposit(company, id, driver === 'luis' ? '12.35' : '0');
  if (failedShipments.length > 0) {
    company.clock.advanceMinutes(150);
    await receiveShipments(company, failedShipments);
    await deliverShipments(company, driver, failedShipments);
  }
}

/** The drivers take turns. */
async function completeDay(
  company: SampleCompany,
  daysAgo: number,
): Promise<void> {
  const {clock, getRandom} = company;
  for (let index = 0; index < ROUTES_PER_DAY; index++) {
    clock.setLocalTime('14:20', daysAgo);
    const weekday = new Date(clock.getDate()).getUTCDay();
    const stopCount = Math.round(
      getElement(STOP_COUNTS_BY_WEEKDAY, weekday) * (0.8 + 0.4 * getRandom()),
    );
    const turn = (daysAgo * ROUTES_PER_DAY + index) % DRIVERS.length;
    if (stopCount > 0) {
      const driver = getElement(DRIVERS, turn);
      const shipments = await createSampleShipments(
        company,
        getNeighborhood(driver),
        stopCount,
      );
      await receiveInBulk(company, shipments);
      await deliverShipments(company, driver, shipments);
    }
  }
}

async function settleEarlierWeeks(
  {getApi, clock}: SampleCompany,
  parties: PartyKey[],
): Promise<void> {
  clock.setLocalTime('09:00', OPEN_DAY_COUNT);
  const api = getApi('admin');
  const period = {
    periodFrom: addDays(clock.getDate(), OPEN_DAY_COUNT - PAST_DAY_COUNT),
    periodTo: addDays(clock.getDate(), -1),
  };
  for (const party of parties) {
    const {id, total} = await api.request(settlementEndpoints.create, {
      body: {...party, ...period},
    });
    await api.request(settlementEndpoints.close, {
      params: {id},
      body: {expectedTotal: total},
    });
    await api.request(settlementEndpoints.setPaymentStatus, {
      params: {id},
      body: {isPaid: party.partyType === 'driver'},
    });
  }
}

async function correctSettledWeight({getApi}: SampleCompany): Promise<void> {
  const api = getApi('manager');
  const {items} = await api.request(proofEndpoints.list, {query: {limit: 1}});
  await api.request(shipmentEndpoints.update, {
    params: {id: getElement(items, 0).shipmentId},
    body: {weightLb: 48},
  });
}

/** Seeds rates and four weeks of routes. The first three are settled, and have a later correction. */
export async function seedPastWork(
  sampleCompany: SampleCompany,
): Promise<void> {
  // With its own generator, a change here leaves today's shipments as they are.
  const company = {...sampleCompany, getRandom: createSeededRandom(14)};
  const ratedParties = await seedRates(company);
  await seedBillingDetails(company);
  for (let daysAgo = PAST_DAY_COUNT; daysAgo > 0; daysAgo--) {
    if (daysAgo === OPEN_DAY_COUNT) {
      await settleEarlierWeeks(company, ratedParties);
      await correctSettledWeight(company);
      await seedLearnedPin(company);
    }
    await completeDay(company, daysAgo);
    if (daysAgo % DAYS_PER_ANALYZE === 1) {
      await company.db.query('ANALYZE');
    }
  }
}
