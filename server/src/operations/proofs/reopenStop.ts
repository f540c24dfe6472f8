import {
  getBoxesAfterUndo,
  getRouteHolder,
  type NewShipmentEvent,
  type Proof,
  type RouteSummary,
  type UndoSituation,
} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/work/workQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {listShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {getStop, updateStopStates} from '../routes/stops/stopQueries.ts';
import {restoreExpectedBoxes} from './pickupBoxes.ts';
import {findRemainder} from './remainders.ts';
import {revertProof} from './revertProof.ts';

export async function getUndoSituation(
  context: CommandContext,
  {id, stopId, shipmentId}: Proof,
  route: RouteSummary,
): Promise<UndoSituation> {
  return {
    route,
    stop: await getStop(context, stopId),
    events: await listShipmentEvents(context, shipmentId),
    isSettled: await isShipmentSettled(context, shipmentId),
    hasHandledRemainder: (await findRemainder(context, id))?.isHandled ?? false,
  };
}

/** Voids the applied `proof`, and makes its stop pending again. */
export async function reopenStop(
  context: CommandContext,
  proof: Proof,
  route: RouteSummary,
  event: NewShipmentEvent,
): Promise<void> {
  await revertProof(context, proof);
  const shipment = await getShipment(context, proof.shipmentId);
  await updateBoxes(
    context,
    getBoxesAfterUndo(shipment, getRouteHolder(route)),
  );
  if (proof.kind === 'picked') {
    await restoreExpectedBoxes(context, shipment, proof);
  }
  await updateStopStates(context, [proof.stopId], 'pending');
  await transitionShipments(context, [shipment], 'out', event);
}
