import {insertAddressPoints} from '@tramo/server/geocoding/addressPoints.ts';
import type pg from 'pg';
import {listGridAddresses, NEIGHBORHOODS} from '../../sample/streetGrid.ts';

export function seedAddressPoints(pool: pg.Pool): Promise<void> {
  return insertAddressPoints(
    pool,
    'US',
    NEIGHBORHOODS.flatMap(listGridAddresses),
  );
}
