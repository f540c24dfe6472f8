import {normalizeCode, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';
import {getBarcodeAliases, insertScanAliases} from '../scans/scanAliases.ts';
import {updateSearchText} from '../search/shipmentSearch.ts';
import {findUsedCodes} from '../shipmentQueries.ts';
import {insertBoxes} from './boxQueries.ts';

type ResizedShipment = Pick<Shipment, 'id' | 'trackingCode' | 'boxCount'>;

/** Continues the series `CODE-1`, `CODE-2`, ..., skipping the codes that are in use. */
async function findUnusedBarcodes(
  scope: CompanyScope,
  {trackingCode, boxCount}: ResizedShipment,
  barcodeCount: number,
): Promise<string[]> {
  const barcodes: string[] = [];
  for (
    let suffix = boxCount + 1;
    barcodes.length < barcodeCount;
    suffix += barcodeCount
  ) {
    const candidates = Array.from(
      {length: barcodeCount},
      (_, index) => `${trackingCode}-${suffix + index}`,
    );
    const usedCodes = await findUsedCodes(scope, candidates.map(normalizeCode));
    barcodes.push(
      ...candidates.filter(code => !usedCodes.has(normalizeCode(code))),
    );
  }
  return barcodes.slice(0, barcodeCount);
}

async function appendBoxes(
  scope: CompanyScope,
  shipment: ResizedShipment,
  addedBoxCount: number,
): Promise<void> {
  const {id, boxCount} = shipment;
  const barcodes = await findUnusedBarcodes(scope, shipment, addedBoxCount);
  await insertBoxes(
    scope,
    barcodes.map((barcode, index) => ({
      shipmentId: id,
      number: boxCount + index + 1,
      barcode,
    })),
  );
  await insertScanAliases(
    scope,
    barcodes.flatMap(barcode => getBarcodeAliases(id, barcode)),
  );
}

/** Numbers the received boxes first and the expected ones last. */
async function renumberBoxesByState(
  {db, companyId}: CompanyScope,
  {id, boxCount}: ResizedShipment,
): Promise<void> {
  // Uniqueness is checked per row, so the numbers pass through an unused range.
  await executeStatement(
    db,
    'UPDATE boxes SET number = number + $3 WHERE company_id = $1 AND shipment_id = $2',
    [companyId, id, boxCount],
  );
  await executeStatement(
    db,
    `UPDATE boxes SET number = sorted.number
     FROM (
       SELECT id, row_number() OVER (ORDER BY state <> 'in_warehouse', state = 'expected', number) AS number
       FROM boxes
       WHERE company_id = $1 AND shipment_id = $2
     ) sorted
     WHERE company_id = $1 AND boxes.id = sorted.id`,
    [companyId, id],
  );
}

/**
 * Adds `expected` boxes, or deletes boxes, the received ones last. The others keep their barcodes, which
 * may be printed already. The caller changes the shipment's state where the new boxes require it.
 */
export async function resizeShipmentBoxes(
  scope: CompanyScope,
  shipment: ResizedShipment,
  boxCount: number,
): Promise<void> {
  if (boxCount > shipment.boxCount) {
    await appendBoxes(scope, shipment, boxCount - shipment.boxCount);
  } else if (boxCount < shipment.boxCount) {
    await renumberBoxesByState(scope, shipment);
  }
  await executeStatement(
    scope.db,
    `WITH deleted_boxes AS (DELETE FROM boxes WHERE company_id = $1 AND shipment_id = $2 AND number > $3)
     UPDATE shipments SET box_count = $3 WHERE company_id = $1 AND id = $2`,
    [scope.companyId, shipment.id, boxCount],
  );
  await updateSearchText(scope, [shipment.id]);
}
