import {ERASED_TEXT} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement, queryFilteredRows} from '../../platform/db/query.ts';

/**
 * A rate per address counts equal keys once in a route, or in a day at the counter. So every entry there that shares
 * an erased address gets the same random key, and no amount changes.
 */
async function updateAddressKeys(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  await queryFilteredRows(
    db,
    `WITH erased AS MATERIALIZED (
       SELECT route_id, date, address_key, gen_random_uuid()::text AS random_key
       FROM work_entries
       WHERE company_id = $1 AND shipment_id = ANY($2)
       GROUP BY route_id, date, address_key
     )
     UPDATE work_entries work SET address_key = random_key
     FROM erased
     WHERE company_id = $1 AND (work.date, work.address_key) = (erased.date, erased.address_key)
       AND work.route_id IS NOT DISTINCT FROM erased.route_id
       AND shipment_id = ANY(ARRAY(
         SELECT shipment_id FROM stops WHERE company_id = $1 AND route_id = ANY(ARRAY(SELECT DISTINCT route_id FROM erased))
         UNION
         SELECT shipment_id FROM work_entries
         WHERE company_id = $1 AND handover_item_id IS NOT NULL AND date IN (SELECT date FROM erased WHERE route_id IS NULL)))`,
    [companyId, shipmentIds],
  );
}

/** Settled entries change too. Their codes and quantities stay. */
export async function updateWorkAsErased(
  scope: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  await updateAddressKeys(scope, shipmentIds);
  await executeStatement(
    scope.db,
    "UPDATE work_entries SET recipient_name = '', address_text = $3 WHERE company_id = $1 AND shipment_id = ANY($2)",
    [scope.companyId, shipmentIds, ERASED_TEXT],
  );
}
