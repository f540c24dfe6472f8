import {DomainError} from '../errors/DomainError.ts';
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

/** Throws when `shipment` repeats one of its own barcodes or uses one of the normalized `usedCodes`. */
export function assertCodesAreAvailable(
  shipment: ShipmentCodes,
  usedCodes: ReadonlySet<string>,
): void {
  const barcodes = getBoxBarcodes(shipment).map(normalizeCode);
  const code =
    getReservedCodes(shipment).find(reservedCode =>
      usedCodes.has(reservedCode),
    ) ?? barcodes.find((barcode, index) => barcodes.indexOf(barcode) !== index);
  if (code !== undefined) {
    throw new DomainError(
      'code_in_use',
      `Tracking code or barcode is already in use: code=${code}`,
      {
        code,
        fields: shipment.barcodes
          ? ['trackingCode', 'barcodes']
          : ['trackingCode'],
      },
    );
  }
}
