import {groupBy} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {findZoneId} from '../settings/zones/findZoneId.ts';
import {listActiveZonesByAge} from '../settings/zones/zoneQueries.ts';
import {appendShipmentEvents} from './eventQueries.ts';
import {listRezonableShipments, updateDerivedZone} from './shipmentQueries.ts';

/** Derives the zone again for the shipments of `shipmentIds`, or else for all unrouted ones. */
export async function rezoneShipments(
  context: CommandContext,
  shipmentIds?: string[],
): Promise<void> {
  const zones = await listActiveZonesByAge(context);
  const shipmentsByZoneId = groupBy(
    await listRezonableShipments(context, shipmentIds),
    shipment => findZoneId(zones, shipment),
  );

  for (const [zoneId, shipments] of shipmentsByZoneId) {
    const movedIds = shipments
      .filter(shipment => shipment.zoneId !== zoneId)
      .map(shipment => shipment.id);
    if (movedIds.length > 0) {
      await updateDerivedZone(context, movedIds, zoneId);
      await appendShipmentEvents(context, movedIds, {
        type: 'zone_changed',
        details: {zoneName: zones.find(({id}) => id === zoneId)?.name},
      });
    }
  }
}
