import {DomainError} from '../errors/DomainError.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import type {Box, ShipmentWithBoxes} from '../shipments/shipment.ts';

export interface ScanMatch {
  shipment: ShipmentWithBoxes;
  /** Null when the code is the tracking code of a shipment with several boxes. */
  box: Box | null;
}

/** Finds the box, or else the shipment, that `scannedCode` identifies among `shipments`. */
export function matchScan(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch | null {
  const code = normalizeCode(scannedCode);
  for (const shipment of shipments) {
    const box = shipment.boxes.find(
      ({barcode}) => normalizeCode(barcode) === code,
    );
    if (box) {
      return {shipment, box};
    }
    if (normalizeCode(shipment.trackingCode) === code) {
      const [firstBox = null, ...otherBoxes] = shipment.boxes;
      return {shipment, box: otherBoxes.length === 0 ? firstBox : null};
    }
  }
  return null;
}

export function requireScanMatch(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch {
  const match = matchScan(scannedCode, shipments);
  if (!match) {
    throw new DomainError(
      'unknown_code',
      `No box matches code=${scannedCode}`,
      {code: scannedCode},
    );
  }
  return match;
}
