import {
  assertImportHasNoErrors,
  assertImportIsInReview,
  parseImportRows,
  type ImportBatch,
} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {runCommand} from '../db/runCommand.ts';
import {insertShipments} from '../shipments/insertShipments.ts';
import {locateShipments} from '../shipments/locateShipments.ts';
import {checkImportRows} from './checkImportRows.ts';
import {
  finishImportBatch,
  getImportBatch,
  getImportCells,
} from './importQueries.ts';

export async function saveImport(
  context: RequestContext,
  batchId: string,
  skipInvalid: boolean,
): Promise<ImportBatch> {
  const {clientId} = await getImportBatch(context, batchId);
  const rows = parseImportRows(
    clientId,
    await getImportCells(context, batchId),
  );
  const shipments = await locateShipments(
    context,
    rows.flatMap(({row, shipment}) => (shipment ? [{...shipment, row}] : [])),
  );

  return runCommand(context, async commandContext => {
    assertImportIsInReview(await getImportBatch(commandContext, batchId));
    // Duplicates are checked again under the lock, since another file may have been saved meanwhile.
    const errors = (await checkImportRows(commandContext, rows)).flatMap(
      row => row.errors,
    );
    if (!skipInvalid) {
      assertImportHasNoErrors(errors);
    }

    const invalidRows = new Set(errors.map(error => error.row));
    const shipmentIds = await insertShipments(
      commandContext,
      shipments.filter(({row}) => !invalidRows.has(row)),
    );
    await finishImportBatch(commandContext, {
      id: batchId,
      state: 'saved',
      savedCount: shipmentIds.length,
    });
    return getImportBatch(commandContext, batchId);
  });
}
