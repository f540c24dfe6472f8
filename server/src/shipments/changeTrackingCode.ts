import {
  applyCodePrefix,
  assertCodesAreAvailable,
  listClaimedCodes,
  renameBoxes,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {saveBarcodes} from './boxes/saveBarcodes.ts';
import {listCodeOwners} from './scans/scanQueries.ts';
import {updateShipment} from './shipmentQueries.ts';

/** Stores and returns `shipment` with `typedCode`, after its client's prefix. Throws `code_in_use` for a used code. */
export async function changeTrackingCode(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  typedCode: string,
): Promise<ShipmentWithBoxes> {
  const {codePrefix} = await getClient(scope, shipment.clientId);
  const {trackingCode, originalCode} = applyCodePrefix(
    {trackingCode: typedCode},
    codePrefix,
  );
  const boxes = renameBoxes(shipment, trackingCode);
  const changedShipment = {...shipment, trackingCode, originalCode, boxes};
  const claim = {...changedShipment, barcodes: boxes.map(box => box.barcode)};
  const owners = await listCodeOwners(scope, listClaimedCodes(claim));
  assertCodesAreAvailable(
    claim,
    owners.filter(owner => owner.id !== shipment.id),
  );

  await updateShipment(scope, changedShipment);
  await saveBarcodes(scope, changedShipment, boxes);
  return changedShipment;
}
