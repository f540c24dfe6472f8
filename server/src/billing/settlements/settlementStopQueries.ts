import type {
  PageQuery,
  Settlement,
  SettlementStop,
  SettlementStopFilter,
  WorkKind,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {buildDraftWorkCondition} from './draftSql.ts';

export interface SettlementDay {
  kind: WorkKind;
  date: string;
  routeCount: number;
  stopCount: number;
  boxCount: number;
  weightLb: number;
  volumeFt3: number;
}

/** Returns the settlement's work as the relation `work`, with the values of its parameters `$1` to `$4`. */
function buildWorkSource(
  companyId: string,
  {id, state, partyId, periodFrom, periodTo}: Settlement,
): {source: string; values: unknown[]} {
  const isDraft = state === 'draft';
  const rows = isDraft
    ? `unsettled_work WHERE ${buildDraftWorkCondition('$2', '$3', '$4')}`
    : 'settled_work WHERE company_id = $1 AND party_id = $2 AND settlement_id = $4';
  return {
    source: `(
      SELECT *, CASE WHEN reversed_number IS NOT NULL THEN 'reversal' WHEN date < $3 THEN 'prior' ELSE 'period' END AS kind
      FROM ${rows}
    ) AS work`,
    values: [companyId, partyId, periodFrom, isDraft ? periodTo : id],
  };
}

/** Returns every matching stop or, with `limit`, the rows for `createPage`. */
export function listSettlementStops(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
  query: SettlementStopFilter & Partial<PageQuery> = {},
): Promise<SettlementStop[]> {
  const {source, values} = buildWorkSource(companyId, settlement);
  const {kind, dateFrom, dateTo, reversedNumber, cursor, limit} = query;
  return queryFilteredRows(
    db,
    `SELECT proof_id AS id, kind, date, shipment_id, tracking_code, recipient_name, address_text,
            box_count, weight_lb, volume_ft3,
            (SELECT number FROM routes WHERE company_id = $1 AND id = route_id) AS route_number
     FROM ${source}
     WHERE ($5::text IS NULL OR kind = $5)
       AND ($6::date IS NULL OR date >= $6)
       AND ($7::date IS NULL OR date <= $7)
       AND ($8::text IS NULL OR reversed_number = $8)
       AND ($9::uuid IS NULL OR (date, tracking_code, proof_id) >
         (SELECT date, tracking_code, proof_id FROM ${source} WHERE proof_id = $9))
     ORDER BY date, tracking_code, proof_id
     LIMIT $10::int + 1`,
    [...values, kind, dateFrom, dateTo, reversedNumber, cursor, limit],
  );
}

export function listSettlementDays(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
): Promise<SettlementDay[]> {
  const {source, values} = buildWorkSource(companyId, settlement);
  return queryFilteredRows(
    db,
    `SELECT kind, date, count(DISTINCT route_id) AS route_count, count(*) AS stop_count,
            sum(box_count) AS box_count, sum(weight_lb) AS weight_lb, sum(volume_ft3) AS volume_ft3
     FROM ${source}
     GROUP BY date, kind
     ORDER BY date, kind`,
    values,
  );
}
