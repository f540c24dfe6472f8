import {splitIntoParts, type PartShipment} from '@tramo/domain';

/** What the user selected in one zone. */
export interface ZoneChoice {
  zoneId: string | null;
  isWholeZone: boolean;
  /** By id, the shipments that were selected or deselected one by one. */
  overrides: Record<string, boolean>;
}

/** `candidates` are the zone's routable shipments. */
export function listChosenShipments(
  {isWholeZone, overrides}: ZoneChoice,
  candidates: PartShipment[],
  dueDate: string,
): PartShipment[] {
  const dueShipments = candidates.filter(
    ({serviceDate}) => serviceDate <= dueDate,
  );
  const firstPart = new Set(isWholeZone ? splitIntoParts(dueShipments)[0] : []);
  return candidates.filter(
    shipment => overrides[shipment.id] ?? firstPart.has(shipment),
  );
}
