import type {
  InventoryFilter,
  InventoryItem,
  InventorySummary,
  PageQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {buildNoAttemptLeftCondition} from '../../shipments/shipmentConditions.ts';

/**
 * Returns a subquery with one row per shipment that has a box in the warehouse. It starts from a partial
 * index of those boxes, so the history does not slow it, and sorts before the join, so a page reads only
 * its own shipments. Each argument is an SQL expression.
 */
function buildInventory(maxAttempts: string, today: string): string {
  return `(
    SELECT shipments.*, since, stored_box_count,
           CASE
             WHEN state = 'canceled' OR hold = 'for_client' THEN 'to_client'
             WHEN type = 'pickup' THEN CASE state WHEN 'received' THEN 'collected' ELSE 'incomplete' END
             WHEN state = 'routed' THEN 'routed'
             WHEN hold = 'for_office' OR ${buildNoAttemptLeftCondition(maxAttempts)} THEN 'on_hold'
             WHEN stored_box_count < box_count THEN 'incomplete'
             WHEN service_date > ${today} THEN 'later'
             ELSE 'ready'
           END AS status
    FROM (
      SELECT shipment_id, min(received_at) AS since, count(*) AS stored_box_count
      FROM boxes
      WHERE company_id = $1 AND state = 'in_warehouse'
      GROUP BY shipment_id
      ORDER BY since, shipment_id
    ) stock
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
  ) inventory`;
}

/** Returns every matching item or, with `limit`, the rows for `createPage`. */
export function listInventoryItems(
  {db, company}: RequestContext,
  {status, clientId, cursor, limit}: InventoryFilter & Partial<PageQuery>,
): Promise<InventoryItem[]> {
  // The cursor stays valid after its shipment's boxes have left.
  return queryFilteredRows(
    db,
    `SELECT id, id AS shipment_id, tracking_code, recipient_name, address_text, state, service_date, attempts,
            last_failure_reason, box_count, stored_box_count, status, since,
            $3::date - (since AT TIME ZONE $4)::date AS days_held,
            (SELECT name FROM clients WHERE company_id = $1 AND id = page.client_id) AS client_name,
            (SELECT name FROM zones WHERE company_id = $1 AND id = page.zone_id) AS zone_name,
            (SELECT number FROM stops JOIN routes ON routes.company_id = $1 AND routes.id = route_id
             WHERE stops.company_id = $1 AND shipment_id = page.id AND stops.state = 'pending') AS route_number
     FROM (
       SELECT * FROM ${buildInventory('$2', '$3')}
       WHERE ($5::text IS NULL OR status = $5)
         AND ($6::uuid IS NULL OR client_id = $6)
         AND ($7::uuid IS NULL OR (since, id) > (
           SELECT coalesce(min(received_at) FILTER (WHERE state = 'in_warehouse'), min(received_at), '-infinity'), $7
           FROM boxes WHERE company_id = $1 AND shipment_id = $7))
       ORDER BY since, id
       LIMIT $8::int + 1
     ) page
     ORDER BY since, id`,
    [
      company.id,
      company.maxAttempts,
      company.today,
      company.timeZone,
      status,
      clientId,
      cursor,
      limit,
    ],
  );
}

export async function getInventorySummary(
  {db, company}: RequestContext,
  {clientId}: InventoryFilter,
): Promise<InventorySummary> {
  return {
    statuses: await queryFilteredRows(
      db,
      `SELECT status, count(*) AS shipment_count, sum(stored_box_count) AS box_count
       FROM ${buildInventory('$2', '$3')}
       WHERE $4::uuid IS NULL OR client_id = $4
       GROUP BY status
       ORDER BY status`,
      [company.id, company.maxAttempts, company.today, clientId],
    ),
  };
}
