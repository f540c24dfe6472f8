import {DomainError} from '../errors/DomainError.ts';
import type {ShipmentWithBoxes} from '../shipments/shipment.ts';
import {isAwaitingVisit} from '../shipments/shipmentEditing.ts';
import {matchScan} from '../warehouse/scanMatching.ts';

/** A code that a driver scanned for a pickup, although it is the label of another shipment. */
export interface ForeignLabel {
  code: string;
  trackingCode: string;
  /** Null when that shipment is on no route. */
  stop: {seq: number; routeNumber: number} | null;
}

/**
 * Returns the shipment whose label `code` is, unless it is one of `pickups`. A finished shipment's label is free:
 * a box that a customer sends back still carries the label of its delivery.
 */
export function findLabelOwner(
  code: string,
  pickups: ShipmentWithBoxes[],
  shipments: ShipmentWithBoxes[],
): ShipmentWithBoxes | undefined {
  function hasLabel(shipment: ShipmentWithBoxes): boolean {
    return matchScan(code, [shipment]) !== null;
  }

  return pickups.some(hasLabel)
    ? undefined
    : shipments
        .filter(
          shipment => isAwaitingVisit(shipment) || shipment.state === 'picked',
        )
        .find(hasLabel);
}

export function createForeignLabelError({
  code,
  trackingCode,
  stop,
}: ForeignLabel): DomainError {
  return new DomainError(
    stop ? 'label_of_other_stop' : 'label_of_other_shipment',
    `pickedBoxes has code=${code}, which is a label of trackingCode=${trackingCode}`,
    {code, trackingCode, ...stop},
  );
}
