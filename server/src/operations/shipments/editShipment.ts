import {
  assertFieldsAreEditable,
  getAddressKey,
  getStateFromBoxes,
  listChangedFields,
  type Shipment,
  type ShipmentChanges,
  type ShipmentLocation,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/settlements/isShipmentSettled.ts';
import type {
  CommandContext,
  CompanyScope,
  RequestContext,
} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';
import {getInstruction} from '../../settings/instructions/instructionQueries.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {locateShipment} from '../../shipments/locateShipments.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';
import {updateSearchText} from '../../shipments/search/shipmentSearch.ts';
import {appendShipmentEvents} from '../../shipments/shipmentEvents.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';

type LocatedChanges = ShipmentChanges & Partial<ShipmentLocation>;

/** Adds a new location to `changes` when they name another address. Call it outside the company's lock. */
export async function locateChangedAddress(
  context: RequestContext,
  shipmentId: string,
  changes: ShipmentChanges,
): Promise<LocatedChanges> {
  const shipment = await getShipment(context, shipmentId);
  const {addressText, postalCode} = {...shipment, ...changes};
  if (getAddressKey({addressText, postalCode}) === getAddressKey(shipment)) {
    return changes;
  }
  return locateShipment(context, {
    ...changes,
    addressText,
    postalCode,
    lat: null,
    lng: null,
  });
}

export async function editShipment(
  context: CommandContext,
  shipmentId: string,
  changes: LocatedChanges,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  const changedFields = listChangedFields(shipment, changes);
  if (changedFields.length === 0) {
    return;
  }
  assertFieldsAreEditable(
    {...shipment, isSettled: await isShipmentSettled(context, shipmentId)},
    changedFields,
  );
  if (changes.instructionId) {
    await getInstruction(context, changes.instructionId);
  }

  const editedShipment = {...shipment, ...changes};
  await updateShipmentFields(context, editedShipment);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'edited',
    details: {fields: changedFields.join(',')},
  });
  if (changedFields.includes('boxCount')) {
    await changeBoxCount(context, shipment, editedShipment.boxCount);
  }
  if (changes.precision) {
    await rezoneShipments(context, [shipmentId]);
  }
  await updateSearchText(context, [shipmentId]);

  await publishPendingStopChange(context, shipmentId);
}

async function changeBoxCount(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  boxCount: number,
): Promise<void> {
  await resizeShipmentBoxes(context, shipment, boxCount);
  const nextState = getStateFromBoxes(await getShipment(context, shipment.id));
  if (nextState !== shipment.state) {
    await transitionShipments(context, [shipment], nextState);
  }
}

function updateShipmentFields(
  {db, companyId}: CompanyScope,
  shipment: Shipment,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE shipments
     SET recipient_name = $3, phone = $4, address_text = $5, postal_code = $6, lat = $7, lng = $8, precision = $9,
         notes = $10, instruction_id = $11, service_date = $12, weight_lb = $13, volume_ft3 = $14
     WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      shipment.id,
      shipment.recipientName,
      shipment.phone,
      shipment.addressText,
      shipment.postalCode,
      shipment.lat,
      shipment.lng,
      shipment.precision,
      shipment.notes,
      shipment.instructionId,
      shipment.serviceDate,
      shipment.weightLb,
      shipment.volumeFt3,
    ],
  );
}
