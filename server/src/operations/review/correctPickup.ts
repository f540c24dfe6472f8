import {
  getWorkQuantities,
  listChangedFields,
  listFieldChanges,
  type PickupCorrection,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {correctWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {correctCompletedBoxes} from '../shipments/correctCompletedBoxes.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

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

  const correctedShipment = {...shipment, ...correction};
  await correctWork(context, shipmentId, getWorkQuantities(correctedShipment));
  await appendShipmentEvents(context, [shipmentId], {
    type: 'pickup_corrected',
    details: {
      ...correction,
      changes: listFieldChanges(
        listChangedFields(shipment, correction),
        shipment,
        correctedShipment,
      ),
    },
  });
  await correctCompletedBoxes(
    context,
    {...shipment, weightLb, volumeFt3},
    boxCount,
  );
  return getShipment(context, shipmentId);
}
