import {assertImportHasNoErrors} from '@tramo/domain';
import {findLocationCorrections} from '../geocoding/locationCorrections.ts';
import type {CommandContext} from '../platform/context.ts';
import {insertShipments} from '../shipments/insertShipments.ts';
import {finishImportBatch, getBatchInReview} from './importQueries.ts';
import {reviewImportRows} from './reviewImport.ts';

/** Creates the shipments at the locations of the preview, except where a user has since corrected an address's pin. */
export async function saveImport(
  context: CommandContext,
  batchId: string,
  skipInvalid: boolean,
): Promise<void> {
  const {rows, summary} = await reviewImportRows(
    context,
    await getBatchInReview(context, batchId),
  );
  if (!skipInvalid) {
    assertImportHasNoErrors(summary.errors);
  }

  const shipments = rows.flatMap(row => row.shipment ?? []);
  const corrections = await findLocationCorrections(context, shipments);
  await insertShipments(
    context,
    shipments.map((shipment, index) => {
      const point = corrections[index];
      return point ? {...shipment, ...point, precision: 'manual'} : shipment;
    }),
  );
  await finishImportBatch(context, batchId, 'saved', summary);
}
