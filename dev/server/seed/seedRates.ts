import {
  getElement,
  rateEndpoints,
  type PartyKey,
  type RateUnit,
} from '@tramo/domain';
import type {DriverName} from './sampleDrivers.ts';
import type {SampleCompany} from './seedCompany.ts';

type PriceList = [unit: RateUnit, amount: string][];

const STANDARD_PAY: PriceList = [
  ['stop', '2.00'],
  ['day', '45.00'],
];

/** Nilda has none, so that the overview shows work without a rate. */
const DRIVER_RATES: [DriverName, PriceList][] = [
  [
    'luis',
    [
      ['stop', '2.00'],
      ['lb', '0.05'],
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
  ['marisol', STANDARD_PAY],
  ['yadira', STANDARD_PAY],
  ['carlos', STANDARD_PAY],
  ['wilfredo', STANDARD_PAY],
  ['angeles', STANDARD_PAY],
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
  [['package', '11.00']],
];

/** Gives the drivers and the clients their basic rates, and returns those parties. */
export async function seedRates({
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
