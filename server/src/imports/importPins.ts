import {
  comparePinKeys,
  createPinKey,
  isPinDoubtful,
  listPinGroups,
  MAX_QUEUED_SHIPMENT_COUNT,
  requireRecord,
  type DoubtfulPins,
  type LatLng,
  type ParsedRow,
  type PinKey,
} from '@tramo/domain';
import {saveLocationCorrection} from '../geocoding/companyPins.ts';
import {applyLocationCorrection} from '../operations/shipments/correctLocation.ts';
import type {CommandContext, RequestContext} from '../platform/context.ts';
import {getOpenBatch} from './importQueries.ts';
import {
  listStoredRows,
  serializeImportRows,
  upsertImportRows,
} from './importRowQueries.ts';
import {validateImportRows} from './validateImport.ts';

export async function listDoubtfulRowPins(
  context: RequestContext,
  batchId: string,
): Promise<DoubtfulPins> {
  const rows = await validateImportRows(
    context,
    await getOpenBatch(context, batchId),
  );
  const shipments = rows.flatMap(({row, shipment}) =>
    shipment && isPinDoubtful(shipment) ? {...shipment, row} : [],
  );
  return {
    items: listPinGroups(
      shipments.slice(0, MAX_QUEUED_SHIPMENT_COUNT),
      context.company.country,
    ),
    shipmentCount: shipments.length,
  };
}

function isRowAtPin(
  {shipment}: ParsedRow,
  pinKey: PinKey,
  country: string,
): boolean {
  return (
    shipment !== null &&
    comparePinKeys(pinKey, createPinKey(shipment, country)) === 'same'
  );
}

/** Corrects the pin of a row that is no shipment yet, with that of the batch's other rows and the open shipments in its building. */
export async function correctRowLocation(
  context: CommandContext,
  batchId: string,
  rowNumber: number,
  point: LatLng,
): Promise<void> {
  await getOpenBatch(context, batchId);
  const rows = await listStoredRows(context, batchId);
  const shipment = requireRecord(
    rows[rowNumber - 1]?.content.shipment ?? undefined,
    'valid import row',
    String(rowNumber),
  );
  const pinKey = await saveLocationCorrection(
    context,
    shipment,
    point,
    batchId,
  );
  const rowsAtPin = rows.filter(
    ({content}) =>
      content.row === rowNumber ||
      isRowAtPin(content, pinKey, context.company.country),
  );
  const correctedRows = rowsAtPin.map(({content}): ParsedRow => ({
    ...content,
    shipment: content.shipment && {
      ...content.shipment,
      ...point,
      precision: 'manual',
      pinProofId: null,
    },
  }));
  await upsertImportRows(
    context,
    batchId,
    serializeImportRows(correctedRows, rowsAtPin),
  );
  await applyLocationCorrection(context, pinKey, point);
}
