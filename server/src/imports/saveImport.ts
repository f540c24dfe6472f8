import {
  assertImportHasNoErrors,
  getElement,
  listUnsavedRows,
  summarizeImportRows,
  type ImportBatch,
  type ImportRow,
  type ShipmentPreview,
} from '@tramo/domain';
import {updateCorrectionsAsUsed} from '../geocoding/locationCorrectionQueries.ts';
import type {CommandContext, RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {createShipments} from '../shipments/createShipments.ts';
import {refreshCompanyPins} from '../shipments/locateShipments.ts';
import {refreshStatistics} from '../shipments/refreshStatistics.ts';
import {editShipmentFromRow} from './editShipmentFromRow.ts';
import {getOpenBatch, updateImportState} from './importQueries.ts';
import {listStoredRows} from './importRowQueries.ts';
import {isUpload, updateUnsavedRows} from './uploadQueries.ts';
import {getImportBatch, validateImportRows} from './validateImport.ts';

interface ValidRow extends ImportRow {
  shipment: ShipmentPreview;
}

/** Keeps the locations of the preview, except where a pin has since been corrected, learned or taken back. */
async function refreshRowPins(
  context: CommandContext,
  rows: ValidRow[],
): Promise<ValidRow[]> {
  const shipments = await refreshCompanyPins(
    context,
    rows.map(row => row.shipment),
  );
  return rows.map((row, index) => ({
    ...row,
    shipment: getElement(shipments, index),
  }));
}

/** Keeps, for the client who uploaded the file, which of its rows are not saved. */
async function recordUnsavedRows(
  context: CommandContext,
  batchId: string,
  rows: ImportRow[],
): Promise<void> {
  if (await isUpload(context, batchId)) {
    const storedRows = await listStoredRows(context, batchId);
    await updateUnsavedRows(
      context,
      batchId,
      listUnsavedRows(
        rows,
        storedRows.map(row => row.content),
      ),
    );
  }
}

/** Creates a shipment for each valid row, or updates the one that the user chose. */
export async function saveImportRows(
  context: CommandContext,
  batchId: string,
  skipInvalid: boolean,
): Promise<ImportBatch> {
  const rows = await validateImportRows(
    context,
    await getOpenBatch(context, batchId),
  );
  const summary = summarizeImportRows(rows);
  if (!skipInvalid) {
    assertImportHasNoErrors(summary);
  }

  const validRows = await refreshRowPins(
    context,
    rows.filter((row): row is ValidRow => row.shipment !== null),
  );
  const newShipments = validRows
    .map(row => row.shipment)
    .filter(shipment => !shipment.updatedShipmentId);
  await createShipments(context, newShipments, batchId);
  for (const row of validRows) {
    if (row.shipment.updatedShipmentId) {
      await editShipmentFromRow(context, row.shipment.updatedShipmentId, row);
    }
  }
  await recordUnsavedRows(context, batchId, rows);
  await updateCorrectionsAsUsed(
    context,
    validRows
      .map(row => row.shipment)
      .filter(shipment => shipment.precision === 'manual'),
  );
  await updateImportState(context, batchId, 'saved', summary);
  return getImportBatch(context, batchId);
}

export async function saveImport(
  context: RequestContext,
  batchId: string,
  skipInvalid: boolean,
): Promise<ImportBatch> {
  const batch = await runCommand(context, commandContext =>
    saveImportRows(commandContext, batchId, skipInvalid),
  );
  // Receiving starts at once, while autovacuum can take a minute.
  refreshStatistics(context, batch.savedCount).catch((error: unknown) =>
    context.dependencies.logger.warn({err: error}, 'ANALYZE failed'),
  );
  return batch;
}
