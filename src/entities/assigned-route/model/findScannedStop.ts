import {matchScan, type Box, type Route, type Stop} from '@tramo/domain';

interface ScannedStop {
  route: Route;
  stop: Stop;
  /** Null for the tracking code of a shipment with several boxes. */
  box: Box | null;
}

/** Finds the stop whose label `code` is. Of two stops of one shipment, it prefers the pending one. */
export function findScannedStop(
  code: string,
  routes: Route[],
): ScannedStop | null {
  const candidates = routes
    .flatMap(route => route.stops.map(stop => ({route, stop})))
    .sort(
      (first, second) =>
        Number(first.stop.state === 'pending') -
        Number(second.stop.state === 'pending'),
    );
  const candidatesByShipmentId = new Map(
    candidates.map(candidate => [candidate.stop.shipmentId, candidate]),
  );
  const match = matchScan(
    code,
    [...candidatesByShipmentId.values()].map(({stop}) => stop.shipment),
  );
  const candidate = match && candidatesByShipmentId.get(match.shipment.id);
  return candidate ? {...candidate, box: match.box} : null;
}
