import {groupBy, sumBy, type Shipment} from '@tramo/domain';

export interface ZoneGroup {
  /** The zone's id, or `none`. */
  key: string;
  zoneName: string | null;
  shipments: Shipment[];
}

export type BoardRow =
  | {type: 'zone'; key: string; group: ZoneGroup}
  | {type: 'shipment'; key: string; shipment: Shipment};

export function sumShipments(
  shipments: Shipment[],
): Pick<Shipment, 'boxCount' | 'weightLb'> {
  return {
    boxCount: sumBy(shipments, shipment => shipment.boxCount),
    weightLb: sumBy(shipments, shipment => shipment.weightLb),
  };
}

function compareZoneGroups(
  {zoneName: first}: ZoneGroup,
  {zoneName: second}: ZoneGroup,
): number {
  return first === null || second === null
    ? Number(first === null) - Number(second === null)
    : first.localeCompare(second);
}

/** Returns a row per zone, by name with "No zone" last, each followed by its shipments when expanded. */
export function buildBoardRows(
  shipments: Shipment[],
  expandedKey: string | null,
): BoardRow[] {
  return [...groupBy(shipments, shipment => shipment.zoneId ?? 'none')]
    .map(([key, members]): ZoneGroup => ({
      key,
      zoneName: members[0]?.zoneName ?? null,
      shipments: members,
    }))
    .sort(compareZoneGroups)
    .flatMap((group): BoardRow[] => [
      {type: 'zone', key: group.key, group},
      ...(group.key === expandedKey ? group.shipments : []).map(
        (shipment): BoardRow => ({
          type: 'shipment',
          key: shipment.id,
          shipment,
        }),
      ),
    ]);
}
