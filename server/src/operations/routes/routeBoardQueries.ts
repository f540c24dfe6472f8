import type {
  BoardZone,
  BoardZoneQuery,
  Page,
  PageQuery,
  PartShipment,
  Shipment,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {createPage, queryRows, queryValue} from '../../platform/db/query.ts';
import {buildRoutableCondition} from '../../shipments/shipmentConditions.ts';
import {SELECT_SHIPMENTS} from '../../shipments/shipmentQueries.ts';

/** Returns the zones by name, with the shipments that have no zone last. */
export function listBoardZones(
  {db, company}: RequestContext,
  date = company.today,
): Promise<BoardZone[]> {
  return queryRows(
    db,
    `SELECT totals.*, zones.name AS zone_name, users.id AS default_driver_id
     FROM (
       SELECT type, zone_id,
              count(*) FILTER (WHERE service_date <= $3) AS shipment_count,
              coalesce(sum(box_count) FILTER (WHERE service_date <= $3), 0) AS box_count,
              coalesce(sum(weight_lb) FILTER (WHERE service_date <= $3), 0) AS weight_lb,
              count(*) FILTER (WHERE service_date > $3) AS not_due_count
       FROM shipments
       WHERE company_id = $1 AND ${buildRoutableCondition('$2')}
       GROUP BY type, zone_id
     ) totals
     LEFT JOIN zones ON zones.company_id = $1 AND zones.id = zone_id
     LEFT JOIN users ON users.id = default_driver_id AND users.active AND role = 'driver'
     ORDER BY zones.name NULLS LAST, zone_id, type`,
    [company.id, company.maxAttempts, date],
  );
}

export function countReturnedShipments({
  db,
  companyId,
}: CompanyScope): Promise<number> {
  return queryValue(
    db,
    "SELECT count(*) FROM shipments WHERE company_id = $1 AND state = 'returned'",
    [companyId],
  );
}

export async function listRoutableShipments(
  {db, company}: RequestContext,
  {type, zoneId, cursor, limit}: BoardZoneQuery & PageQuery,
): Promise<Page<Shipment>> {
  const rows = await queryRows<Shipment>(
    db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND ${buildRoutableCondition('$2')}
       AND type = $3 AND zone_id IS NOT DISTINCT FROM $4
       AND ($5::uuid IS NULL OR (service_date, shipments.creation_order) >
            (SELECT service_date, creation_order FROM shipments WHERE company_id = $1 AND id = $5))
     ORDER BY service_date, shipments.creation_order
     LIMIT $6 + 1`,
    [company.id, company.maxAttempts, type, zoneId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** Without `dueDate`, it includes the shipments that are due later. */
export function listRouteCandidates(
  {db, company}: RequestContext,
  {type, zoneId}: BoardZoneQuery,
  dueDate?: string,
): Promise<PartShipment[]> {
  return queryRows(
    db,
    `SELECT id, zone_id, lat, lng, box_count, weight_lb, service_date
     FROM shipments
     WHERE shipments.company_id = $1 AND ${buildRoutableCondition('$2')}
       AND type = $3 AND zone_id IS NOT DISTINCT FROM $4 AND service_date <= coalesce($5::date, 'infinity')
     ORDER BY service_date, creation_order`,
    [company.id, company.maxAttempts, type, zoneId, dueDate],
  );
}
