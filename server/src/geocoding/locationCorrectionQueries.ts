import {
  expandAbbreviations,
  getAddressKey,
  STREET_TYPE_TRANSLATIONS,
  type Address,
  type LatLng,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

/** Extends `getAddressKey` to match across abbreviations, and with or without a ZIP+4 extension. */
function createCorrectionKey(address: Address): string {
  const key = getAddressKey(address).replace(/(?<=\b\d{5})-\d{4}\b/g, '');
  return expandAbbreviations(key.split(' '))
    .map(word => STREET_TYPE_TRANSLATIONS.get(word) ?? word)
    .join(' ');
}

/** Stores `point` as the location of the company's later shipments to `address`. */
export function upsertLocationCorrection(
  {db, companyId}: CompanyScope,
  address: Address,
  point: LatLng,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO location_corrections (company_id, address_key, lat, lng) VALUES ($1, $2, $3, $4)
     ON CONFLICT (company_id, address_key) DO UPDATE SET lat = excluded.lat, lng = excluded.lng`,
    [companyId, createCorrectionKey(address), point.lat, point.lng],
  );
}

/** Returns each address's corrected location, or null, in the order of `addresses`. */
export async function findLocationCorrections(
  {db, companyId}: CompanyScope,
  addresses: Address[],
): Promise<(LatLng | null)[]> {
  const addressKeys = addresses.map(createCorrectionKey);
  const rows = await queryRows<{addressKey: string; point: LatLng}>(
    db,
    `SELECT address_key, to_lat_lng(lat, lng) AS point FROM location_corrections
     WHERE company_id = $1 AND address_key = ANY($2)`,
    [companyId, addressKeys],
  );
  const points = new Map(rows.map(row => [row.addressKey, row.point]));
  return addressKeys.map(addressKey => points.get(addressKey) ?? null);
}

export function deleteLocationCorrections(
  {db, companyId}: CompanyScope,
  addresses: Address[],
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM location_corrections WHERE company_id = $1 AND address_key = ANY($2)',
    [companyId, addresses.map(createCorrectionKey)],
  );
}
