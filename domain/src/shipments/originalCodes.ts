import {normalizeCode} from './barcodes.ts';
import type {
  Box,
  NewShipment,
  Shipment,
  ShipmentWithBoxes,
} from './shipment.ts';

/** A longer code, such as a carrier's, is unique without a prefix. */
const MAX_PREFIXED_CODE_LENGTH = 17;

export type TrackingCodes = Pick<Shipment, 'trackingCode' | 'originalCode'>;
type SuppliedCodes = Pick<NewShipment, 'trackingCode' | 'barcodes'>;

/** Turns `OLD` into `NEW` and `OLD-2` into `NEW-2`. Returns any other barcode unchanged. */
function replaceBaseCode(
  barcode: string,
  oldCode: string,
  newCode: string,
): string {
  return `${normalizeCode(barcode)}-`.startsWith(`${normalizeCode(oldCode)}-`)
    ? newCode + barcode.slice(oldCode.length)
    : barcode;
}

/** Returns one of the shipment's codes as the client's own label shows it. */
export function getOriginalForm(
  {trackingCode, originalCode}: TrackingCodes,
  code: string,
): string {
  return originalCode
    ? replaceBaseCode(code, trackingCode, originalCode)
    : code;
}

/** Returns `shipment` with `codes`, also in the barcodes that are built on its tracking code. */
export function replaceTrackingCodes<Fields extends SuppliedCodes>(
  shipment: Fields,
  codes: TrackingCodes,
): Fields & TrackingCodes {
  return {
    ...shipment,
    ...codes,
    barcodes: shipment.barcodes?.map(barcode =>
      replaceBaseCode(barcode, shipment.trackingCode, codes.trackingCode),
    ),
  };
}

/** Returns the boxes as they are under a new tracking code. A box that was scanned or labeled keeps its barcode. */
export function renameBoxes(
  {trackingCode: oldCode, boxes}: ShipmentWithBoxes,
  trackingCode: string,
): Box[] {
  const oldBarcodes = new Set(boxes.map(box => normalizeCode(box.barcode)));
  return boxes.map(box => {
    const barcode = replaceBaseCode(box.barcode, oldCode, trackingCode);
    const canRename =
      box.state === 'expected' &&
      !box.labelPrinted &&
      !oldBarcodes.has(normalizeCode(barcode));
    return canRename ? {...box, barcode} : box;
  });
}

export function acceptsCodePrefix(trackingCode: string): boolean {
  return trackingCode.length <= MAX_PREFIXED_CODE_LENGTH;
}

/** Puts the client's `codePrefix` before the tracking code, unless the code starts with it already. */
export function applyCodePrefix<Fields extends SuppliedCodes>(
  shipment: Fields,
  codePrefix: string | null,
): Fields & TrackingCodes {
  const {trackingCode} = shipment;
  if (
    codePrefix &&
    normalizeCode(trackingCode).startsWith(normalizeCode(codePrefix))
  ) {
    return {
      ...shipment,
      originalCode: trackingCode.slice(codePrefix.length).trim() || null,
    };
  }
  return codePrefix && acceptsCodePrefix(trackingCode)
    ? replaceTrackingCodes(shipment, {
        trackingCode: codePrefix + trackingCode,
        originalCode: trackingCode,
      })
    : {...shipment, originalCode: null};
}
