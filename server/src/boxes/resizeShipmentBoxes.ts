import {
  DomainError,
  getBoxBarcodes,
  normalizeCode,
  type Shipment,
} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {executeStatement} from '../db/query.ts';
import {findUsedCodes} from '../shipments/shipmentQueries.ts';
import {insertBoxes} from './boxQueries.ts';
import {getBarcodeAliases, insertScanAliases} from './scanAliases.ts';

type ResizedShipment = Pick<Shipment, 'id' | 'trackingCode' | 'boxCount'>;

async function appendBoxes(
  scope: CompanyScope,
  {id, trackingCode, boxCount: currentBoxCount}: ResizedShipment,
  boxCount: number,
): Promise<void> {
  const barcodes = getBoxBarcodes({trackingCode, boxCount}).slice(
    currentBoxCount,
  );
  const [code] = await findUsedCodes(scope, barcodes.map(normalizeCode));
  if (code !== undefined) {
    throw new DomainError(
      'code_in_use',
      `Cannot add a box to shipment ${id}: code=${code} is already in use`,
      {code},
    );
  }
  await insertBoxes(
    scope,
    barcodes.map((barcode, index) => ({
      shipmentId: id,
      number: currentBoxCount + index + 1,
      barcode,
    })),
  );
  await insertScanAliases(
    scope,
    barcodes.flatMap(barcode => getBarcodeAliases(id, barcode)),
  );
}

/**
 * Adds `expected` boxes or deletes the last ones. The other boxes keep their barcodes, which may be
 * printed already. The caller changes the shipment's state where the new boxes require it.
 */
export async function resizeShipmentBoxes(
  scope: CompanyScope,
  shipment: ResizedShipment,
  boxCount: number,
): Promise<void> {
  if (boxCount > shipment.boxCount) {
    await appendBoxes(scope, shipment, boxCount);
  }
  await executeStatement(
    scope.db,
    `WITH deleted_boxes AS (DELETE FROM boxes WHERE company_id = $1 AND shipment_id = $2 AND number > $3)
     UPDATE shipments SET box_count = $3 WHERE company_id = $1 AND id = $2`,
    [scope.companyId, shipment.id, boxCount],
  );
}
