import {
  assertDeliveriesAreCanceled,
  assertIsNotHandedOver,
  assertProofCanBeVoided,
  getRouteHolder,
  getVoidEffects,
  type NewShipmentEvent,
  type Proof,
} from '@tramo/domain';
import {reverseWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {listPickupDeliveries} from '../../shipments/pickupDeliveryQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {updateStopStates} from '../routes/stops/stopQueries.ts';
import {getProof, updateProofStatus} from './proofQueries.ts';

export async function voidProof(
  context: CommandContext,
  proofId: string,
  reason?: string,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  assertProofCanBeVoided(proof);
  assertDeliveriesAreCanceled(
    await listPickupDeliveries(context, proof.shipmentId),
  );
  const route = await getRouteSummary(context, proof.routeId);
  const shipment = await getShipment(context, proof.shipmentId);
  const {stopState, shipmentState, boxes} = getVoidEffects(
    shipment,
    getRouteHolder(route),
  );
  if (shipmentState !== shipment.state) {
    assertIsNotHandedOver(shipment, [proof]);
  }

  await updateProofStatus(context, proofId, 'voided');
  await updateStopStates(context, [proof.stopId], stopState);
  await updateBoxes(context, boxes);
  if (shipmentState === 'manifested') {
    await resizeShipmentBoxes(
      context,
      shipment,
      proof.expectedBoxCount ?? proof.snapshot.boxCount,
      proof.snapshot.boxes.map(box => box.barcode),
    );
  }
  await reverseWork(context, shipment.id);
  const event: NewShipmentEvent = {
    type: 'proof_voided',
    route,
    details: {reason},
  };
  if (shipmentState === shipment.state) {
    await appendShipmentEvents(context, [shipment.id], event);
  } else {
    await transitionShipments(context, [shipment], shipmentState, event);
  }
  await notifyDriverOfStop(context, proof.stopId, {type: 'proof_voided'});
  return getProof(context, proofId);
}
