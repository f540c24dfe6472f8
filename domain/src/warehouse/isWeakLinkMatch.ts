import {normalizeCode} from '../shipments/barcodes.ts';
import type {ShipmentWithBoxes} from '../shipments/shipment.ts';
import {listWeakLinkValues} from './codeCandidates.ts';
import {matchScan} from './scanMatching.ts';

/** Returns true when `scannedCode` is a link that merely contains a short code of `shipment`. */
export function isWeakLinkMatch(
  scannedCode: string,
  shipment: ShipmentWithBoxes,
): boolean {
  const isOwnLabel = shipment.boxes
    .flatMap(box => [box.barcode, box.boundCode ?? ''])
    .some(code => normalizeCode(code) === normalizeCode(scannedCode));
  return (
    !isOwnLabel &&
    listWeakLinkValues(scannedCode).some(
      value => matchScan(value, [shipment]) !== null,
    )
  );
}
