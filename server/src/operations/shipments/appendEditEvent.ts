import {
  listFieldChanges,
  type EditableShipmentField,
  type Shipment,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {findInstructionLabel} from '../../settings/instructions/instructionQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';

/** The history keeps names, which stay readable after a record is renamed or deleted. */
async function replaceIdsWithNames(
  scope: CompanyScope,
  shipment: Shipment,
): Promise<Shipment> {
  return {
    ...shipment,
    clientId: shipment.clientName,
    zoneId: shipment.zoneName,
    instructionId: await findInstructionLabel(scope, shipment),
  };
}

/** Call it after the update. It records how `changedFields` differ from those of `oldShipment`. */
export async function appendEditEvent(
  context: CommandContext,
  oldShipment: Shipment,
  changedFields: EditableShipmentField[],
): Promise<void> {
  const newShipment = await getShipment(context, oldShipment.id);
  const changes = listFieldChanges(
    changedFields,
    await replaceIdsWithNames(context, oldShipment),
    await replaceIdsWithNames(context, newShipment),
  );
  await appendShipmentEvents(context, [oldShipment.id], {
    type: 'edited',
    details: {fields: changedFields.join(','), changes},
  });
}
