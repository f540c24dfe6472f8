import type {
  PageQuery,
  SettlementStop,
  SettlementStopFilter,
  SettlementView,
  WorkKind,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {buildWorkInDraftCondition} from '../work/workQueries.ts';

export interface SettlementDay {
  kind: WorkKind;
  date: string;
  routeCount: number;
  stopCount: number;
  boxCount: number;
  weightLb: number;
  volumeFt3: number;
  weightKg: number;
  volumeM3: number;
}

/** The row of a reversal states what is taken back, so its quantities are positive. */
const ROW_SIGN = 'CASE WHEN sum(stop_count) < 0 THEN -1 ELSE 1 END';

/**
 * Returns a subquery with one row per stop of a closed settlement or, when `closedId` is null, of a
 * draft. Each argument is an SQL expression for the matching element of `getStopSource`.
 */
function buildStops(
  closedId: string,
  partyId: string,
  periodFrom: string,
  periodTo: string,
): string {
  // `kind` is the equivalent of `getWorkKind`.
  return `(
    SELECT coalesce(proof_id, handover_item_id) AS id,
           date, route_id, shipment_id, tracking_code, recipient_name, address_text, reversed_number,
           CASE
             WHEN reversed_number IS NOT NULL THEN CASE sum(stop_count) WHEN 0 THEN 'correction' ELSE 'reversal' END
             WHEN date < ${periodFrom} THEN 'prior'
             ELSE 'period'
           END AS kind,
           ${ROW_SIGN} * sum(stop_count) AS stop_count, ${ROW_SIGN} * sum(box_count) AS box_count,
           ${ROW_SIGN} * sum(weight_lb) AS weight_lb, ${ROW_SIGN} * sum(volume_ft3) AS volume_ft3,
           ${ROW_SIGN} * sum(weight_kg) AS weight_kg, ${ROW_SIGN} * sum(volume_m3) AS volume_m3
    FROM work_entries
    WHERE company_id = $1 AND (
      settlement_id = ${closedId} OR (${closedId} IS NULL AND ${buildWorkInDraftCondition(partyId, periodFrom, periodTo)}))
    GROUP BY date, tracking_code, id, route_id, shipment_id, recipient_name, address_text, reversed_number
    HAVING (sum(stop_count), sum(box_count), sum(weight_lb), sum(volume_ft3)) <> (0, 0, 0, 0)
  )`;
}

function getStopSource({
  id,
  state,
  partyId,
  periodFrom,
  periodTo,
}: SettlementView): unknown[] {
  return [state === 'closed' ? id : null, partyId, periodFrom, periodTo];
}

/** Returns every matching stop or, with `limit`, the rows for `createPage`. */
export function listSettlementStops(
  {db, companyId}: CompanyScope,
  settlement: SettlementView,
  query: SettlementStopFilter & Partial<PageQuery> = {},
): Promise<SettlementStop[]> {
  const {kind, dateFrom, dateTo, reversedNumber, cursor, limit} = query;
  return queryFilteredRows(
    db,
    `WITH stops AS ${buildStops('$2', '$3', '$4', '$5')}
     SELECT id, kind, date, shipment_id, tracking_code, recipient_name, address_text,
            box_count, weight_lb, volume_ft3,
            (SELECT number FROM routes WHERE company_id = $1 AND id = route_id) AS route_number
     FROM stops
     WHERE ($6::text IS NULL OR kind = $6)
       AND ($7::date IS NULL OR date >= $7)
       AND ($8::date IS NULL OR date <= $8)
       AND ($9::text IS NULL OR reversed_number = $9)
       AND ($10::uuid IS NULL OR (date, tracking_code, id) > (SELECT date, tracking_code, id FROM stops WHERE id = $10))
     ORDER BY date, tracking_code, id
     LIMIT $11::int + 1`,
    [
      companyId,
      ...getStopSource(settlement),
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
  settlement: SettlementView,
): Promise<SettlementDay[]> {
  return queryFilteredRows(
    db,
    `SELECT kind, date, count(DISTINCT route_id) AS route_count, sum(stop_count) AS stop_count,
            sum(box_count) AS box_count, sum(weight_lb) AS weight_lb, sum(volume_ft3) AS volume_ft3,
            sum(weight_kg) AS weight_kg, sum(volume_m3) AS volume_m3
     FROM ${buildStops('$2', '$3', '$4', '$5')} AS stops
     GROUP BY date, kind
     ORDER BY date, kind`,
    [companyId, ...getStopSource(settlement)],
  );
}
