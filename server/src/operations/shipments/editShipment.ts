import {
  assertClientIsActive,
  assertFieldsAreEditable,
  assertPermission,
  assertPostalCodeIsValid,
  assertReceivedBoxesRemain,
  assertWindowIsOrdered,
  getBoxRemovalPermission,
  getStateFromBoxes,
  getWorkQuantities,
  isShipmentCompleted,
  listChangedFields,
  type ShipmentChanges,
  type ShipmentLocation,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {updateCollectionClient} from '../../billing/cash/collectionQueries.ts';
import {correctWork} from '../../billing/work/workCommands.ts';
import {
  isShipmentSettled,
  updateWorkClient,
} from '../../billing/work/workQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getInstruction} from '../../settings/instructions/instructionQueries.ts';
import {getZone} from '../../settings/zones/zoneQueries.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {changeTrackingCode} from '../../shipments/changeTrackingCode.ts';
import {listRemainders} from '../../shipments/remainderQueries.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {refreshSearchText} from '../../shipments/search/searchText.ts';
import {getShipment, updateShipment} from '../../shipments/shipmentQueries.ts';
import {
  updateChosenZone,
  updateFileZone,
} from '../../shipments/shipmentZoneQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {notifyDriverOfEdit} from '../notifications/notifyDriver.ts';
import {listProofsOfShipment} from '../proofs/proofQueries.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';
import {appendEditEvent} from './appendEditEvent.ts';
import {correctCompletedBoxes} from './correctCompletedBoxes.ts';
import {rescheduleIfPostponed} from './rescheduleShipment.ts';

type LocatedChanges = ShipmentChanges &
  Partial<ShipmentLocation> & {
    /** The zone that a file names for the new address. */
    fileZoneId?: string | null;
  };

async function assertReferencesAreValid(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  {clientId, instructionId, zoneId}: ShipmentChanges,
): Promise<void> {
  if (clientId && clientId !== shipment.clientId) {
    assertClientIsActive(await getClient(context, clientId));
  }
  if (instructionId) {
    await getInstruction(context, instructionId);
  }
  if (zoneId) {
    await getZone(context, zoneId);
  }
}

export async function editShipment(
  context: CommandContext,
  shipmentId: string,
  changes: LocatedChanges,
  removeReceivedBoxes = false,
): Promise<void> {
  if (changes.serviceDate) {
    await rescheduleIfPostponed(context, shipmentId, changes.serviceDate);
  }
  const shipment = await getShipment(context, shipmentId);
  const changedFields = listChangedFields(shipment, changes);
  if (changedFields.length === 0) {
    return;
  }
  assertFieldsAreEditable(
    {
      ...shipment,
      route: (await findCurrentRoute(context, shipmentId)) ?? null,
      isSettled: await isShipmentSettled(context, shipmentId),
    },
    changedFields,
  );
  await assertReferencesAreValid(context, shipment, changes);

  let editedShipment = {...shipment, ...changes};
  assertWindowIsOrdered(editedShipment);
  if (changedFields.includes('postalCode')) {
    assertPostalCodeIsValid(editedShipment.postalCode, context.company.country);
  }
  if (changedFields.includes('trackingCode')) {
    editedShipment = await changeTrackingCode(
      context,
      {...editedShipment, trackingCode: shipment.trackingCode},
      editedShipment.trackingCode,
    );
  }
  await updateShipment(context, editedShipment);
  await appendEditEvent(context, shipment, changedFields);
  if (changedFields.includes('boxCount')) {
    await changeBoxCount(
      context,
      {...editedShipment, boxCount: shipment.boxCount},
      editedShipment.boxCount,
      removeReceivedBoxes,
    );
  }
  if (changedFields.includes('zoneId')) {
    await updateChosenZone(context, shipmentId, editedShipment.zoneId);
  }
  if (changes.precision) {
    await updateFileZone(context, shipmentId, changes.fileZoneId ?? null);
  }
  if (
    changes.precision ||
    changedFields.includes('zoneId') ||
    changedFields.includes('postalCode')
  ) {
    await rezoneShipments(context, [shipmentId]);
  }
  if (changedFields.includes('clientId')) {
    await updateWorkClient(context, [shipmentId], editedShipment.clientId);
    await updateCollectionClient(
      context,
      [shipmentId],
      editedShipment.clientId,
    );
    await moveRemainders(context, shipment, editedShipment.clientId);
  }
  const {stopCount, boxCount, ...measures} = getWorkQuantities(editedShipment);
  await correctWork(context, shipmentId, measures);
  await refreshSearchText(context, shipmentId);

  await notifyDriverOfEdit(context, shipment);
  await publishPendingStopChange(context, shipmentId);
}

/** Gives `clientId` the unsettled remainders that belong to the former client of `shipment`. */
async function moveRemainders(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  clientId: string,
): Promise<void> {
  const proofs = await listProofsOfShipment(context, shipment.id);
  const remainders = await listRemainders(
    context,
    proofs.map(proof => proof.id),
  );
  for (const remainder of remainders) {
    if (
      remainder.clientId === shipment.clientId &&
      !(await isShipmentSettled(context, remainder.id))
    ) {
      await editShipment(context, remainder.id, {clientId});
    }
  }
}

async function changeBoxCount(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  boxCount: number,
  removeReceivedBoxes: boolean,
): Promise<void> {
  if (isShipmentCompleted(shipment)) {
    await correctCompletedBoxes(context, shipment, boxCount);
    return;
  }
  if (removeReceivedBoxes) {
    assertPermission(context.actor.role, getBoxRemovalPermission(shipment));
  } else {
    assertReceivedBoxesRemain(shipment.boxes, boxCount);
  }
  await resizeShipmentBoxes(context, shipment, boxCount);
  const nextState = getStateFromBoxes(await getShipment(context, shipment.id));
  if (nextState !== shipment.state) {
    await transitionShipments(context, [shipment], nextState);
  }
}
