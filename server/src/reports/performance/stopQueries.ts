import {
  LOCALES,
  translateFailureReason,
  type FailedShipmentQuery,
  type GroupShipmentQuery,
  type Page,
  type PageQuery,
  type PerformanceReport,
  type ReportGrouping,
  type ReportPeriod,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {createPage, queryFilteredRows} from '../../platform/db/query.ts';

/** Follows a relation `work` of ledger entries. PostgreSQL skips a join whose columns are not used. */
const GROUP_JOINS = `
  LEFT JOIN routes ON routes.company_id = $1 AND routes.id = work.route_id
  LEFT JOIN zones ON zones.company_id = $1 AND zones.id = work.zone_id`;

const GROUP_IDS: Record<ReportGrouping, string> = {
  client: 'work.client_id',
  driver: 'routes.driver_id',
  zone: 'zones.id',
};

/** The API takes any text as a reason. */
const MAX_REASON_COUNT = 100;

const IS_IN_PERIOD = 'work.company_id = $1 AND work.date BETWEEN $2 AND $3';
const SELECT_REASON =
  "SELECT coalesce(reason, '') FROM proofs WHERE company_id = $1 AND id = work.proof_id";

export function listFailureCounts(
  {db, companyId}: CompanyScope,
  {dateFrom, dateTo}: ReportPeriod,
): Promise<PerformanceReport['failureReasons']> {
  return queryFilteredRows(
    db,
    `SELECT (${SELECT_REASON}) AS reason, sum(stop_count) AS count
     FROM work_entries work
     WHERE ${IS_IN_PERIOD} AND party_id = client_id AND outcome = 'failed'
     GROUP BY reason
     HAVING sum(stop_count) > 0
     ORDER BY count DESC, reason
     LIMIT ${MAX_REASON_COUNT}`,
    [companyId, dateFrom, dateTo],
  );
}

/** Lists, newest first, the shipments whose work in the period meets `condition` and was not voided. `value` is its `$6`. */
async function listShipmentIds(
  {db, companyId}: CompanyScope,
  {dateFrom, dateTo, cursor, limit}: ReportPeriod & PageQuery,
  condition: string,
  value: unknown,
): Promise<Page<{id: string}>> {
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT shipment_id AS id
     FROM work_entries work ${GROUP_JOINS}
     WHERE ${IS_IN_PERIOD} AND ($4::uuid IS NULL OR shipment_id < $4) AND (${condition})
     GROUP BY shipment_id
     HAVING sum(work.stop_count) > 0
     ORDER BY shipment_id DESC
     LIMIT $5 + 1`,
    [companyId, dateFrom, dateTo, cursor, limit, value],
  );
  return createPage(rows, limit);
}

export function listGroupShipmentIds(
  scope: CompanyScope,
  query: GroupShipmentQuery,
): Promise<Page<{id: string}>> {
  const groupId = GROUP_IDS[query.groupBy];
  return listShipmentIds(
    scope,
    query,
    `${groupId} = $6 OR ($6 IS NULL AND ${groupId} IS NULL)`,
    query.groupId,
  );
}

export function listFailedShipmentIds(
  scope: CompanyScope,
  query: FailedShipmentQuery,
): Promise<Page<{id: string}>> {
  return listShipmentIds(
    scope,
    query,
    `outcome = 'failed' AND (${SELECT_REASON}) = ANY($6)`,
    LOCALES.map(locale => translateFailureReason(query.reason, locale)),
  );
}
