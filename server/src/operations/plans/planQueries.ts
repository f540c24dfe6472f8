import {
  MAX_PLAN_STOP_COUNT,
  type DriverOption,
  type PlanRequest,
  type PlanShipment,
  type PlanShipments,
  type StoredPlan,
} from '@tramo/domain';
import {USER_COLUMNS} from '../../accounts/users/userQueries.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {executeStatement, queryRows} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';
import {buildRoutableCondition} from '../../shipments/shipmentConditions.ts';

/** `maxAttempts` is an SQL expression. Append further conditions with AND. */
function buildShipmentSelect(maxAttempts: string): string {
  return `
    SELECT shipments.id, type, state, tracking_code, recipient_name, address_text, postal_code, lat, lng,
           weight_lb, volume_ft3, window_start, window_end, zone_id, zones.name AS zone_name,
           left(md5(ROW(
             ${buildRoutableCondition(maxAttempts)}, type, service_date, address_text, postal_code, lat, lng, zone_id,
             box_count, weight_lb, volume_ft3, window_start, window_end
           )::text), 8) AS version
    FROM shipments
    LEFT JOIN zones ON zones.company_id = $1 AND zones.id = zone_id
    WHERE shipments.company_id = $1`;
}

function indexShipments(shipments: PlanShipment[]): PlanShipments {
  return new Map(shipments.map(shipment => [shipment.id, shipment]));
}

/** Returns the routable shipments that are due by `date`, up to one more than a plan takes. */
export async function listDueShipments(
  {db, company}: RequestContext,
  {date, zoneIds}: PlanRequest,
): Promise<PlanShipments> {
  // Unlike ANY, array_position also finds NULL.
  const shipments = await queryRows<PlanShipment>(
    db,
    `${buildShipmentSelect('$2')} AND ${buildRoutableCondition('$2')} AND service_date <= $3
       AND ($4::uuid[] IS NULL OR array_position($4, zone_id) IS NOT NULL)
     LIMIT ${MAX_PLAN_STOP_COUNT + 1}`,
    [company.id, company.maxAttempts, date, zoneIds],
  );
  return indexShipments(shipments);
}

export async function listShipmentsOfPlan(
  {db, company}: RequestContext,
  {shipmentVersions}: StoredPlan,
): Promise<PlanShipments> {
  const shipments = await queryRows<PlanShipment>(
    db,
    `${buildShipmentSelect('$2')} AND shipments.id = ANY($3)`,
    [company.id, company.maxAttempts, Object.keys(shipmentVersions)],
  );
  return indexShipments(shipments);
}

/** Returns the users of `userIds`, or else the active drivers, by name. */
export function listDriverOptions(
  {db, companyId}: CompanyScope,
  date: string,
  userIds?: string[],
): Promise<DriverOption[]> {
  return queryRows(
    db,
    `SELECT ${USER_COLUMNS},
            (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY name), '[]')
             FROM zones WHERE company_id = $1 AND active AND default_driver_id = users.id) AS zones,
            EXISTS (
              SELECT FROM routes
              WHERE company_id = $1 AND driver_id = users.id
                AND date IN ($2, (SELECT max(date) FROM routes WHERE company_id = $1 AND date < $2))
            ) AS has_worked_recently
     FROM users
     WHERE company_id = $1 AND coalesce(id = ANY($3), role = 'driver' AND active)
     ORDER BY name, id`,
    [companyId, date, userIds],
  );
}

export async function getStoredPlan(
  scope: CompanyScope,
  planId: string,
): Promise<StoredPlan> {
  const {content} = await queryRecord<{content: StoredPlan}>(
    scope,
    'route plan',
    planId,
    'SELECT content FROM route_plans WHERE company_id = $1 AND id = $2',
  );
  return content;
}

export function upsertPlan(
  {db, companyId, now}: RequestContext,
  plan: StoredPlan,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO route_plans (company_id, id, created_at, content) VALUES ($1, $2, $3, $4)
     ON CONFLICT (company_id, id) DO UPDATE SET content = excluded.content`,
    [companyId, plan.id, now, plan],
  );
}

export function deleteExpiredPlans({
  db,
  companyId,
  now,
}: RequestContext): Promise<void> {
  return executeStatement(
    db,
    "DELETE FROM route_plans WHERE company_id = $1 AND created_at < $2::timestamptz - interval '1 day'",
    [companyId, now],
  );
}
