import {
  applyCodePrefix,
  assertClientIsActive,
  assertCodesAreAvailable,
  assertPostalCodeIsValid,
  getBoxBarcodes,
  getElement,
  getReservedCodes,
  listClaimedCodes,
  type LocatedShipment,
  type TrackingCodes,
} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {getInstruction} from '../settings/instructions/instructionQueries.ts';
import {findZoneId} from '../settings/zones/findZoneId.ts';
import {getZone, listActiveZonesByAge} from '../settings/zones/zoneQueries.ts';
import {insertBoxes} from './boxes/boxQueries.ts';
import {appendShipmentEvents} from './eventQueries.ts';
import {generateTrackingCode} from './generateTrackingCode.ts';
import {getShipmentAliases} from './scans/scanAliases.ts';
import {insertScanAliases, listCodeOwners} from './scans/scanQueries.ts';
import {upsertSearchEntries} from './search/searchQueries.ts';
import {buildSearchEntry} from './search/searchText.ts';
import {insertShipments} from './shipmentQueries.ts';

/** Creates manifested shipments with their zones, boxes and first events. Returns their ids, in order. */
export async function createShipments(
  context: CommandContext,
  newShipments: (LocatedShipment & TrackingCodes)[],
  importId: string | null = null,
): Promise<string[]> {
  for (const clientId of new Set(
    newShipments.map(shipment => shipment.clientId),
  )) {
    assertClientIsActive(await getClient(context, clientId));
  }
  const zones = await listActiveZonesByAge(context);
  const shipmentIds = await insertShipments(
    context,
    newShipments.map(shipment => ({
      ...shipment,
      chosenZoneId: importId ? null : shipment.zoneId,
      fileZoneId: importId ? shipment.zoneId : null,
      zoneId: shipment.zoneId ?? findZoneId(zones, shipment),
      serviceDate: shipment.serviceDate ?? context.company.today,
    })),
    importId,
  );
  const shipments = newShipments.map((shipment, index) => ({
    ...shipment,
    id: getElement(shipmentIds, index),
  }));

  await insertBoxes(
    context,
    shipments.flatMap(shipment =>
      getBoxBarcodes(shipment).map((barcode, index) => ({
        shipmentId: shipment.id,
        number: index + 1,
        barcode,
      })),
    ),
  );
  await insertScanAliases(
    context,
    shipments.flatMap(shipment =>
      getShipmentAliases(shipment, getReservedCodes(shipment)),
    ),
  );
  await upsertSearchEntries(
    context,
    shipments.map(shipment =>
      buildSearchEntry(shipment, getBoxBarcodes(shipment)),
    ),
  );
  await appendShipmentEvents(context, shipmentIds, {type: 'manifested'});
  return shipmentIds;
}

/** Checks the references and codes of one shipment, creates it and returns its id. A blank code is generated. */
export async function createShipment(
  context: CommandContext,
  fields: LocatedShipment,
): Promise<string> {
  assertPostalCodeIsValid(fields.postalCode, context.company.country);
  const {codePrefix} = await getClient(context, fields.clientId);
  const shipment = fields.trackingCode
    ? applyCodePrefix(fields, codePrefix)
    : {...fields, trackingCode: generateTrackingCode(), originalCode: null};
  if (shipment.instructionId) {
    await getInstruction(context, shipment.instructionId);
  }
  if (shipment.zoneId) {
    await getZone(context, shipment.zoneId);
  }
  assertCodesAreAvailable(
    shipment,
    await listCodeOwners(context, listClaimedCodes(shipment)),
  );

  return getElement(await createShipments(context, [shipment]), 0);
}
