import {getAddressKey, type LatLng} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {executeStatement, queryRows} from '../db/query.ts';
import type {Address} from './createGeocoder.ts';

/** Stores `point` as the location of the company's later shipments to `address`. */
export function saveLocationCorrection(
  {db, companyId}: CompanyScope,
  address: Address,
  point: LatLng,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO location_corrections (company_id, address_key, lat, lng) VALUES ($1, $2, $3, $4)
     ON CONFLICT (company_id, address_key) DO UPDATE SET lat = excluded.lat, lng = excluded.lng`,
    [companyId, getAddressKey(address), point.lat, point.lng],
  );
}

/** Returns each address's corrected location, or null, in the order of `addresses`. */
export async function findLocationCorrections(
  {db, companyId}: CompanyScope,
  addresses: Address[],
): Promise<(LatLng | null)[]> {
  const addressKeys = addresses.map(getAddressKey);
  const rows = await queryRows<{addressKey: string; point: LatLng}>(
    db,
    `SELECT address_key, to_lat_lng(lat, lng) AS point FROM location_corrections
     WHERE company_id = $1 AND address_key = ANY($2)`,
    [companyId, addressKeys],
  );
  const points = new Map(rows.map(row => [row.addressKey, row.point]));
  return addressKeys.map(addressKey => points.get(addressKey) ?? null);
}
