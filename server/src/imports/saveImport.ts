import {
  assertImportHasNoErrors,
  summarizeImportRows,
  type ImportBatch,
} from '@tramo/domain';
import {findLocationCorrections} from '../geocoding/locationCorrectionQueries.ts';
import type {CommandContext, RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {createShipments} from '../shipments/createShipments.ts';
import {
  analyzeShipmentTables,
  BULK_INSERT_ROW_COUNT,
} from '../shipments/shipmentQueries.ts';
import {getOpenBatch, updateImportState} from './importQueries.ts';
import {getImportBatch, validateImportRows} from './validateImport.ts';

/** Creates the shipments at the locations of the preview, except where a user has since corrected an address's pin. */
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
    assertImportHasNoErrors(summary.errors);
  }

  const shipments = rows.flatMap(row => row.shipment ?? []);
  const corrections = await findLocationCorrections(context, shipments);
  await createShipments(
    context,
    shipments.map((shipment, index) => {
      const point = corrections[index];
      return point ? {...shipment, ...point, precision: 'manual'} : shipment;
    }),
    batchId,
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
  if (batch.savedCount >= BULK_INSERT_ROW_COUNT) {
    analyzeShipmentTables(context.db).catch((error: unknown) =>
      context.dependencies.logger.warn({err: error}, 'ANALYZE failed'),
    );
  }
  return batch;
}
