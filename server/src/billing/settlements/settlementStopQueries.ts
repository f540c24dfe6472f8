import type {
  PageQuery,
  Settlement,
  SettlementStop,
  SettlementStopFilter,
  WorkKind,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {WORK_IN_DRAFT_CONDITION} from '../work/workQueries.ts';

export interface SettlementDay {
  kind: WorkKind;
  date: string;
  routeCount: number;
  stopCount: number;
  boxCount: number;
  weightLb: number;
  volumeFt3: number;
}

/** Returns a subquery with one row per proof of the settlement. `settlementId` is an SQL expression. */
function buildStops(state: Settlement['state'], settlementId: string): string {
  // `kind` is the equivalent of `getWorkKind`.
  return `(
    SELECT proof_id AS id, date, route_id, shipment_id, tracking_code, recipient_name, address_text, reversed_number,
           CASE WHEN reversed_number IS NOT NULL THEN 'reversal' WHEN date < period_from THEN 'prior' ELSE 'period' END AS kind,
           abs(sum(box_count)) AS box_count, abs(sum(weight_lb)) AS weight_lb, abs(sum(volume_ft3)) AS volume_ft3
    FROM settlements
    JOIN work_entries ON ${state === 'draft' ? WORK_IN_DRAFT_CONDITION : 'settlement_id = settlements.id'}
    WHERE settlements.company_id = $1 AND settlements.id = ${settlementId}
    GROUP BY date, tracking_code, proof_id, route_id, shipment_id, recipient_name, address_text, reversed_number, kind
    HAVING (sum(stop_count), sum(box_count), sum(weight_lb), sum(volume_ft3)) <> (0, 0, 0, 0)
  )`;
}

/** Returns every matching stop or, with `limit`, the rows for `createPage`. */
export function listSettlementStops(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
  query: SettlementStopFilter & Partial<PageQuery> = {},
): Promise<SettlementStop[]> {
  const {kind, dateFrom, dateTo, reversedNumber, cursor, limit} = query;
  return queryFilteredRows(
    db,
    `WITH stops AS ${buildStops(settlement.state, '$2')}
     SELECT id, kind, date, shipment_id, tracking_code, recipient_name, address_text,
            box_count, weight_lb, volume_ft3,
            (SELECT number FROM routes WHERE company_id = $1 AND id = route_id) AS route_number
     FROM stops
     WHERE ($3::text IS NULL OR kind = $3)
       AND ($4::date IS NULL OR date >= $4)
       AND ($5::date IS NULL OR date <= $5)
       AND ($6::text IS NULL OR reversed_number = $6)
       AND ($7::uuid IS NULL OR (date, tracking_code, id) > (SELECT date, tracking_code, id FROM stops WHERE id = $7))
     ORDER BY date, tracking_code, id
     LIMIT $8::int + 1`,
    [
      companyId,
      settlement.id,
      kind,
      dateFrom,
      dateTo,
      reversedNumber,
      cursor,
      limit,
    ],
  );
}

export function listSettlementDays(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
): Promise<SettlementDay[]> {
  return queryFilteredRows(
    db,
    `SELECT kind, date, count(DISTINCT route_id) AS route_count, count(*) AS stop_count,
            sum(box_count) AS box_count, sum(weight_lb) AS weight_lb, sum(volume_ft3) AS volume_ft3
     FROM ${buildStops(settlement.state, '$2')} AS stops
     GROUP BY date, kind
     ORDER BY date, kind`,
    [companyId, settlement.id],
  );
}
