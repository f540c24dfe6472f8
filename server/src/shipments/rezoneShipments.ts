import type {Shipment} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryRowsUnprepared,
} from '../platform/db/query.ts';
import {findZoneId} from '../settings/zones/findZoneId.ts';
import {listActiveZonesByAge} from '../settings/zones/zoneQueries.ts';

/**
 * Assigns zones again to the shipments of `shipmentIds`, or else to all unrouted ones.
 * A zone that a user or a file chose stays while it is active.
 */
export async function rezoneShipments(
  context: CommandContext,
  shipmentIds?: string[],
): Promise<void> {
  const {db, companyId} = context;
  const zones = await listActiveZonesByAge(context);
  const shipments = await queryRowsUnprepared<
    Pick<Shipment, 'id' | 'lat' | 'lng' | 'postalCode'>
  >(
    db,
    `SELECT id, lat, lng, postal_code
     FROM shipments
     WHERE company_id = $1 AND is_open
       AND (id = ANY($2) OR ($2 IS NULL AND state IN ('manifested', 'received', 'returned')))
       AND (has_chosen_zone AND zone_id = ANY($3)) IS NOT TRUE`,
    [companyId, shipmentIds, zones.map(zone => zone.id)],
  );
  const assignments = shipments.map(shipment => ({
    id: shipment.id,
    zoneId: findZoneId(zones, shipment),
  }));

  await executeStatement(
    db,
    `UPDATE shipments
     SET zone_id = input.zone_id, has_chosen_zone = false
     FROM unnest($2::uuid[], $3::uuid[]) AS input (id, zone_id)
     WHERE company_id = $1 AND shipments.id = input.id AND shipments.zone_id IS DISTINCT FROM input.zone_id`,
    [companyId, ...extractColumns(assignments, ['id', 'zoneId'])],
  );
  context.publishChange({type: 'shipments_changed'});
}
