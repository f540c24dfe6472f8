import {
  expandAbbreviations,
  getAddressKey,
  listPinTerms,
  STREET_TYPE_TRANSLATIONS,
  type Address,
  type LatLng,
  type PinKey,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../platform/db/query.ts';

interface LocationCorrection {
  addressKey: string;
  /** Null for a correction of version 1.0.0 whose address is unknown. It matches by `addressKey`. */
  pinKey: PinKey | null;
  point: LatLng;
}

export interface LegacyCorrection extends Omit<LocationCorrection, 'pinKey'> {
  companyId: string;
}

/** Names the address that was corrected, unit included. Version 1.0.0 stored these keys, so their form cannot change. */
export function createCorrectionKey(address: Address): string {
  const key = getAddressKey(address).replace(/(?<=\b\d{5})-\d{4}\b/g, '');
  return expandAbbreviations(key.split(' '))
    .map(word => STREET_TYPE_TRANSLATIONS.get(word) ?? word)
    .join(' ');
}

export function upsertLocationCorrection(
  {db, companyId}: CompanyScope,
  {addressKey, pinKey, point}: LocationCorrection & {pinKey: PinKey},
  importId: string | null,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO location_corrections (company_id, address_key, recipient_key, pin_key, terms, lat, lng, import_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (company_id, address_key, recipient_key) DO UPDATE
     SET (pin_key, terms, lat, lng, import_id, creation_order) =
       (excluded.pin_key, excluded.terms, excluded.lat, excluded.lng, excluded.import_id, excluded.creation_order)`,
    [
      companyId,
      addressKey,
      pinKey.recipientKey,
      pinKey,
      listPinTerms(pinKey),
      point.lat,
      point.lng,
      importId,
    ],
  );
}

/** Returns the corrections that have one of `terms`, newest first. */
export function listLocationCorrections(
  {db, companyId}: CompanyScope,
  terms: string[],
): Promise<LocationCorrection[]> {
  return queryRows(
    db,
    `SELECT address_key, pin_key, to_lat_lng(lat, lng) AS point FROM location_corrections
     WHERE company_id = $1 AND terms && $2
     ORDER BY creation_order DESC`,
    [companyId, terms],
  );
}

/** Deletes the corrections of `addresses`, or of those only the ones that belong to a recipient of `recipientKeys`. */
export function deleteLocationCorrections(
  {db, companyId}: CompanyScope,
  addresses: Address[],
  recipientKeys?: string[],
): Promise<void> {
  return executeStatement(
    db,
    `DELETE FROM location_corrections
     WHERE company_id = $1 AND address_key = ANY($2) AND ($3::text[] IS NULL OR recipient_key = ANY($3))`,
    [companyId, addresses.map(createCorrectionKey), recipientKeys],
  );
}

/** Makes the corrections of `addresses` last as long as their shipments, instead of the import in which they were made. */
export function updateCorrectionsAsUsed(
  {db, companyId}: CompanyScope,
  addresses: Address[],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE location_corrections SET import_id = NULL WHERE company_id = $1 AND address_key = ANY($2) AND import_id IS NOT NULL',
    [companyId, addresses.map(createCorrectionKey)],
  );
}

/** Deletes the corrections of rows that never became a shipment. */
export function deleteCorrectionsOfImports(
  {db, companyId}: CompanyScope,
  importIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM location_corrections WHERE company_id = $1 AND import_id = ANY($2)',
    [companyId, importIds],
  );
}

/** Returns every company's corrections that are still as version 1.0.0 stored them. */
export function listLegacyCorrections(
  db: Database,
): Promise<LegacyCorrection[]> {
  return queryRows(
    db,
    'SELECT company_id, address_key, to_lat_lng(lat, lng) AS point FROM location_corrections WHERE terms IS NULL',
    [],
  );
}

export function deleteLegacyCorrection(
  {db, companyId}: CompanyScope,
  addressKey: string,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM location_corrections WHERE company_id = $1 AND address_key = $2 AND terms IS NULL',
    [companyId, addressKey],
  );
}

export function updateLegacyCorrectionTerms({
  db,
  companyId,
}: CompanyScope): Promise<void> {
  return executeStatement(
    db,
    'UPDATE location_corrections SET terms = ARRAY[address_key] WHERE company_id = $1 AND terms IS NULL',
    [companyId],
  );
}
