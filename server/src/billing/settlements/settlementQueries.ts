import {
  formatSettlementNumber,
  type Adjustment,
  type NewSettlement,
  type Page,
  type Period,
  type PriceList,
  type Settlement,
  type SettlementQuery,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryFilteredRows,
  queryRow,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

/** What the user chose for a draft. Everything else about it is computed. */
export interface DraftTerms extends NewSettlement {
  adjustments: Adjustment[];
}

/** In a draft, the fields that closing stores are null. */
export type SettlementRow = DraftTerms &
  Omit<
    Settlement,
    | 'earlierWorkPeriod'
    | 'warnings'
    | 'unratedStopCount'
    | 'overlappedSettlement'
    | 'startsTooLate'
    | 'cashShortage'
  >;

const SETTLEMENT_COLUMNS = `
  id, party_type, party_id, period_from, period_to, state, adjustments,
  number, lines, total::text, collection_totals, currency, party_name, company_name, closed_on, paid_on,
  party_billing_details, company_billing_details`;

export function getSettlementRow(
  scope: CompanyScope,
  settlementId: string,
): Promise<SettlementRow> {
  return queryRecord(
    scope,
    'settlement',
    settlementId,
    `SELECT ${SETTLEMENT_COLUMNS} FROM settlements WHERE company_id = $1 AND id = $2`,
  );
}

export async function listSettlementRows(
  {db, companyId}: CompanyScope,
  {partyType, partyId, state, paymentStatus, cursor, limit}: SettlementQuery,
): Promise<Page<SettlementRow>> {
  const rows = await queryRows<SettlementRow>(
    db,
    `SELECT ${SETTLEMENT_COLUMNS}
     FROM settlements
     WHERE company_id = $1
       AND ($2::text IS NULL OR party_type = $2)
       AND ($3::uuid IS NULL OR party_id = $3)
       AND ($4::text IS NULL OR state = $4)
       AND ($7::text IS NULL OR (state = 'closed' AND (paid_on IS NULL) = ($7 = 'unpaid')))
       AND ($5::uuid IS NULL OR (period_to, creation_order) <
         (SELECT period_to, creation_order FROM settlements WHERE company_id = $1 AND id = $5))
     ORDER BY period_to DESC, creation_order DESC
     LIMIT $6 + 1`,
    [companyId, partyType, partyId, state, cursor, limit, paymentStatus],
  );
  return createPage(rows, limit);
}

/** Returns the closed settlements that end in the period, by number. */
export function listPeriodSettlementRows(
  {db, companyId}: CompanyScope,
  {periodFrom, periodTo}: Period,
  limit: number,
): Promise<SettlementRow[]> {
  return queryFilteredRows(
    db,
    `SELECT ${SETTLEMENT_COLUMNS}
     FROM settlements
     WHERE company_id = $1 AND state = 'closed' AND period_to BETWEEN $2 AND $3
     ORDER BY number COLLATE natural_order
     LIMIT $4`,
    [companyId, periodFrom, periodTo, limit],
  );
}

export async function getPriceListsByNumber(
  {db, companyId}: CompanyScope,
  numbers: string[],
): Promise<Map<string, PriceList>> {
  if (numbers.length === 0) {
    return new Map();
  }
  const rows = await queryRows<PriceList & {number: string}>(
    db,
    'SELECT number, settled_rates AS rates, settled_terms AS terms FROM settlements WHERE company_id = $1 AND number = ANY($2)',
    [companyId, numbers],
  );
  return new Map(rows.map(({number, ...priceList}) => [number, priceList]));
}

export function insertDraft(
  {db, companyId}: CompanyScope,
  {partyType, partyId, periodFrom, periodTo}: NewSettlement,
): Promise<SettlementRow> {
  return queryRow(
    db,
    `INSERT INTO settlements (company_id, party_type, party_id, period_from, period_to)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${SETTLEMENT_COLUMNS}`,
    [companyId, partyType, partyId, periodFrom, periodTo],
  );
}

export function updateDraft(
  {db, companyId}: CompanyScope,
  {id, periodFrom, periodTo, adjustments}: SettlementRow,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE settlements SET period_from = $3, period_to = $4, adjustments = $5 WHERE company_id = $1 AND id = $2',
    [companyId, id, periodFrom, periodTo, JSON.stringify(adjustments)],
  );
}

export function deleteDraft(
  {db, companyId}: CompanyScope,
  settlementId: string,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM settlements WHERE company_id = $1 AND id = $2',
    [companyId, settlementId],
  );
}

/** Increments the counter of the current year, and returns the new settlement number. */
export async function updateSettlementCounter({
  db,
  companyId,
  company,
}: CommandContext): Promise<string> {
  const year = company.today.slice(0, 4);
  const lastNumber = await queryValue<number>(
    db,
    `INSERT INTO settlement_counters (company_id, year, last_number) VALUES ($1, $2, 1)
     ON CONFLICT (company_id, year) DO UPDATE SET last_number = settlement_counters.last_number + 1
     RETURNING last_number`,
    [companyId, year],
  );
  return formatSettlementNumber(year, lastNumber);
}

export function updateClosedSettlement(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
  {rates, terms}: PriceList,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE settlements
     SET state = 'closed', number = $3, lines = $4, total = $5, currency = $6, party_name = $7,
         company_name = $8, closed_on = $9, settled_rates = $10, settled_terms = $11,
         party_billing_details = $12, company_billing_details = $13
     WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      settlement.id,
      settlement.number,
      JSON.stringify(settlement.lines),
      settlement.total,
      settlement.currency,
      settlement.partyName,
      settlement.companyName,
      settlement.closedOn,
      JSON.stringify(rates),
      JSON.stringify(terms),
      settlement.partyBillingDetails,
      settlement.companyBillingDetails,
    ],
  );
}

export function updatePaymentDate(
  {db, companyId}: CompanyScope,
  settlementId: string,
  paidOn: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE settlements SET paid_on = $3 WHERE company_id = $1 AND id = $2',
    [companyId, settlementId, paidOn],
  );
}
