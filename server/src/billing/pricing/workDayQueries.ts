import {
  groupBy,
  type DayTotals,
  type ReportPeriod,
  type WorkDayKey,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
  serializeRows,
  type Database,
} from '../../platform/db/query.ts';

/** Pricing this many entries pauses the event loop for only a few milliseconds. A day is never split. */
const BATCH_ENTRY_COUNT = 400;
/** What a day costs to price besides its entries, as a number of entries. */
const DAY_OVERHEAD = 10;

export type WorkDayFilter = Partial<ReportPeriod> & {partyIds?: string[]};

/** `hasWork` and `completedStopCount` are null for a day without totals. */
interface OpenDay extends WorkDayKey {
  isLate: boolean;
  hasWork: boolean | null;
  completedStopCount: number | null;
}

/** Returns the party's days that have unsettled entries, by date. */
export function listOpenDays(
  {db, companyId}: CompanyScope,
  partyId: string,
): Promise<OpenDay[]> {
  return queryRows(
    db,
    `SELECT party_id, date, (totals -> 'hasWork')::boolean AS has_work, (totals -> 'completedStopCount')::int AS completed_stop_count,
            EXISTS (
              SELECT FROM settlements
              WHERE company_id = $1 AND party_id = $2 AND state = 'closed' AND date BETWEEN period_from AND period_to
            ) AS is_late
     FROM open_work_days
     WHERE company_id = $1 AND party_id = $2
     ORDER BY date`,
    [companyId, partyId],
  );
}

/** Returns the days that have no totals, in batches of about BATCH_ENTRY_COUNT entries. */
export async function listUnpricedBatches(
  {db, companyId}: CompanyScope,
  {partyIds, dateFrom, dateTo}: WorkDayFilter,
): Promise<WorkDayKey[][]> {
  const days = await queryFilteredRows<WorkDayKey & {batchIndex: number}>(
    db,
    `SELECT party_id, date, div(sum(entry_count + ${DAY_OVERHEAD}) OVER (ORDER BY party_id, date), ${BATCH_ENTRY_COUNT}) AS batch_index
     FROM open_work_days day, LATERAL (
       SELECT count(*) AS entry_count FROM work_entries WHERE company_id = $1 AND date = day.date AND party_id = day.party_id
     ) AS entries
     WHERE company_id = $1 AND totals IS NULL
       AND ($2::uuid[] IS NULL OR party_id = ANY($2))
       AND ($3::date IS NULL OR date BETWEEN $3 AND $4)`,
    [companyId, partyIds, dateFrom, dateTo],
  );
  return [...groupBy(days, day => day.batchIndex).values()];
}

export function listCompaniesWithUnpricedDays(
  db: Database,
): Promise<{companyId: string}[]> {
  return queryRows(
    db,
    'SELECT DISTINCT company_id FROM open_work_days WHERE totals IS NULL',
    [],
  );
}

export function upsertDaysAsUnpriced(
  {db, companyId}: CompanyScope,
  days: WorkDayKey[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO open_work_days (company_id, party_id, date)
     SELECT DISTINCT $1::uuid, * FROM unnest($2::uuid[], $3::date[])
     ON CONFLICT (company_id, party_id, date) DO UPDATE SET totals = NULL WHERE open_work_days.totals IS NOT NULL`,
    [companyId, ...extractColumns(days, ['partyId', 'date'])],
  );
}

export function updatePartyDaysAsUnpriced(
  {db, companyId}: CompanyScope,
  partyIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE open_work_days SET totals = NULL WHERE company_id = $1 AND party_id = ANY($2) AND totals IS NOT NULL',
    [companyId, partyIds],
  );
}

export function updateDayTotals(
  {db, companyId}: CompanyScope,
  days: (WorkDayKey & {totals: DayTotals})[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE open_work_days day SET totals = priced.totals
     FROM json_populate_recordset(NULL::open_work_days, $2) AS priced
     WHERE day.company_id = $1 AND day.party_id = priced.party_id AND day.date = priced.date`,
    [companyId, serializeRows(days)],
  );
}

export function deleteOpenDays(
  {db, companyId}: CompanyScope,
  partyId: string,
  dates: string[],
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM open_work_days WHERE company_id = $1 AND party_id = $2 AND date = ANY($3)',
    [companyId, partyId, dates],
  );
}
