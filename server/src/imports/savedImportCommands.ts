import {
  assertClientIsActive,
  assertImportIsSaved,
  groupBy,
  type ImportBatch,
  type ImportedCounts,
} from '@tramo/domain';
import {listSettledShipmentIds} from '../billing/work/workQueries.ts';
import {prepareClientChange} from '../operations/shipments/editShipment.ts';
import type {CommandContext, CompanyScope} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {appendShipmentEvents} from '../shipments/eventQueries.ts';
import {
  listImportedShipments,
  updateShipmentClients,
  type ImportedShipment,
} from '../shipments/importedShipmentQueries.ts';
import {removeShipments} from '../shipments/removeShipments.ts';
import {
  getStoredBatch,
  updateImportClient,
  updateUndoneCount,
} from './importQueries.ts';
import {getImportBatch} from './validateImport.ts';

function getIds(shipments: ImportedShipment[]): string[] {
  return shipments.map(shipment => shipment.id);
}

async function omitSettledShipments(
  scope: CompanyScope,
  shipments: ImportedShipment[],
): Promise<ImportedShipment[]> {
  const settledIds = new Set(
    await listSettledShipmentIds(scope, getIds(shipments)),
  );
  return shipments.filter(shipment => !settledIds.has(shipment.id));
}

export async function countImportedShipments(
  scope: CompanyScope,
  batchId: string,
): Promise<ImportedCounts> {
  await getStoredBatch(scope, batchId);
  const shipments = await listImportedShipments(scope, batchId);
  return {
    shipmentCount: shipments.length,
    undoableCount: shipments.filter(shipment => shipment.isUndoable).length,
    movableCount: (await omitSettledShipments(scope, shipments)).length,
  };
}

/** Deletes the import's shipments that were never scanned or routed, which frees their codes. */
export async function undoImport(
  context: CommandContext,
  batchId: string,
): Promise<ImportBatch> {
  const batch = await getStoredBatch(context, batchId);
  assertImportIsSaved(batch);
  const shipments = await listImportedShipments(context, batchId);
  const undoneIds = getIds(shipments.filter(shipment => shipment.isUndoable));

  await removeShipments(context, undoneIds);
  await updateUndoneCount(
    context,
    batchId,
    batch.undoneCount + undoneIds.length,
  );
  return getImportBatch(context, batchId);
}

/** Gives the import's shipments with no settled work to `clientId`. Their codes stay, since labels may be printed. */
export async function moveImport(
  context: CommandContext,
  batchId: string,
  clientId: string,
): Promise<ImportBatch & {movedCount: number}> {
  const batch = await getStoredBatch(context, batchId);
  const client = await getClient(context, clientId);
  assertImportIsSaved(batch);
  assertClientIsActive(client);
  const movableShipments = await omitSettledShipments(
    context,
    await listImportedShipments(context, batchId),
  );
  const shipments = movableShipments.filter(
    shipment => shipment.clientId !== clientId,
  );

  await prepareClientChange(context, getIds(shipments), clientId);
  await updateShipmentClients(context, getIds(shipments), clientId);
  for (const [oldValue, group] of groupBy(
    shipments,
    ({clientName}) => clientName,
  )) {
    await appendShipmentEvents(context, getIds(group), {
      type: 'edited',
      details: {
        fields: 'clientId',
        changes: [{field: 'clientId', oldValue, newValue: client.name}],
      },
    });
  }
  if (movableShipments.length > 0) {
    await updateImportClient(context, batchId, clientId);
  }
  // The stops now follow the new client's default instruction, as after a change of that setting.
  context.publishChange({type: 'settings_changed'});
  return {
    ...(await getImportBatch(context, batchId)),
    movedCount: shipments.length,
  };
}
