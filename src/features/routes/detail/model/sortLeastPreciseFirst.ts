import {PRECISIONS, type Stop} from '@tramo/domain';

export function sortLeastPreciseFirst(stops: Stop[]): Stop[] {
  return [...stops].sort(
    (first, second) =>
      PRECISIONS.indexOf(second.shipment.precision) -
      PRECISIONS.indexOf(first.shipment.precision),
  );
}
