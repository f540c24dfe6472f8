import {DomainError, requireRecord} from '../errors/DomainError.ts';
import type {RouteSummary, Stop} from '../routes/route.ts';
import {
  assertRouteState,
  hasDeliveries,
  OPEN_STATES,
  UNDISPATCHED_STATES,
} from '../routes/routeRules.ts';
import {
  getRouteHolder,
  moveBox,
  moveBoxToVehicle,
} from '../shipments/boxCustody.ts';
import type {Box} from '../shipments/shipment.ts';
import {isWeakLinkMatch} from './isWeakLinkMatch.ts';
import {getCorrectionDetails, type CorrectableScan} from './loadCorrections.ts';
import {replaceBox} from './replaceBox.ts';
import {requireScannedBox} from './scanMatching.ts';
import type {LoadScanResult} from './scanSchemas.ts';

interface LoadScan extends CorrectableScan {
  code: string;
  now: Date;
}

/** A dispatched route loads only the deliveries that were added to it. */
export function assertRouteCanLoad(route: RouteSummary): void {
  const states = route.depotStopCount > 0 ? OPEN_STATES : UNDISPATCHED_STATES;
  const hasLoad = route.type === 'delivery' || hasDeliveries(route);
  assertRouteState(route, hasLoad ? states : []);
}

/** Returns the outcome of a load scan, with the box and the shipment as they are afterwards. */
export function applyLoadScan(scan: LoadScan): LoadScanResult {
  const {route, code, match, pendingStop, now} = scan;
  const {shipment} = match;
  if (!pendingStop || shipment.type === 'pickup') {
    throw new DomainError(
      'box_not_on_route',
      `Shipment ${shipment.id} has no pending delivery stop: type=${shipment.type}, state=${shipment.state}`,
      getCorrectionDetails(scan),
    );
  }
  const {seq, routeId, routeNumber, driverName} = pendingStop;
  if (routeId !== route.id) {
    throw new DomainError(
      'box_on_other_route',
      `Shipment ${shipment.id} is on routeNumber=${routeNumber}, driverName=${driverName}`,
      {routeId, routeNumber, driverName, ...getCorrectionDetails(scan)},
    );
  }
  const box = requireScannedBox(match);

  const {loadedBoxCount, totalBoxCount} = route;
  if (box.loadedAt !== null) {
    return {
      outcome: 'already_loaded',
      seq,
      box,
      shipment,
      loadedBoxCount,
      totalBoxCount,
    };
  }
  if (isWeakLinkMatch(code, shipment)) {
    throw new DomainError(
      'weak_link_match',
      `code=${code} is a link that merely contains a code of shipment ${shipment.id}`,
      {correction: 'confirm', barcode: box.barcode},
    );
  }
  const loadedBox: Box = {
    ...moveBoxToVehicle(box, getRouteHolder(route)),
    loadedAt: now.toISOString(),
  };
  const {boxes} = replaceBox(shipment, loadedBox);
  const isComplete = boxes.every(({loadedAt}) => loadedAt !== null);
  return {
    outcome: 'loaded',
    seq,
    box: loadedBox,
    shipment: {
      ...shipment,
      boxes,
      state: isComplete ? 'loaded' : shipment.state,
    },
    loadedBoxCount: loadedBoxCount + 1,
    totalBoxCount,
  };
}

/** Returns the stop's unloaded boxes, or only those of `boxIds`, as they are once the stop is left behind. */
export function markUnloadedBoxesMissing(
  {id, shipment}: Stop,
  boxIds?: string[],
): Box[] {
  const boxes =
    boxIds?.map(boxId =>
      requireRecord(
        shipment.boxes.find(box => box.id === boxId),
        'box',
        boxId,
      ),
    ) ?? shipment.boxes;
  const unloadedBoxes = boxes.filter(box => box.loadedAt === null);
  if (unloadedBoxes.length === 0 || shipment.type === 'pickup') {
    throw new DomainError(
      'stop_fully_loaded',
      `Cannot leave stop ${id} behind: none of boxCount=${boxes.length} awaits a load scan`,
    );
  }
  return unloadedBoxes.map(box => moveBox(box, 'missing'));
}
