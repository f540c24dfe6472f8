import {normalizeCode, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getBarcodeAliases, insertScanAliases} from '../scans/scanQueries.ts';
import {refreshSearchText} from '../search/searchText.ts';
import {findUsedCodes, updateShipment} from '../shipmentQueries.ts';
import {deleteSurplusBoxes, insertBoxes} from './boxQueries.ts';

/** Continues the series `CODE-1`, `CODE-2`, ..., skipping the codes that are in use. */
async function findUnusedBarcodes(
  scope: CompanyScope,
  {trackingCode, boxCount}: Shipment,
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
  shipment: Shipment,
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
  await insertScanAliases(scope, getBarcodeAliases(id, barcodes));
}

/**
 * Stores `shipment` with `boxCount` boxes. It adds `expected` boxes or deletes boxes; the others keep their
 * barcodes, which may be printed already. The caller changes the state where the new boxes require it.
 */
export async function resizeShipmentBoxes(
  scope: CompanyScope,
  shipment: Shipment,
  boxCount: number,
): Promise<void> {
  if (boxCount > shipment.boxCount) {
    await appendBoxes(scope, shipment, boxCount - shipment.boxCount);
  } else if (boxCount < shipment.boxCount) {
    await deleteSurplusBoxes(scope, shipment, boxCount);
  }
  await updateShipment(scope, {...shipment, boxCount});
  await refreshSearchText(scope, shipment.id);
}
