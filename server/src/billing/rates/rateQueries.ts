import type {Page, Rate, RateCopy, RateFields, RateQuery} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryRow,
  queryRows,
  queryValue,
  serializeRows,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

/** An amount has two decimals, or as many more as it needs. */
const RATE_COLUMNS = `
  id, party_type, party_id, unit, round(amount, greatest(2, min_scale(amount)))::text AS amount,
  currency, effective_from, effective_to, outcomes, zone_ids, min_weight_lb, max_weight_lb, included_quantity,
  for_client_id AS client_id,
  (SELECT name FROM clients WHERE company_id = $1 AND id = for_client_id) AS client_name,
  ARRAY(SELECT name FROM zones WHERE company_id = $1 AND id = ANY(zone_ids) ORDER BY name) AS zone_names`;

/** The columns that a copy keeps. */
const PRICE_COLUMNS = `
  party_type, unit, amount, currency, outcomes, zone_ids, min_weight_lb, max_weight_lb, for_client_id, included_quantity`;

export function getRate(scope: CompanyScope, rateId: string): Promise<Rate> {
  return queryRecord(
    scope,
    'rate',
    rateId,
    `SELECT ${RATE_COLUMNS} FROM rates WHERE company_id = $1 AND id = $2`,
  );
}

export async function listRates(
  {db, companyId}: CompanyScope,
  {partyType, partyId, cursor, limit}: RateQuery,
): Promise<Page<Rate>> {
  const rows = await queryRows<Rate>(
    db,
    `SELECT ${RATE_COLUMNS}
     FROM rates
     WHERE company_id = $1
       AND ($2::text IS NULL OR party_type = $2)
       AND ($3::uuid IS NULL OR party_id = $3)
       AND ($4::uuid IS NULL OR id > $4)
     ORDER BY id
     LIMIT $5 + 1`,
    [companyId, partyType, partyId, cursor, limit],
  );
  return createPage(rows, limit);
}

export function listPartyRates(
  {db, companyId}: CompanyScope,
  partyIds: string[],
): Promise<Rate[]> {
  return queryRows(
    db,
    `SELECT ${RATE_COLUMNS} FROM rates WHERE company_id = $1 AND party_id = ANY($2)`,
    [companyId, partyIds],
  );
}

export function isZoneRated(
  {db, companyId}: CompanyScope,
  zoneId: string,
): Promise<boolean> {
  return queryValue(
    db,
    'SELECT EXISTS (SELECT FROM rates WHERE company_id = $1 AND $2 = ANY(zone_ids))',
    [companyId, zoneId],
  );
}

export function insertRate(
  {db, companyId}: CompanyScope,
  rate: RateFields & {id: string},
): Promise<Rate> {
  const columns = `id, party_id, effective_from, effective_to, ${PRICE_COLUMNS}`;
  return queryRow(
    db,
    `INSERT INTO rates (company_id, ${columns})
     SELECT $1::uuid, ${columns} FROM json_populate_recordset(NULL::rates, $2)
     RETURNING ${RATE_COLUMNS}`,
    [companyId, serializeRows([{...rate, forClientId: rate.clientId}])],
  );
}

export function deleteRate(scope: CompanyScope, rateId: string): Promise<Rate> {
  return queryRecord(
    scope,
    'rate',
    rateId,
    `DELETE FROM rates WHERE company_id = $1 AND id = $2 RETURNING ${RATE_COLUMNS}`,
  );
}

/** Removes the part of the targets' rates that applies from `effectiveFrom`; without that date, all of it. */
export async function deleteTargetRates(
  {db, companyId}: CompanyScope,
  {targetPartyIds, effectiveFrom}: RateCopy,
): Promise<void> {
  const values = [companyId, targetPartyIds, effectiveFrom];
  await executeStatement(
    db,
    'DELETE FROM rates WHERE company_id = $1 AND party_id = ANY($2) AND ($3::date IS NULL OR effective_from >= $3)',
    values,
  );
  await executeStatement(
    db,
    'UPDATE rates SET effective_to = least(effective_to, $3::date - 1) WHERE company_id = $1 AND party_id = ANY($2)',
    values,
  );
}

export function insertRateCopies(
  {db, companyId}: CompanyScope,
  {partyId, targetPartyIds, effectiveFrom}: RateCopy,
): Promise<Rate[]> {
  return queryRows(
    db,
    `INSERT INTO rates (company_id, party_id, effective_from, effective_to, ${PRICE_COLUMNS})
     SELECT company_id, target_id, greatest(effective_from, $4::date), effective_to, ${PRICE_COLUMNS}
     FROM rates, (SELECT DISTINCT unnest($3::uuid[])) AS target (target_id)
     WHERE company_id = $1 AND party_id = $2 AND (effective_to < $4) IS NOT TRUE
     RETURNING ${RATE_COLUMNS}`,
    [companyId, partyId, targetPartyIds, effectiveFrom],
  );
}
