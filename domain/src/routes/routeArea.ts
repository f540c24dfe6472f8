import {getCoordinates, measureDistanceM} from '../common/geography.ts';
import type {Shipment} from '../shipments/shipment.ts';

/** Within this of a stop, an address is on the way even across a zone's border. */
const NEAR_DISTANCE_M = 500;
/** Beyond this from every stop, an address is a detour even in the same zone. */
const FAR_DISTANCE_M = 5000;

type Destination = Pick<Shipment, 'lat' | 'lng' | 'zoneId'>;

function isInSameArea(first: Destination, second: Destination): boolean {
  const firstPoint = getCoordinates(first);
  const secondPoint = getCoordinates(second);
  const isSameZone = first.zoneId === second.zoneId;
  if (!firstPoint || !secondPoint) {
    return isSameZone;
  }
  return (
    measureDistanceM(firstPoint, secondPoint) <=
    (isSameZone ? FAR_DISTANCE_M : NEAR_DISTANCE_M)
  );
}

export function isOutsideRouteArea(
  destination: Destination,
  routeDestinations: Destination[],
): boolean {
  return !routeDestinations.some(other => isInSameArea(destination, other));
}
