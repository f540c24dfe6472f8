import {sumBy} from '../common/collections.ts';
import {getCoordinates, measureDistanceM} from '../common/geography.ts';
import type {Shipment} from '../shipments/shipment.ts';
import {MAX_PENDING_STOP_COUNT} from './routeRules.ts';

type Locatable = Pick<Shipment, 'lat' | 'lng'>;

/** Returns the sizes of the fewest routes that hold `shipmentCount` stops. They differ by at most 1. */
export function getPartSizes(shipmentCount: number): number[] {
  const partCount = Math.ceil(shipmentCount / MAX_PENDING_STOP_COUNT);
  return Array.from({length: partCount}, (_, index) =>
    Math.ceil((shipmentCount - index) / partCount),
  );
}

/** Splits a zone's shipments into compact parts of the sizes that `getPartSizes` returns. Unlocated shipments go last. */
export function splitIntoParts<Item extends Locatable>(
  shipments: Item[],
): Item[][] {
  return shipments.length === 0
    ? []
    : bisectShipments(shipments, getPartSizes(shipments.length));
}

/** Cuts across the longer side of the bounding box, then cuts each half the same way. */
function bisectShipments<Item extends Locatable>(
  shipments: Item[],
  partSizes: number[],
): Item[][] {
  if (partSizes.length === 1) {
    return [shipments];
  }
  const axis = findLongerAxis(shipments);
  const sortedShipments = [...shipments].sort(
    (first, second) =>
      (first[axis] ?? Number.MAX_VALUE) - (second[axis] ?? Number.MAX_VALUE),
  );
  const firstSizes = partSizes.slice(0, Math.floor(partSizes.length / 2));
  const cutIndex = sumBy(firstSizes, size => size);
  return [
    ...bisectShipments(sortedShipments.slice(0, cutIndex), firstSizes),
    ...bisectShipments(
      sortedShipments.slice(cutIndex),
      partSizes.slice(firstSizes.length),
    ),
  ];
}

function findLongerAxis(shipments: Locatable[]): 'lat' | 'lng' {
  const points = shipments.flatMap(shipment => getCoordinates(shipment) ?? []);
  const south = points.reduce((min, {lat}) => Math.min(min, lat), 90);
  const north = points.reduce((max, {lat}) => Math.max(max, lat), -90);
  const west = points.reduce((min, {lng}) => Math.min(min, lng), 180);
  const east = points.reduce((max, {lng}) => Math.max(max, lng), -180);
  const southWest = {lat: south, lng: west};
  const heightM = measureDistanceM(southWest, {lat: north, lng: west});
  const widthM = measureDistanceM(southWest, {lat: south, lng: east});
  return heightM > widthM ? 'lat' : 'lng';
}
