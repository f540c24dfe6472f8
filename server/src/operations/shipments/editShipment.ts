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
import {listDerivedShipmentIds} from '../../shipments/derivedShipmentQueries.ts';
import {listShipmentEvents} from '../../shipments/eventQueries.ts';
import {notifyClientsOfRemoval} from '../../shipments/removeShipments.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {refreshSearchText} from '../../shipments/search/searchText.ts';
import {getShipment, updateShipment} from '../../shipments/shipmentQueries.ts';
import {
  updateChosenZone,
  updateFileZone,
} from '../../shipments/shipmentZoneQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {notifyDriverOfEdit} from '../notifications/notifyDriver.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';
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
      events: await listShipmentEvents(context, shipmentId),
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
  if (changedFields.includes('clientId')) {
    await prepareClientChange(context, [shipmentId], editedShipment.clientId);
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
  const {stopCount, boxCount, ...measures} = getWorkQuantities(editedShipment);
  await correctWork(context, shipmentId, measures);
  await refreshSearchText(context, shipmentId);

  await notifyDriverOfEdit(context, shipment);
  await publishPendingStopChange(context, shipmentId);
}

/**
 * Tells the shipments' current clients, and gives `clientId` their unsettled work, collections, remainders and pickup
 * deliveries. Call it just before their own client is updated.
 */
export async function prepareClientChange(
  context: CommandContext,
  shipmentIds: string[],
  clientId: string,
): Promise<void> {
  await notifyClientsOfRemoval(context, shipmentIds);
  await updateWorkClient(context, shipmentIds, clientId);
  await updateCollectionClient(context, shipmentIds, clientId);
  for (const id of await listDerivedShipmentIds(context, shipmentIds)) {
    if (!shipmentIds.includes(id) && !(await isShipmentSettled(context, id))) {
      await editShipment(context, id, {clientId});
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
  const {boxes} = await getShipment(context, shipment.id);
  const nextState = getStateFromBoxes(boxes);
  if (nextState !== shipment.state) {
    await transitionShipments(context, [shipment], nextState);
  }
}
