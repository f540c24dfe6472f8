import type {Address, Company, ShipmentLocation} from '@tramo/domain';
import pLimit from 'p-limit';
import type pg from 'pg';
import type {Geocoder} from '../platform/context.ts';
import {geocodeAddresses} from './geocodeAddresses.ts';
import {findLocationCorrections} from './locationCorrectionQueries.ts';

/** Bounds the memory of a batch, and the time for which it occupies the event loop. */
const BATCH_LIMITS = {addressCount: 250, characterCount: 10_000};
/** Node parses one batch while PostgreSQL searches for the others. */
const CONCURRENT_BATCH_COUNT = 3;

function splitIntoBatches(addresses: Address[]): Address[][] {
  const batches: Address[][] = [];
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

async function locateBatch(
  db: pg.Pool,
  {id: companyId, country}: Pick<Company, 'id' | 'country'>,
  addresses: Address[],
): Promise<ShipmentLocation[]> {
  const corrections = await findLocationCorrections({db, companyId}, addresses);
  const locations = await geocodeAddresses({db, country}, addresses);
  return locations.map((location, index) => {
    const correction = corrections[index];
    return correction ? {...correction, precision: 'manual'} : location;
  });
}

export function createGeocoder(pool: pg.Pool): Geocoder {
  return {
    async locateAddresses(company, addresses) {
      const limitConcurrency = pLimit(CONCURRENT_BATCH_COUNT);
      const locations = await Promise.all(
        splitIntoBatches(addresses).map(batch =>
          limitConcurrency(() => locateBatch(pool, company, batch)),
        ),
      );
      return locations.flat();
    },
  };
}
