import {MAX_TRACKING_CODE_LENGTH, type NewShipment} from './shipment.ts';

type ShipmentCodes = Pick<
  NewShipment,
  'trackingCode' | 'boxCount' | 'barcodes'
>;

/** Returns the form in which tracking codes and barcodes are compared. */
export function normalizeCode(code: string): string {
  return code.trim().toUpperCase();
}

/** Truncates `trackingCode` where the result would exceed `MAX_TRACKING_CODE_LENGTH`. */
export function appendCodeSuffix(trackingCode: string, suffix: string): string {
  return (
    trackingCode.slice(0, MAX_TRACKING_CODE_LENGTH - suffix.length) + suffix
  );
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
