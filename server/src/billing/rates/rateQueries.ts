import type {Page, Rate, RateQuery} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {createPage, queryRow, queryRows} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

/** An amount has two decimals, or as many more as it needs. */
export const RATE_COLUMNS = `
  id, party_type, party_id, unit, round(amount, greatest(2, min_scale(amount)))::text AS amount,
  currency, effective_from, effective_to`;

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

export function insertRate(
  {db, companyId}: CompanyScope,
  rate: Rate,
): Promise<Rate> {
  return queryRow(
    db,
    `INSERT INTO rates (company_id, id, party_type, party_id, unit, amount, currency, effective_from, effective_to)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${RATE_COLUMNS}`,
    [
      companyId,
      rate.id,
      rate.partyType,
      rate.partyId,
      rate.unit,
      rate.amount,
      rate.currency,
      rate.effectiveFrom,
      rate.effectiveTo,
    ],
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
