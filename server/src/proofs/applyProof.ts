import {
  getProofEffects,
  type Proof,
  type RouteSummary,
  type Stop,
} from '@tramo/domain';
import {updateBoxes} from '../boxes/boxQueries.ts';
import type {CommandContext} from '../context.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {transitionShipments} from '../shipments/transitionShipments.ts';
import {cancelPendingStop} from '../stops/cancelPendingStop.ts';
import {updateStopStates} from '../stops/stopQueries.ts';

/** Brings the stop, its shipment and the boxes in line with a proof whose status is `applied`. */
export async function applyProof(
  context: CommandContext,
  proof: Pick<Proof, 'id' | 'kind' | 'pickedBoxes'>,
  stop: Stop,
  route: RouteSummary,
): Promise<void> {
  const {shipment} = stop;
  const {stopState, shipmentState, boxes} = getProofEffects(
    proof,
    stop.state,
    shipment,
  );

  await updateStopStates(context, [stop.id], stopState);
  if (proof.kind !== 'failed') {
    await cancelPendingStop(context, shipment.id);
    await updateBoxes(context, boxes);
  }
  if (shipmentState !== shipment.state) {
    await transitionShipments(context, [shipment], shipmentState, {route});
  }
  publishRouteChange(context, route);
}
