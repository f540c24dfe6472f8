import {getElement} from '../common/collections.ts';
import {DomainError} from '../errors/DomainError.ts';
import {normalizeCode} from '../shipments/barcodes.ts';
import {
  getOriginalForm,
  type TrackingCodes,
} from '../shipments/originalCodes.ts';
import type {Box, ShipmentWithBoxes} from '../shipments/shipment.ts';
import {isAwaitingVisit} from '../shipments/shipmentEditing.ts';
import {createCandidateMatcher} from './codeCandidates.ts';

export interface ScanMatch {
  shipment: ShipmentWithBoxes;
  /** Null when the code is the tracking code of a shipment with several boxes. */
  box: Box | null;
}

/** One of the `details.choices` of an `ambiguous_code` error. */
export type ScanChoice = Pick<
  ShipmentWithBoxes,
  'clientId' | 'clientName' | 'trackingCode' | 'recipientName'
> & {shipmentId: string};

const OUT_OF_CUSTODY_STATES: Box['state'][] = [
  'delivered',
  'handed_over',
  'written_off',
];

type CodePredicate = (code: string) => boolean;

/** The boxes of a remainder carry the labels of the shipment that the client sent. */
function getLabelCodes(shipment: ShipmentWithBoxes): TrackingCodes {
  return shipment.remainderOf ?? shipment;
}

/** Returns true while a box of the shipment is awaited, or is with the company. */
function hasBoxToScan(shipment: ShipmentWithBoxes): boolean {
  return shipment.boxes.some(({state}) =>
    state === 'expected'
      ? isAwaitingVisit(shipment)
      : !OUT_OF_CUSTODY_STATES.includes(state),
  );
}

/** A remainder also has its order's tracking code, unless that code can identify a box of another of `shipments`. */
function listTrackingCodes(
  shipment: ShipmentWithBoxes,
  shipments: readonly ShipmentWithBoxes[],
): string[] {
  const {id, trackingCode, remainderOf: order} = shipment;
  if (!order || !hasBoxToScan(shipment)) {
    return [trackingCode];
  }
  const orderCode = normalizeCode(order.trackingCode);
  const isOrderCodeInUse = shipments
    .filter(
      part => part.id !== id && (part.remainderOf ?? part).id === order.id,
    )
    .some(
      part =>
        hasBoxToScan(part) ||
        part.boxes.some(box => normalizeCode(box.barcode) === orderCode),
    );
  return isOrderCodeInUse ? [trackingCode] : [trackingCode, order.trackingCode];
}

function matchOwnCodes(
  shipments: readonly ShipmentWithBoxes[],
  isMatch: CodePredicate,
): ScanMatch[] {
  const matches = shipments.flatMap((shipment): ScanMatch[] => {
    const isOwnCode: CodePredicate = code =>
      isMatch(code) || isMatch(getOriginalForm(getLabelCodes(shipment), code));
    const boxes = shipment.boxes.filter(box => isOwnCode(box.barcode));
    if (
      boxes.length > 0 ||
      !listTrackingCodes(shipment, shipments).some(isOwnCode)
    ) {
      return boxes.map(box => ({shipment, box}));
    }
    const [firstBox = null, ...otherBoxes] = shipment.boxes;
    return [{shipment, box: otherBoxes.length === 0 ? firstBox : null}];
  });
  // A shipment's tracking code can identify a box that went to its remainder.
  const originalIds = matches.flatMap(
    ({shipment}) => shipment.remainderOf?.id ?? [],
  );
  return matches.filter(({shipment}) => !originalIds.includes(shipment.id));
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

/** Chooses among shipments that were sent under one code: the open one, or else the latest. Throws when several are open. */
function selectOpenMatch(scannedCode: string, matches: ScanMatch[]): ScanMatch {
  const latestFirst = [...matches].sort((first, second) =>
    second.shipment.createdAt.localeCompare(first.shipment.createdAt),
  );
  const openMatches = latestFirst.filter(({shipment}) =>
    hasBoxToScan(shipment),
  );
  if (openMatches.length > 1) {
    const choices = openMatches.map(({shipment}): ScanChoice => ({
      shipmentId: shipment.id,
      clientId: shipment.clientId,
      clientName: shipment.clientName,
      trackingCode: shipment.trackingCode,
      recipientName: shipment.recipientName,
    }));
    throw new DomainError(
      'ambiguous_code',
      `code=${scannedCode} matches openShipmentCount=${choices.length}; send one shipmentId of details.choices`,
      {code: scannedCode, choices},
    );
  }
  return openMatches[0] ?? getElement(latestFirst, 0);
}

/** Matches by the exact code first, then as a carrier's label. */
function listMatches(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch[] {
  const exactCode = normalizeCode(scannedCode);
  return (
    matchCodes(shipments, code => normalizeCode(code) === exactCode) ??
    matchCodes(shipments, createCandidateMatcher(scannedCode)) ??
    []
  );
}

function getOnlyMatch(matches: ScanMatch[]): ScanMatch | null {
  return matches.length === 1 ? getElement(matches, 0) : null;
}

/** Finds the box, or else the shipment, that `scannedCode` identifies among `shipments`. Returns null unless exactly one matches. */
export function matchScan(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch | null {
  return getOnlyMatch(listMatches(scannedCode, shipments));
}

/** Like `matchScan`, for a scan that can ask the user: it also resolves an original code that several shipments share. */
export function resolveScan(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch | null {
  const matches = listMatches(scannedCode, shipments);
  const matchedShipments = [...new Set(matches.map(match => match.shipment))];
  return matchedShipments.length > 1 &&
    matchedShipments.some(shipment => getLabelCodes(shipment).originalCode)
    ? selectOpenMatch(scannedCode, matches)
    : getOnlyMatch(matches);
}

export function requireScanMatch(
  scannedCode: string,
  shipments: readonly ShipmentWithBoxes[],
): ScanMatch {
  const match = resolveScan(scannedCode, shipments);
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
