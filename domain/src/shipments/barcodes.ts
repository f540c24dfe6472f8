import type {NewShipment} from './shipment.ts';

type ShipmentCodes = Pick<
  NewShipment,
  'trackingCode' | 'boxCount' | 'barcodes'
>;

/** Returns the form in which tracking codes and barcodes are compared. */
export function normalizeCode(code: string): string {
  return code.trim().toUpperCase();
}

export function getBoxBarcodes({
  trackingCode,
  boxCount,
  barcodes,
}: ShipmentCodes): string[] {
  if (barcodes) {
    return barcodes;
  }
  return boxCount === 1
    ? [trackingCode]
    : Array.from(
        {length: boxCount},
        (_, index) => `${trackingCode}-${index + 1}`,
      );
}

/** Returns the normalized codes that `shipment` reserves within its company. */
export function getReservedCodes(shipment: ShipmentCodes): string[] {
  return [
    ...new Set(
      [shipment.trackingCode, ...getBoxBarcodes(shipment)].map(normalizeCode),
    ),
  ];
}
