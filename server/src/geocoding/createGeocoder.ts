import {getElement, type RecipientAddress} from '@tramo/domain';
import pLimit from 'p-limit';
import type pg from 'pg';
import type {GeocodedLocation, Geocoder} from '../platform/context.ts';
import {
  findCompanyPins,
  selectCompanyPin,
  type PinScope,
} from './companyPins.ts';
import {geocodeAddresses} from './geocodeAddresses.ts';

/** Bounds the memory of a batch, and the time for which it occupies the event loop. */
const BATCH_LIMITS = {addressCount: 250, characterCount: 10_000};
/** Node parses one batch while PostgreSQL searches for the others. */
const CONCURRENT_BATCH_COUNT = 3;

function splitIntoBatches(addresses: RecipientAddress[]): RecipientAddress[][] {
  const batches: RecipientAddress[][] = [];
  let characterCount = 0;
  for (const address of addresses) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < BATCH_LIMITS.addressCount &&
      characterCount < BATCH_LIMITS.characterCount
    ) {
      batch.push(address);
      characterCount += address.addressText.length;
    } else {
      batches.push([address]);
      characterCount = address.addressText.length;
    }
  }
  return batches;
}

export async function locateAddressBatch(
  scope: PinScope,
  addresses: RecipientAddress[],
): Promise<GeocodedLocation[]> {
  const pins = await findCompanyPins(scope, addresses);
  const locations = await geocodeAddresses(
    {db: scope.db, country: scope.company.country},
    addresses,
  );
  return locations.map((location, index) => ({
    ...location,
    ...selectCompanyPin(location, getElement(pins, index)),
  }));
}

export function createGeocoder(pool: pg.Pool): Geocoder {
  return {
    async locateAddresses(company, addresses) {
      const scope = {db: pool, companyId: company.id, company};
      const limitConcurrency = pLimit(CONCURRENT_BATCH_COUNT);
      const locations = await Promise.all(
        splitIntoBatches(addresses).map(batch =>
          limitConcurrency(() => locateAddressBatch(scope, batch)),
        ),
      );
      return locations.flat();
    },
  };
}
