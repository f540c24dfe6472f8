import type {
  PageQuery,
  SettlementStop,
  SettlementStopFilter,
  SettlementView,
  WorkKind,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {
  buildLedgerWork,
  buildPricedWork,
  buildWorkKind,
  IS_COMPLETED,
} from '../pricing/pricedWorkQueries.ts';
import {buildWorkInDraftCondition} from '../work/workQueries.ts';

export interface SettlementDay {
  kind: WorkKind;
  /** Null for completed work. */
  outcome: 'failed' | 'returned' | null;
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
const ROW_SIGN = 'CASE WHEN sum(sign) < 0 THEN -1 ELSE 1 END';

const ROW_QUANTITIES = [
  'box_count',
  'weight_lb',
  'volume_ft3',
  'weight_kg',
  'volume_m3',
]
  .map(name => `${ROW_SIGN} * sum(sign * ${name}) AS ${name}`)
  .join();

/**
 * Returns the common table expressions that end in `stops`: one row per stop of a closed settlement or, when `closedId` is
 * null, of a draft. Failed and returned work without a rate has none. Each argument is an SQL expression for the matching
 * element of `getStopSource`, and `rateId` keeps only the stops that it prices.
 */
function buildStops(
  closedId: string,
  partyId: string,
  periodFrom: string,
  periodTo: string,
  rateId = 'NULL::text',
): string {
  const work = buildLedgerWork(
    `(settlement_id = ${closedId} OR (${closedId} IS NULL AND ${buildWorkInDraftCondition(partyId, periodFrom, periodTo)}))`,
  );
  return `${buildPricedWork(partyId, work)},
    stops AS (
      SELECT *, ${buildWorkKind(periodFrom)} AS kind
      FROM (
        SELECT source_id AS id, min(entry_id) AS entry_id, date, route_id, shipment_id, zone_id, outcome, reversed_number,
               sum(sign) = 0 AS is_correction, ${ROW_SIGN} * sum(sign) AS stop_count, ${ROW_QUANTITIES},
               sum(sign * (own_charges + top_up)) AS price,
               sum(sign) FILTER (WHERE ${rateId} = ANY(rate_ids)) AS rate_stop_count
        FROM priced
        WHERE is_completed OR is_rated
        GROUP BY source_id, date, route_id, shipment_id, zone_id, outcome, reversed_number
      ) AS stop
      WHERE (stop_count, box_count, weight_lb, volume_ft3) <> (0, 0, 0, 0)
        AND (${rateId} IS NULL OR rate_stop_count <> 0 OR (is_correction AND rate_stop_count IS NOT NULL))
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
  const {kind, dateFrom, dateTo, reversedNumber, rateId, cursor, limit} = query;
  return queryFilteredRows(
    db,
    `WITH ${buildStops('$2', '$3', '$4', '$5', '$12::text')},
     named_stops AS (
       SELECT * FROM stops, LATERAL (
         SELECT tracking_code, recipient_name, address_text FROM work_entries
         WHERE company_id = $1 AND shipment_id = stops.shipment_id AND creation_order = entry_id
         LIMIT 1
       ) AS entry
     )
     SELECT id, kind, date, shipment_id, tracking_code, recipient_name, address_text, outcome,
            box_count, weight_lb, volume_ft3, round(price, greatest(2, min_scale(price)))::text AS price,
            (SELECT name FROM zones WHERE company_id = $1 AND id = zone_id) AS zone_name,
            (SELECT number FROM routes WHERE company_id = $1 AND id = route_id) AS route_number
     FROM named_stops
     WHERE ($6::text IS NULL OR kind = $6)
       AND ($7::date IS NULL OR date >= $7)
       AND ($8::date IS NULL OR date <= $8)
       AND ($9::text IS NULL OR reversed_number = $9)
       AND ($10::uuid IS NULL OR (date, tracking_code, id) > (SELECT date, tracking_code, id FROM named_stops WHERE id = $10))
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
      rateId,
    ],
  );
}

export function listSettlementDays(
  {db, companyId}: CompanyScope,
  settlement: SettlementView,
): Promise<SettlementDay[]> {
  return queryFilteredRows(
    db,
    `WITH ${buildStops('$2', '$3', '$4', '$5')}
     SELECT date, kind, CASE WHEN NOT ${IS_COMPLETED} THEN outcome END AS outcome,
            count(DISTINCT route_id) AS route_count, sum(stop_count) AS stop_count,
            sum(box_count) AS box_count, sum(weight_lb) AS weight_lb, sum(volume_ft3) AS volume_ft3,
            sum(weight_kg) AS weight_kg, sum(volume_m3) AS volume_m3
     FROM stops
     GROUP BY 1, 2, 3
     ORDER BY 1, 2, 3 NULLS FIRST`,
    [companyId, ...getStopSource(settlement)],
  );
}
