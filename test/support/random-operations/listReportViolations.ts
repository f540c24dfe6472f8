import {isDeepStrictEqual} from 'node:util';
import {sumAmounts, sumBy} from '@tramo/domain';
import {getReport} from '../builders.ts';

const ALL_DATES = {dateFrom: '2000-01-01', dateTo: '2099-12-31'};

/** Counts from proofs and handovers, without the ledger that the report reads. */
const SELECT_STOP_COUNTS = `
  SELECT (count(*) FILTER (WHERE kind <> 'failed') + (
           SELECT count(*) FROM handovers
           JOIN handover_items items ON items.company_id = $1 AND handover_id = handovers.id
           WHERE handovers.company_id = $1 AND recipient_type = 'customer' AND NOT is_voided
         ))::int AS "completedStopCount",
         count(*) FILTER (WHERE kind = 'failed')::int AS "failedStopCount"
  FROM proofs
  WHERE company_id = $1 AND status = 'applied'`;

/** Those of every stored settlement. A deducted shortage is the recovery of cash, and lowers no pay. */
const SELECT_ADJUSTMENTS = `
  SELECT party_type, amount
  FROM settlements, jsonb_to_recordset(adjustments) AS adjustment (amount text, "isCashDeduction" boolean)
  WHERE company_id = $1 AND "isCashDeduction" IS NOT TRUE`;

function sumLines(settlements, adjustments, partyType) {
  return sumAmounts([
    ...adjustments.filter(row => row.party_type === partyType),
    ...settlements
      .filter(settlement => settlement.partyType === partyType)
      .flatMap(({lines}) => lines)
      .filter(({kind}) => kind !== 'tax' && kind !== 'adjustment'),
  ]);
}

async function getExpectedTotals(company, settlements) {
  const {pool} = company.admin.server.dependencies;
  const {rows} = await pool.query(SELECT_STOP_COUNTS, [company.id]);
  const {rows: adjustments} = await pool.query(SELECT_ADJUSTMENTS, [
    company.id,
  ]);
  return {
    ...rows[0],
    billedAmount: sumLines(settlements, adjustments, 'client'),
    driverPayAmount: sumLines(settlements, adjustments, 'driver'),
  };
}

export function sumReportItems(items) {
  return {
    completedStopCount: sumBy(items, item => item.completedStopCount),
    failedStopCount: sumBy(items, item => item.failedStopCount),
    billedAmount: sumAmounts(items.map(item => ({amount: item.billedAmount}))),
    driverPayAmount: sumAmounts(
      items.map(item => ({amount: item.driverPayAmount})),
    ),
  };
}

/** Lists how a grouping's rows and totals differ from the proofs and from `settlements`: the closed ones and every party's draft. */
export async function listReportViolations(company, settlements, groupBy) {
  const expected = await getExpectedTotals(company, settlements);
  const {items, totals} = await getReport(company, {...ALL_DATES, groupBy});
  return [sumReportItems(items), sumReportItems([totals])]
    .filter(actual => !isDeepStrictEqual(actual, expected))
    .map(actual => ({groupBy, actual, expected}));
}
