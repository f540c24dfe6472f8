import {
  assignPickedBoxes,
  listCodeBindings,
  listExtraBoxes,
  type AssignedBox,
  type PickedBox,
  type Proof,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {bindBoxCodes} from '../../shipments/boxes/bindBoxCodes.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {listForeignLabels} from './listForeignLabels.ts';

/** Adds a box to `shipment` for each extra one. Returns it with the box of every entry of `pickedBoxes`. */
export async function addExtraBoxes(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  pickedBoxes: PickedBox[],
): Promise<{shipment: ShipmentWithBoxes; assignedBoxes: AssignedBox[]}> {
  const {id, boxes, boxCount} = shipment;
  const extraBoxCount = listExtraBoxes(boxes, pickedBoxes).length;
  await resizeShipmentBoxes(scope, shipment, boxCount + extraBoxCount);
  const resizedShipment = await getShipment(scope, id);
  const addedBoxes = resizedShipment.boxes.slice(boxCount);
  return {
    shipment: resizedShipment,
    assignedBoxes: assignPickedBoxes(boxes, addedBoxes, pickedBoxes),
  };
}

/** Gives a pickup the boxes that it had before `proof` and its corrections. */
export function restoreExpectedBoxes(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  {expectedBoxCount, snapshot}: Proof,
): Promise<void> {
  return resizeShipmentBoxes(
    scope,
    shipment,
    expectedBoxCount ?? snapshot.boxCount,
    snapshot.boxes.map(box => box.barcode),
  );
}

/** Binds no label of another shipment, whose box Receiving would then book to this one. */
export async function bindScannedCodes(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  assignedBoxes: AssignedBox[],
): Promise<void> {
  const bindings = listCodeBindings(shipment, assignedBoxes);
  const foreignLabels = await listForeignLabels(scope, shipment, bindings);
  await bindBoxCodes(
    scope,
    shipment.id,
    bindings.filter(
      ({code}) => !foreignLabels.some(label => label.code === code),
    ),
  );
}

/** Receives a picked shipment that awaits no box, since no later scan would. */
export async function receiveCompletePickup(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  if (
    shipment.state === 'picked' &&
    shipment.boxes.every(box => box.state !== 'on_vehicle')
  ) {
    await transitionShipments(context, [shipment], 'received');
  }
}
