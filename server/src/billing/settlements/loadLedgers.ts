import {
  groupBy,
  type Ledger,
  type NewSettlement,
  type RouteWork,
  type SettlementLine,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {extractColumns, queryFilteredRows} from '../../platform/db/query.ts';
import {listPartyRates} from '../rates/rateQueries.ts';
import {buildDraftWorkCondition, DRAFTS, getDraftValues} from './draftSql.ts';

/** Work with the index of the draft that it was loaded for. */
interface DraftWork extends RouteWork {
  index: number;
  partyId: string;
}

const ADDRESSES_SQL =
  "json_agg(json_build_object('addressText', address_text, 'postalCode', postal_code))";

/** The distinct dates of some work, per draft. Its parameters are `getWorkDateValues`. */
const WORK_DATES = `(
  SELECT DISTINCT * FROM unnest($2::int[], $3::uuid[], $4::date[]) AS dates (index, party_id, date)
) AS work_date`;

function getWorkDateValues(companyId: string, work: DraftWork[]): unknown[] {
  return [companyId, ...extractColumns(work, ['index', 'partyId', 'date'])];
}

function listUnsettledWork(
  {db, companyId}: CompanyScope,
  drafts: NewSettlement[],
  addressRatedPartyIds: string[],
): Promise<(DraftWork & {isLate: boolean})[]> {
  return queryFilteredRows(
    db,
    `SELECT index, totals.party_id, date, route_id, is_late, reversed_number, stop_count, box_count,
            weight_lb::text, volume_ft3::text,
            CASE WHEN totals.party_id = ANY($5) OR reversed_number IS NOT NULL THEN (
              SELECT ${ADDRESSES_SQL} FROM unsettled_work
              WHERE company_id = $1 AND reversed_number IS NOT DISTINCT FROM totals.reversed_number
                AND (party_id, date, route_id, is_late) = (totals.party_id, totals.date, totals.route_id, totals.is_late)
            ) ELSE '[]' END AS addresses
     FROM ${DRAFTS}, LATERAL (
       SELECT * FROM unsettled_totals
       WHERE ${buildDraftWorkCondition('draft.party_id', 'period_from', 'period_to')}
     ) AS totals`,
    [...getDraftValues(companyId, drafts), addressRatedPartyIds],
  );
}

function listRemainingWork(
  {db, companyId}: CompanyScope,
  voidedWork: DraftWork[],
): Promise<DraftWork[]> {
  return queryFilteredRows(
    db,
    `SELECT index, work.party_id, work.date, route_id, reversed_number, count(*) AS stop_count, sum(box_count) AS box_count,
            sum(weight_lb)::text AS weight_lb, sum(volume_ft3)::text AS volume_ft3, ${ADDRESSES_SQL} AS addresses
     FROM ${WORK_DATES}
     JOIN settlements ON settlements.company_id = $1 AND settlements.party_id = work_date.party_id
       AND period_to >= work_date.date
     JOIN settled_work work ON settlement_id = settlements.id AND work.date = work_date.date
     WHERE (SELECT status FROM proofs WHERE company_id = $1 AND id = proof_id) = 'applied'
     GROUP BY index, route_id, work.party_id, work.date, reversed_number`,
    getWorkDateValues(companyId, voidedWork),
  );
}

function listSettledUnits(
  {db, companyId}: CompanyScope,
  lateWork: DraftWork[],
): Promise<{index: number; key: string; number: string}[]> {
  return queryFilteredRows(
    db,
    `SELECT index, key, number
     FROM ${WORK_DATES}
     JOIN settled_units USING (party_id, date)
     JOIN settlements ON settlements.company_id = $1 AND settlements.id = settlement_id`,
    getWorkDateValues(companyId, lateWork),
  );
}

/** Work of a date is held by the settlement of its period or, when it arrived late, by a later one. */
function listSettledLines(
  {db, companyId}: CompanyScope,
  voidedWork: DraftWork[],
): Promise<{number: string; lines: SettlementLine[]}[]> {
  return queryFilteredRows(
    db,
    `SELECT number, lines
     FROM settlements
     WHERE company_id = $1 AND state = 'closed'
       AND EXISTS (SELECT FROM ${WORK_DATES} WHERE party_id = settlements.party_id AND date <= period_to)`,
    getWorkDateValues(companyId, voidedWork),
  );
}

/** Returns the ledger of each of `drafts`, in order. */
export async function loadLedgers(
  scope: CompanyScope,
  drafts: NewSettlement[],
): Promise<Ledger[]> {
  const rates = await listPartyRates(
    scope,
    drafts.map(draft => draft.partyId),
  );
  const work = await listUnsettledWork(
    scope,
    drafts,
    rates.filter(rate => rate.unit === 'address').map(rate => rate.partyId),
  );
  const lateWork = work.filter(item => item.isLate);
  const voidedWork = lateWork.filter(item => item.reversedNumber);
  const hasLateWork = lateWork.length > 0;
  const settledUnits = hasLateWork
    ? await listSettledUnits(scope, lateWork)
    : [];
  const remainingWork = hasLateWork
    ? await listRemainingWork(scope, voidedWork)
    : [];
  const settledLines = hasLateWork
    ? await listSettledLines(scope, voidedWork)
    : [];

  const ratesByPartyId = groupBy(rates, rate => rate.partyId);
  const workByIndex = groupBy(work, item => item.index);
  const linesByNumber = new Map(
    settledLines.map(({number, lines}) => [number, lines]),
  );
  return drafts.map(({partyId}, index) => ({
    rates: ratesByPartyId.get(partyId) ?? [],
    work: workByIndex.get(index) ?? [],
    remainingWork: remainingWork.filter(item => item.index === index),
    numbersByUnitKey: new Map(
      settledUnits
        .filter(unit => unit.index === index)
        .map(({key, number}) => [key, number]),
    ),
    linesByNumber,
  }));
}
