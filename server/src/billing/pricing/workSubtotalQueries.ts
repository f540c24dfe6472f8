import {
  sumWorkAmount,
  type Settlement,
  type WorkDayKey,
  type WorkSubtotal,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
  serializeRows,
} from '../../platform/db/query.ts';

export const STOP_COUNT_COLUMNS = [
  'completed_stop_count',
  'failed_stop_count',
  'visit_count',
  'first_attempt_count',
  'on_time_count',
];

export async function listSettledDates(
  {db, companyId}: CompanyScope,
  settlementId: string,
): Promise<string[]> {
  const rows = await queryRows<{date: string}>(
    db,
    'SELECT DISTINCT date FROM work_subtotals WHERE company_id = $1 AND settlement_id = $2 ORDER BY date',
    [companyId, settlementId],
  );
  return rows.map(row => row.date);
}

export async function deleteOpenSubtotals(
  {db, companyId}: CompanyScope,
  days: WorkDayKey[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `DELETE FROM work_subtotals
     WHERE company_id = $1 AND settlement_id IS NULL AND (party_id, date) IN (SELECT * FROM unnest($2::uuid[], $3::date[]))`,
    [companyId, ...extractColumns(days, ['partyId', 'date'])],
  );
}

export function insertOpenSubtotals(
  {db, companyId}: CompanyScope,
  subtotals: WorkSubtotal[],
): Promise<void> {
  const columns = `party_id, date, client_id, driver_id, zone_id, amount, ${STOP_COUNT_COLUMNS.join()}`;
  return executeStatement(
    db,
    `INSERT INTO work_subtotals (company_id, ${columns})
     SELECT $1, ${columns} FROM json_populate_recordset(NULL::work_subtotals, $2)`,
    [companyId, serializeRows(subtotals)],
  );
}

/**
 * Gives the open subtotals of `dates` their settlement, and rounds them to cents. The running total is what is rounded,
 * and the largest subtotal takes the rounding of the lines, so the subtotals add up to the lines exactly.
 */
export async function updateSubtotalSettlement(
  {db, companyId}: CompanyScope,
  {id, partyId, lines}: Settlement,
  dates: string[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `WITH running AS (
       SELECT id, row_number() OVER by_size AS position,
              CASE WHEN lead(id) OVER by_size IS NULL THEN $5 ELSE round(sum(amount) OVER by_size, 2) END AS total
       FROM work_subtotals
       WHERE company_id = $1 AND party_id = $3 AND date = ANY($4) AND settlement_id IS NULL
       WINDOW by_size AS (ORDER BY abs(amount), id)
     )
     UPDATE work_subtotals SET settlement_id = $2, amount = rounded.amount
     FROM (SELECT id, total - lag(total, 1, 0) OVER (ORDER BY position) AS amount FROM running) AS rounded
     WHERE work_subtotals.id = rounded.id`,
    [companyId, id, partyId, dates, sumWorkAmount(lines)],
  );
}
