import type {Page, PageQuery, Zone} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';
import {
  deleteIfUnreferenced,
  queryRecord,
} from '../../platform/db/queryRecord.ts';

const ZONE_COLUMNS =
  'id, name, postal_codes, polygon, default_driver_id, active';
const SELECT_ZONE = `SELECT ${ZONE_COLUMNS} FROM zones WHERE company_id = $1 AND id = $2`;

export function getZone(scope: CompanyScope, zoneId: string): Promise<Zone> {
  return queryRecord(scope, 'zone', zoneId, SELECT_ZONE);
}

export function findZone(
  {db, companyId}: CompanyScope,
  zoneId: string,
): Promise<Zone | undefined> {
  return queryOptionalRow(db, SELECT_ZONE, [companyId, zoneId]);
}

export async function listZones(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<Zone>> {
  const rows = await queryRows<Zone>(
    db,
    `SELECT ${ZONE_COLUMNS}
     FROM zones
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR (name, id) > (SELECT name, id FROM zones WHERE company_id = $1 AND id = $2))
     ORDER BY name, id
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** The zone of `includedZoneId` is listed even while inactive. */
export function listActiveZonesByAge(
  {db, companyId}: CompanyScope,
  includedZoneId?: string,
): Promise<Zone[]> {
  return queryRows(
    db,
    `SELECT ${ZONE_COLUMNS} FROM zones WHERE company_id = $1 AND (active OR id = $2) ORDER BY creation_order`,
    [companyId, includedZoneId],
  );
}

export function countZones({db, companyId}: CompanyScope): Promise<number> {
  return queryValue(db, 'SELECT count(*) FROM zones WHERE company_id = $1', [
    companyId,
  ]);
}

export function upsertZone(
  {db, companyId}: CompanyScope,
  {id, name, postalCodes, polygon, defaultDriverId, active}: Zone,
): Promise<Zone> {
  const polygonJson = polygon && JSON.stringify(polygon);
  return queryRow(
    db,
    `INSERT INTO zones (company_id, id, name, postal_codes, polygon, default_driver_id, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (company_id, id) DO UPDATE
       SET name = $3, postal_codes = $4, polygon = $5, default_driver_id = $6, active = $7
     RETURNING ${ZONE_COLUMNS}`,
    [companyId, id, name, postalCodes, polygonJson, defaultDriverId, active],
  );
}

export async function listZoneIdsOfDriver(
  {db, companyId}: CompanyScope,
  driverId: string,
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(
    db,
    'SELECT id FROM zones WHERE company_id = $1 AND default_driver_id = $2',
    [companyId, driverId],
  );
  return rows.map(row => row.id);
}

export function deleteDefaultDriver(
  {db, companyId}: CompanyScope,
  driverId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE zones SET default_driver_id = NULL WHERE company_id = $1 AND default_driver_id = $2',
    [companyId, driverId],
  );
}

export function deleteZone(scope: CompanyScope, id: string): Promise<boolean> {
  return deleteIfUnreferenced(scope, 'zones', id);
}
