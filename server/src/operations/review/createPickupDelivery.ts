import {
  canCreateDelivery,
  countBoxesInState,
  DomainError,
  getDeliveryTrackingCode,
  moveBox,
  type PickupDelivery,
  type ShipmentLocation,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {createShipment} from '../../shipments/createShipments.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {updateDeliveryPickup} from '../../shipments/pickupDeliveryQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {getShipmentDetail} from '../shipments/getShipmentDetail.ts';

/** The delivery takes the pickup's client, weight and volume, and the boxes that are in the warehouse. */
export async function createPickupDelivery(
  context: CommandContext,
  pickupId: string,
  destination: PickupDelivery & ShipmentLocation,
): Promise<ShipmentWithBoxes> {
  const pickup = await getShipmentDetail(context, pickupId);
  if (!canCreateDelivery(pickup)) {
    throw new DomainError(
      'delivery_not_allowed',
      `Shipment ${pickupId} is not a received pickup without a delivery: type=${pickup.type}, state=${pickup.state}`,
    );
  }

  const deliveryId = await createShipment(context, {
    ...destination,
    type: 'delivery',
    trackingCode: destination.trackingCode ?? getDeliveryTrackingCode(pickup),
    clientId: pickup.clientId,
    boxCount: countBoxesInState(pickup.boxes, 'in_warehouse'),
    weightLb: pickup.weightLb,
    volumeFt3: pickup.volumeFt3,
    instructionId: null,
    zoneId: null,
    windowStart: null,
    windowEnd: null,
    collectAmount: null,
  });
  await updateDeliveryPickup(context, deliveryId, pickupId);
  const delivery = await getShipment(context, deliveryId);
  await updateBoxes(
    context,
    delivery.boxes.map(box => ({
      ...box,
      state: 'in_warehouse',
      receivedAt: context.now.toISOString(),
    })),
  );
  await updateBoxes(
    context,
    pickup.boxes
      .filter(box => box.state === 'in_warehouse')
      .map(box => moveBox(box, 'relabeled')),
  );
  await transitionShipments(context, [delivery], 'received');
  await appendShipmentEvents(context, [pickupId], {
    type: 'delivery_created',
    details: {trackingCode: delivery.trackingCode},
  });
  return getShipment(context, deliveryId);
}
