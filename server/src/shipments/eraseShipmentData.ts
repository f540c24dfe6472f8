import {
  ERASED_SHIPMENT_FIELDS,
  eraseEventDetails,
  getRecipientKey,
  groupBy,
  listKnownAddresses,
  listRecipientTexts,
  type EditedShipment,
} from '@tramo/domain';
import {deleteLearnedPinsOfShipments} from '../geocoding/learnedPinQueries.ts';
import {deleteLocationCorrections} from '../geocoding/locationCorrectionQueries.ts';
import type {CompanyScope, TimedScope} from '../platform/context.ts';
import {upsertSearchEntries} from './search/searchQueries.ts';
import {buildSearchEntry, listSearchedBoxCodes} from './search/searchText.ts';
import {
  listEventDetails,
  listUnusedAddresses,
  updateEventDetails,
  updateShipmentsAsErased,
} from './shipmentErasureQueries.ts';
import {getShipments} from './shipmentQueries.ts';

export async function getEditedShipments(
  scope: CompanyScope,
  shipmentIds: string[],
): Promise<EditedShipment[]> {
  const shipments = await getShipments(scope, shipmentIds);
  const eventsByShipmentId = groupBy(
    await listEventDetails(scope, shipmentIds),
    event => event.shipmentId,
  );
  return shipments.map(shipment => ({
    ...shipment,
    changes: (eventsByShipmentId.get(shipment.id) ?? []).flatMap(
      ({details}) => details.changes ?? [],
    ),
  }));
}

/** A building's correction stays while another shipment has its address. One that belongs to the recipient does not. */
async function erasePins(
  scope: CompanyScope,
  shipments: EditedShipment[],
): Promise<void> {
  const addresses = shipments.flatMap(listKnownAddresses);
  const recipientKeys = shipments
    .flatMap(listRecipientTexts)
    .map(getRecipientKey)
    .filter(Boolean);
  await deleteLocationCorrections(
    scope,
    await listUnusedAddresses(scope, addresses),
  );
  await deleteLocationCorrections(scope, addresses, recipientKeys);
  await deleteLearnedPinsOfShipments(
    scope,
    shipments.map(shipment => shipment.id),
  );
}

/** Erases the recipient from the shipments, their history, the search index and the company's pins. */
export async function eraseShipmentData(
  scope: TimedScope,
  shipments: EditedShipment[],
): Promise<void> {
  const shipmentIds = shipments.map(shipment => shipment.id);
  const events = await listEventDetails(scope, shipmentIds);

  await updateShipmentsAsErased(scope, shipmentIds);
  await updateEventDetails(
    scope,
    events.map(event => ({
      ...event,
      details: eraseEventDetails(event.type, event.details),
    })),
  );
  await upsertSearchEntries(
    scope,
    shipments.map(shipment =>
      buildSearchEntry(
        {...shipment, ...ERASED_SHIPMENT_FIELDS},
        listSearchedBoxCodes(shipment),
      ),
    ),
  );
  await erasePins(scope, shipments);
}
