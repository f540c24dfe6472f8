import type {BoardZone, Shipment} from '@tramo/domain';

export type BoardRow =
  | {type: 'zone'; key: string; zone: BoardZone}
  | {type: 'shipment'; key: string; shipment: Shipment}
  | {type: 'more'; key: string};

export interface ZoneExpansion {
  zoneId: string | null;
  shipments: Shipment[];
  isComplete: boolean;
}

/** Returns a row per zone, with the expanded zone's shipments after it. */
export function buildBoardRows(
  zones: BoardZone[],
  expansion: ZoneExpansion | null,
): BoardRow[] {
  const rows: BoardRow[] = [];
  for (const zone of zones) {
    rows.push({type: 'zone', key: String(zone.zoneId), zone});
    if (zone.zoneId === expansion?.zoneId) {
      for (const shipment of expansion.shipments) {
        rows.push({type: 'shipment', key: shipment.id, shipment});
      }
      if (!expansion.isComplete) {
        rows.push({type: 'more', key: 'more'});
      }
    }
  }
  return rows;
}
