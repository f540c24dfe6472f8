import {
  DomainError,
  eraseImportSamples,
  listKnownCodes,
  listRecipientTexts,
  type EditedShipment,
} from '@tramo/domain';
import {updateChargesAsErased} from '../billing/charges/chargeErasureQueries.ts';
import {updateWorkAsErased} from '../billing/work/workErasureQueries.ts';
import {
  findOpenImportWithCode,
  listImportIdsWithText,
  listImportSamples,
  updateImportSamples,
} from '../imports/importErasureQueries.ts';
import {eraseEvidence} from '../operations/erasure/eraseEvidence.ts';
import {deleteUnmatchedScans} from '../operations/erasure/evidenceErasureQueries.ts';
import type {
  CommandContext,
  CompanyScope,
  RequestContext,
  TimedScope,
} from '../platform/context.ts';
import {updateResultsAsErased} from '../platform/db/idempotencyKeyQueries.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {
  eraseShipmentData,
  getEditedShipments,
} from '../shipments/eraseShipmentData.ts';
import {appendShipmentEvents} from '../shipments/eventQueries.ts';
import {findUnfinishedShipment, listOrderPartIds} from './retentionQueries.ts';

/** Erases the recipient from every record of `shipments`. A new table with such data needs a step here. */
export async function eraseShipmentRecords(
  scope: TimedScope,
  shipments: EditedShipment[],
): Promise<void> {
  const shipmentIds = shipments.map(shipment => shipment.id);
  await eraseShipmentData(scope, shipments);
  await eraseEvidence(scope, shipmentIds);
  await updateWorkAsErased(scope, shipmentIds);
  await updateChargesAsErased(scope, shipmentIds);
  await deleteUnmatchedScans(scope, shipments.flatMap(listRecipientTexts));
}

function listImportedTexts(shipments: EditedShipment[]): string[] {
  return [
    ...shipments.flatMap(listKnownCodes),
    ...shipments.flatMap(listRecipientTexts),
  ];
}

async function assertShipmentsAreErasable(
  scope: CompanyScope,
  shipments: EditedShipment[],
): Promise<void> {
  const unfinishedShipment = await findUnfinishedShipment(
    scope,
    shipments.map(shipment => shipment.id),
  );
  if (unfinishedShipment) {
    throw new DomainError(
      'shipment_not_finished',
      `Shipment ${unfinishedShipment.id} is open, has a pending stop or awaits review`,
      {trackingCode: unfinishedShipment.trackingCode},
    );
  }
  // One row cannot be removed from an uploaded file, and discarding the import would lose a user's corrections.
  const openImport = await findOpenImportWithCode(
    scope,
    shipments.flatMap(listKnownCodes),
  );
  if (openImport) {
    throw new DomainError(
      'recipient_in_open_import',
      `Import ${openImport.id} lists one of shipmentIds; save or discard it first`,
      {name: openImport.fileName},
    );
  }
}

async function eraseChosenShipments(
  context: CommandContext,
  shipmentIds: string[],
  mentioningImportIds: string[],
): Promise<{erasedCount: number}> {
  const shipments = await getEditedShipments(context, shipmentIds);
  await assertShipmentsAreErasable(context, shipments);
  await eraseShipmentRecords(context, shipments);

  const texts = new Set(listImportedTexts(shipments));
  const imports = await listImportSamples(context, [
    ...mentioningImportIds,
    ...shipments.flatMap(shipment => shipment.importId ?? []),
  ]);
  await updateImportSamples(
    context,
    imports.map(samples => eraseImportSamples(samples, texts)),
    false,
  );
  await updateResultsAsErased(context, [
    ...shipmentIds,
    ...imports.map(samples => samples.id),
  ]);

  const erasedIds = shipments
    .filter(shipment => !shipment.recipientErasedAt)
    .map(shipment => shipment.id);
  await appendShipmentEvents(context, erasedIds, {type: 'recipient_erased'});
  // Every phone receives this message, so a driver's stored route is replaced too.
  context.publishChange({type: 'settings_changed'});
  return {erasedCount: erasedIds.length};
}

/** Unlike retention, it cannot wait for the copies in imports and stored responses to expire, so it searches them. */
export async function eraseRecipients(
  context: RequestContext,
  requestedIds: string[],
): Promise<{erasedCount: number}> {
  const shipmentIds = await listOrderPartIds(context, requestedIds);
  const importIds = await listImportIdsWithText(
    context,
    listImportedTexts(await getEditedShipments(context, shipmentIds)),
  );
  return runCommand(context, commandContext =>
    eraseChosenShipments(commandContext, shipmentIds, importIds),
  );
}
