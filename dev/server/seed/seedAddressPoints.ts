import {insertAddressPoints} from '@tramo/server/geocoding/addressPointQueries.ts';
import type pg from 'pg';
import {listGridAddresses, NEIGHBORHOODS} from '../../sample/streetGrid.ts';

export async function seedAddressPoints(pool: pg.Pool): Promise<void> {
  await insertAddressPoints(
    pool,
    'US',
    NEIGHBORHOODS.flatMap(listGridAddresses).map(address => ({
      ...address,
      city: 'San Juan',
      region: 'PR',
    })),
  );
}
