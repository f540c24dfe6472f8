import {groupBy, type Zone} from '@tramo/domain';
import type {ChangeContext} from '../platform/context.ts';
import {findZoneId} from '../settings/zones/findZoneId.ts';
import {listActiveZonesByAge} from '../settings/zones/zoneQueries.ts';
import {appendShipmentEvents} from './eventQueries.ts';
import {
  listRezonableShipments,
  updateShipmentZones,
  type RezonableShipment,
} from './shipmentZoneQueries.ts';

export interface ZoneMove {
  shipmentId: string;
  /** Null leaves the shipment without a zone. */
  zone: Zone | null;
}

/** Returns a move for each shipment that belongs elsewhere among the active `zonesByAge`. */
export function listZoneMoves(
  zonesByAge: Zone[],
  shipments: RezonableShipment[],
): ZoneMove[] {
  const zonesById = new Map<string | null, Zone>(
    zonesByAge.map(zone => [zone.id, zone]),
  );
  return shipments.flatMap(shipment => {
    const zoneId =
      [shipment.chosenZoneId, shipment.fileZoneId].find(id =>
        zonesById.has(id),
      ) ?? findZoneId(zonesByAge, shipment);
    return zoneId === shipment.zoneId
      ? []
      : {shipmentId: shipment.id, zone: zonesById.get(zoneId) ?? null};
  });
}

export async function applyZoneMoves(
  context: ChangeContext,
  moves: ZoneMove[],
): Promise<void> {
  for (const [zone, zoneMoves] of groupBy(moves, move => move.zone)) {
    const shipmentIds = zoneMoves.map(move => move.shipmentId);
    await updateShipmentZones(context, shipmentIds, zone?.id ?? null);
    await appendShipmentEvents(context, shipmentIds, {
      type: 'zone_changed',
      details: {zoneName: zone?.name},
    });
  }
}

export async function rezoneShipments(
  context: ChangeContext,
  shipmentIds: string[],
): Promise<void> {
  const moves = listZoneMoves(
    await listActiveZonesByAge(context),
    await listRezonableShipments(context, shipmentIds),
  );
  await applyZoneMoves(context, moves);
}
