import {
  getBoxesAfterUndo,
  getElement,
  getRouteHolder,
  isProofActive,
  type Proof,
  type Route,
  type ShipmentWithBoxes,
  type Stop,
} from '@tramo/domain';
import type {ProofOutcome} from '@/shared/offline/createRouteCache';
import type {QueueItem} from '@/shared/offline/queuedProof';
import type {RouteSnapshot} from '@/shared/offline/routeSnapshot';
import {applyProofOutcomes} from './applyProofOutcomes';

/** Returns the proofs that the server has voided since the snapshot, and the unpaid ones whose undo awaits its upload. */
export function collectUndoneProofIds(
  confirmedOutcomes: ProofOutcome[],
  queueItems: QueueItem[],
): Set<string> {
  return new Set([
    ...confirmedOutcomes.flatMap(({proof}) =>
      proof && !isProofActive(proof) ? proof.id : [],
    ),
    ...queueItems
      .filter(item => item.type === 'undo' && !item.refusal && !item.isPaid)
      .map(({fields}) => fields.id),
  ]);
}

/** The server has moved a partial delivery's other boxes to a remainder, and its undo moves them back. */
function restoreUndeliveredBoxes(
  shipment: ShipmentWithBoxes,
  {undeliveredBoxes, snapshot: {boxes, boxCount, weightLb}}: Proof,
): ShipmentWithBoxes {
  if (undeliveredBoxes.length === 0) {
    return shipment;
  }
  const firstBox = getElement(shipment.boxes, 0);
  return {
    ...shipment,
    boxCount,
    weightLb,
    boxes: boxes.map(box => ({...firstBox, ...box})),
  };
}

function reopenStop(route: Route, stop: Stop, proof: Proof): Stop {
  const unvisitedStop = {...stop, visitedAt: null, hasProofInReview: false};
  if (proof.status === 'pending_review') {
    return unvisitedStop;
  }
  const shipment = restoreUndeliveredBoxes(stop.shipment, proof);
  const boxes = getBoxesAfterUndo(shipment, getRouteHolder(route));
  return {
    ...unvisitedStop,
    state: 'pending',
    proofRules: {...stop.proofRules, boxCount: shipment.boxCount},
    shipment: {...shipment, state: 'out', boxes},
  };
}

/** Returns the routes of `snapshot` with every proof and undo that the phone has saved since. */
export function buildLocalRoutes(
  snapshot: RouteSnapshot,
  confirmedOutcomes: ProofOutcome[],
  queueItems: QueueItem[],
): Route[] {
  const undoneIds = collectUndoneProofIds(confirmedOutcomes, queueItems);
  const undoneProofsByStopId = new Map(
    snapshot.proofs
      .filter(proof => undoneIds.has(proof.id))
      .map(proof => [proof.stopId, proof]),
  );
  const routes = snapshot.routes.map(route => ({
    ...route,
    stops: route.stops.map(stop => {
      const undoneProof = undoneProofsByStopId.get(stop.id);
      return undoneProof ? reopenStop(route, stop, undoneProof) : stop;
    }),
  }));

  return applyProofOutcomes(routes, [
    ...confirmedOutcomes.filter(
      ({proof}) => !proof || !undoneIds.has(proof.id),
    ),
    ...queueItems
      .filter(item => item.type === 'proof')
      .filter(({fields}) => !undoneIds.has(fields.id))
      .map(({fields}) => ({
        ...fields,
        isInReview: fields.requestReview ?? false,
      })),
  ]);
}
