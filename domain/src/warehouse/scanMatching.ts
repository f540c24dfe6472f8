import {DomainError} from '../errors/DomainError.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import type {Box, ShipmentWithBoxes} from '../shipments/shipment.ts';
import {createCandidateMatcher} from './codeCandidates.ts';

export interface ScanMatch {
  shipment: ShipmentWithBoxes;
  /** Null when the code is the tracking code of a shipment with several boxes. */
  box: Box | null;
}

type CodePredicate = (code: string) => boolean;

function matchOwnCodes(
  shipments: readonly ShipmentWithBoxes[],
  isMatch: CodePredicate,
): ScanMatch[] {
  return shipments.flatMap((shipment): ScanMatch[] => {
    const boxes = shipment.boxes.filter(box => isMatch(box.barcode));
    if (boxes.length > 0 || !isMatch(shipment.trackingCode)) {
      return boxes.map(box => ({shipment, box}));
    }
    const [firstBox = null, ...otherBoxes] = shipment.boxes;
    return [{shipment, box: otherBoxes.length === 0 ? firstBox : null}];
  });
}

function matchBoundCodes(
  shipments: readonly ShipmentWithBoxes[],
  isMatch: CodePredicate,
): ScanMatch[] {
  return shipments.flatMap(shipment =>
    shipment.boxes
      .filter(({boundCode}) => boundCode !== null && isMatch(boundCode))
      .map(box => ({shipment, box})),
  );
}

/**
 * A bound code is not unique: a picked-up box can carry the label of its earlier delivery.
 * It takes precedence only until its box reaches the warehouse.
 */
function matchCodes(
  shipments: readonly ShipmentWithBoxes[],
  isMatch: CodePredicate,
): ScanMatch[] | undefined {
  const boundMatches = matchBoundCodes(shipments, isMatch);
  return [
    boundMatches.filter(({box}) => box?.state === 'on_vehicle'),
    matchOwnCodes(shipments, isMatch),
    boundMatches,
  ].find(matches => matches.length > 0);
}

/**
 * Finds the box, or else the shipment, that `scannedCode` identifies among `shipments`: by the exact
 * code first, then as a carrier's label. Returns null unless exactly one matches.
 */
export function matchScan(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch | null {
  const exactCode = normalizeCode(scannedCode);
  const [match = null, ...otherMatches] =
    matchCodes(shipments, code => normalizeCode(code) === exactCode) ??
    matchCodes(shipments, createCandidateMatcher(scannedCode)) ??
    [];
  return otherMatches.length === 0 ? match : null;
}

export function requireScanMatch(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch {
  const match = matchScan(scannedCode, shipments);
  if (!match) {
    throw new DomainError(
      'unknown_code',
      `No single box matches code=${scannedCode}`,
      {code: scannedCode},
    );
  }
  return match;
}

/** Throws for the tracking code of several boxes, where each box needs its own scan. */
export function requireScannedBox({shipment, box}: ScanMatch): Box {
  if (!box) {
    throw new DomainError(
      'box_barcode_required',
      `trackingCode=${shipment.trackingCode} identifies boxCount=${shipment.boxCount} boxes`,
      {boxCount: shipment.boxCount},
    );
  }
  return box;
}
