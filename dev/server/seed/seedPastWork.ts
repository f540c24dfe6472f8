import {
  addDays,
  createSeededRandom,
  getElement,
  proofEndpoints,
  rateEndpoints,
  settlementEndpoints,
  shipmentEndpoints,
  type PartyKey,
  type RateUnit,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {LoginName} from '../../sample/testLogins.ts';
import {
  closeRouteWithDeposit,
  dispatchShipments,
  receiveShipments,
  recordSampleProof,
} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import {seedBillingDetails} from './seedBillingDetails.ts';
import {ZONE_DRIVERS, type SampleCompany} from './seedCompany.ts';
import {seedLearnedPin} from './seedLearnedPin.ts';

type PriceList = [unit: RateUnit, amount: string][];
type PastRoute = [daysAgo: number, driver: LoginName, stopCount: number];

/** Nilda has none, so that the overview shows work without a rate. */
const DRIVER_RATES: [LoginName, PriceList][] = [
  [
    'luis',
    [
      ['stop', '2.00'],
      ['lb', '0.05'],
      ['day', '45.00'],
    ],
  ],
  [
    'marisol',
    [
      ['stop', '2.00'],
      ['day', '45.00'],
    ],
  ],
  [
    'javier',
    [
      ['address', '2.75'],
      ['route', '30.00'],
    ],
  ],
];

/** In the order of the company's clients. */
const CLIENT_RATES: PriceList[] = [
  [
    ['package', '18.50'],
    ['ft3', '2.25'],
  ],
  [['package', '24.00']],
  [['box', '12.75']],
  [
    ['package', '19.00'],
    ['lb', '0.125'],
  ],
];

const SETTLED_ROUTES: PastRoute[] = [
  [14, 'luis', 4],
  [13, 'marisol', 4],
  [11, 'javier', 3],
  [9, 'luis', 4],
];
const UNSETTLED_ROUTES: PastRoute[] = [
  [6, 'luis', 5],
  [5, 'marisol', 4],
  [4, 'javier', 4],
  [4, 'nilda', 3],
  [3, 'luis', 4],
];

async function seedRates({
  getApi,
  getUserId,
  clients,
}: SampleCompany): Promise<PartyKey[]> {
  const priceLists = [
    ...DRIVER_RATES.map(([driver, prices]) => ({
      party: {partyType: 'driver', partyId: getUserId(driver)} as const,
      prices,
    })),
    ...CLIENT_RATES.map((prices, index) => ({
      party: {
        partyType: 'client',
        partyId: getElement(clients, index).id,
      } as const,
      prices,
    })),
  ];
  for (const {party, prices} of priceLists) {
    for (const [unit, amount] of prices) {
      await getApi('manager').request(rateEndpoints.create, {
        body: {...party, unit, amount},
      });
    }
  }
  return priceLists.map(({party}) => party);
}

async function completeRoutes(
  company: SampleCompany,
  pastRoutes: PastRoute[],
): Promise<void> {
  for (const [daysAgo, driver, stopCount] of pastRoutes) {
    company.clock.setLocalTime('08:00', daysAgo);
    const neighborhood = getElement(
      NEIGHBORHOODS,
      ZONE_DRIVERS.indexOf(driver),
    );
    const shipments = await createSampleShipments(
      company,
      neighborhood,
      stopCount,
    );
    await receiveShipments(company, shipments);
    const {id, stops} = await dispatchShipments(company, driver, shipments);
    for (const stop of stops) {
      await recordSampleProof(company, driver, stop);
    }
    await closeRouteWithDeposit(company, id, driver === 'luis' ? '12.35' : '0');
  }
}

async function closeEarlierWeek(
  {getApi, clock}: SampleCompany,
  parties: PartyKey[],
): Promise<void> {
  clock.setLocalTime('16:00', 7);
  const api = getApi('admin');
  const period = {
    periodFrom: addDays(clock.getDate(), -7),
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

/** Seeds rates, one settled week with a later correction, and unsettled work since. */
export async function seedPastWork(
  sampleCompany: SampleCompany,
): Promise<void> {
  // With its own generator, a change here leaves today's shipments as they are.
  const company = {...sampleCompany, getRandom: createSeededRandom(14)};
  const ratedParties = await seedRates(company);
  await seedBillingDetails(company);
  await completeRoutes(company, SETTLED_ROUTES);
  await closeEarlierWeek(company, ratedParties);
  await correctSettledWeight(company);
  await completeRoutes(company, UNSETTLED_ROUTES);
  await seedLearnedPin(company);
}
