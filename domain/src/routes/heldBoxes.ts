import type {MissingBox} from '../warehouse/missingBox.ts';
import type {Route, Stop} from './route.ts';
import {getActiveStops, isAwaitingReview} from './routeRules.ts';

/** A stop whose proof awaits review has been visited, so its boxes are not asked for. */
function listStopBoxes(stop: Stop): MissingBox[] {
  const {type, trackingCode, recipientName, boxCount, boxes} = stop.shipment;
  return isAwaitingReview(stop)
    ? []
    : boxes
        .filter(box => box.holder?.routeId === stop.routeId)
        .map(box => ({...box, type, trackingCode, recipientName, boxCount}));
}

/** Returns the boxes that the route's driver must bring to Receiving if the route ends now. */
export function listHeldBoxes(route: Route): MissingBox[] {
  const stopsByShipmentId = new Map(
    getActiveStops(route).map(stop => [stop.shipmentId, stop]),
  );
  // On a phone that is offline, a stop is more current than the server's list.
  const otherBoxes = route.boxesToReturn.filter(
    box => box.routeId !== route.id || !stopsByShipmentId.has(box.shipmentId),
  );
  return [
    ...[...stopsByShipmentId.values()].flatMap(listStopBoxes),
    ...otherBoxes,
  ];
}

/** Counts the boxes that were loaded for an undispatched route, and whose stops have left it. */
export function countBoxesToUnload({id, boxesToReturn}: Route): number {
  return boxesToReturn.filter(box => box.routeId === id).length;
}
