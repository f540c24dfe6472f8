import type {Box, ShipmentWithBoxes} from '../shipments/shipment.ts';

export function replaceBox(
  shipment: ShipmentWithBoxes,
  box: Box,
): ShipmentWithBoxes {
  return {
    ...shipment,
    boxes: shipment.boxes.map(other => (other.id === box.id ? box : other)),
  };
}
