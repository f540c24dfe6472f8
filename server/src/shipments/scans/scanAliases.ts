import {
  getCodeCandidates,
  getOriginalForm,
  normalizeCode,
  type TrackingCodes,
} from '@tramo/domain';

/** Longer than any barcode. A 2D code can exceed the size of an index entry, so its prefix stands for it. */
const MAX_LOOKUP_KEY_LENGTH = 200;

export interface ScanAlias {
  shipmentId: string;
  lookupKey: string;
}

/** Two codes can match only if they share one of these keys. */
export function getLookupKeys(code: string): string[] {
  return [...new Set([normalizeCode(code), ...getCodeCandidates(code)])].map(
    key => key.slice(0, MAX_LOOKUP_KEY_LENGTH),
  );
}

export function getCodeAliases(shipmentId: string, code: string): ScanAlias[] {
  return getLookupKeys(code).map(lookupKey => ({shipmentId, lookupKey}));
}

/** Barcodes and tracking codes have their own indexes, so most of them need no alias. */
export function getBarcodeAliases(
  shipmentId: string,
  barcodes: string[],
): ScanAlias[] {
  return barcodes.flatMap(barcode =>
    getCodeAliases(shipmentId, barcode).filter(
      ({lookupKey}) => lookupKey !== normalizeCode(barcode),
    ),
  );
}

/** Returns the aliases of the shipment's own `codes`, and of the forms in which its client wrote them. */
export function getShipmentAliases(
  shipment: TrackingCodes & {id: string},
  codes: string[],
): ScanAlias[] {
  const originalForms = shipment.originalCode
    ? codes.map(code => getOriginalForm(shipment, code))
    : [];
  return [
    ...getBarcodeAliases(shipment.id, codes),
    ...originalForms.flatMap(code => getCodeAliases(shipment.id, code)),
  ];
}
