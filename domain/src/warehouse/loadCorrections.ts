import {DomainError} from '../errors/DomainError.ts';
import type {PendingStop, RouteSummary} from '../routes/route.ts';
import {isRouteUndispatched, isShipmentRoutable} from '../routes/routeRules.ts';
import type {ScanMatch} from './scanMatching.ts';

interface UnloadScan {
  route: RouteSummary;
  match: ScanMatch;
  /** The matched shipment's pending stop, on any route. */
  pendingStop: PendingStop | undefined;
}

interface PutBackScan {
  route: RouteSummary;
  match: ScanMatch;
  /** True when Leave behind took the matched shipment off `route`. */
  isLeftBehind: boolean;
  maxAttempts: number;
}

export type CorrectableScan = UnloadScan & PutBackScan;

/** What a user can do with a box whose load scan was refused. */
export type LoadCorrection = 'unload' | 'put_back' | 'confirm';

function canUnloadBox({route, match: {box}, pendingStop}: UnloadScan): boolean {
  return (
    isRouteUndispatched(route) &&
    box?.holder?.routeId === route.id &&
    pendingStop?.routeId !== route.id
  );
}

/** A scan of a missing box lifts the hold for missing boxes; the audit then asks for the others again. */
function canPutStopBack({
  route,
  match: {shipment, box},
  isLeftBehind,
  maxAttempts,
}: PutBackScan): boolean {
  const boxes = box?.state === 'missing' ? [] : shipment.boxes;
  return (
    isRouteUndispatched(route) &&
    isLeftBehind &&
    box !== null &&
    isShipmentRoutable({...shipment, boxes}, maxAttempts)
  );
}

/** Returns the details with which a refusal offers a correction, or none. */
export function getCorrectionDetails(scan: CorrectableScan): {
  correction?: LoadCorrection;
  barcode?: string;
} {
  const barcode = scan.match.box?.barcode;
  if (canUnloadBox(scan)) {
    return {correction: 'unload', barcode};
  }
  return canPutStopBack(scan) ? {correction: 'put_back', barcode} : {};
}

export function assertBoxCanBeUnloaded(scan: UnloadScan): void {
  if (!canUnloadBox(scan)) {
    throw new DomainError(
      'box_not_unloadable',
      `The scanned box of shipment ${scan.match.shipment.id} is not among the boxesToUnload of route ${scan.route.id}`,
    );
  }
}

export function assertStopCanBePutBack(scan: PutBackScan): void {
  if (!canPutStopBack(scan)) {
    const {id, trackingCode, state} = scan.match.shipment;
    throw new DomainError(
      'shipment_not_routable',
      `Cannot put shipment ${id} back on route ${scan.route.id}: state=${state}, isLeftBehind=${scan.isLeftBehind}`,
      {shipmentId: id, trackingCode},
    );
  }
}
