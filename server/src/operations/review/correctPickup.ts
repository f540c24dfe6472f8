import {
  assertFieldsAreEditable,
  assertReceivedBoxesRemain,
  collectBoxes,
  getRouteHolder,
  listChangedFields,
  listFieldChanges,
  requireRecord,
  type PickupCorrection,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {correctWork} from '../../billing/work/workCommands.ts';
import {isShipmentSettled} from '../../billing/work/workQueries.ts';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {
  listBoxesOfShipments,
  updateBoxes,
} from '../../shipments/boxes/boxQueries.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {receiveCompletePickup} from '../proofs/pickupBoxes.ts';
import {updateBoxReview} from '../proofs/proofQueries.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Leaves the pickup with `boxCount` boxes, each either received or with the driver who collected it. */
async function correctBoxes(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  boxCount: number,
): Promise<void> {
  assertReceivedBoxesRemain(shipment.boxes, boxCount);

  await resizeShipmentBoxes(scope, shipment, boxCount);
  const boxes = await listBoxesOfShipments(scope, [shipment.id]);
  const {id: routeId} = requireRecord(
    await findCurrentRoute(scope, shipment.id),
    'route of shipment',
    shipment.id,
  );
  const holder = getRouteHolder(await getRouteSummary(scope, routeId));
  await updateBoxes(scope, collectBoxes(boxes, null, holder));
}

export async function correctPickup(
  context: CommandContext,
  shipmentId: string,
  correction: PickupCorrection,
): Promise<ShipmentWithBoxes> {
  const {boxCount, weightLb, volumeFt3} = correction;
  const shipment = await getShipment(context, shipmentId);
  await assertShipmentIsInReview(context, shipmentId, [
    'box_count_mismatch',
    'pickup_not_scanned',
  ]);
  assertFieldsAreEditable(
    {...shipment, isSettled: await isShipmentSettled(context, shipmentId)},
    listChangedFields(shipment, {weightLb, volumeFt3}),
  );

  await correctBoxes(context, {...shipment, weightLb, volumeFt3}, boxCount);
  await correctWork(context, shipmentId);
  await updateBoxReview(context, shipmentId, false);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'pickup_corrected',
    details: {
      ...correction,
      changes: listFieldChanges(
        listChangedFields(shipment, correction),
        shipment,
        {...shipment, ...correction},
      ),
    },
  });
  await receiveCompletePickup(context, shipmentId);
  return getShipment(context, shipmentId);
}
