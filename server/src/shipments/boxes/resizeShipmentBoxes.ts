import {normalizeCode, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getBarcodeAliases} from '../scans/scanAliases.ts';
import {insertScanAliases} from '../scans/scanQueries.ts';
import {refreshSearchText} from '../search/searchText.ts';
import {findUsedCodes, updateShipment} from '../shipmentQueries.ts';
import {deleteSurplusBoxes, insertBoxes} from './boxQueries.ts';

/** Takes `preferredBarcodes`, then continues the series `CODE-1`, `CODE-2`, ..., skipping the codes that are in use. */
async function findUnusedBarcodes(
  scope: CompanyScope,
  {trackingCode, boxCount}: Shipment,
  barcodeCount: number,
  preferredBarcodes: string[],
): Promise<string[]> {
  const barcodes = new Set<string>();
  for (
    let suffix = boxCount + 1;
    barcodes.size < barcodeCount;
    suffix += barcodeCount
  ) {
    const candidates = [
      ...preferredBarcodes,
      ...Array.from(
        {length: barcodeCount},
        (_, index) => `${trackingCode}-${suffix + index}`,
      ),
    ];
    const usedCodes = await findUsedCodes(scope, candidates.map(normalizeCode));
    candidates
      .filter(code => !usedCodes.has(normalizeCode(code)))
      .forEach(code => barcodes.add(code));
  }
  return [...barcodes].slice(0, barcodeCount);
}

async function appendBoxes(
  scope: CompanyScope,
  shipment: Shipment,
  addedBoxCount: number,
  preferredBarcodes: string[],
): Promise<void> {
  const {id, boxCount} = shipment;
  const barcodes = await findUnusedBarcodes(
    scope,
    shipment,
    addedBoxCount,
    preferredBarcodes,
  );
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
  preferredBarcodes: string[] = [],
): Promise<void> {
  if (boxCount > shipment.boxCount) {
    await appendBoxes(
      scope,
      shipment,
      boxCount - shipment.boxCount,
      preferredBarcodes,
    );
  } else if (boxCount < shipment.boxCount) {
    await deleteSurplusBoxes(scope, shipment, boxCount);
  }
  await updateShipment(scope, {...shipment, boxCount});
  await refreshSearchText(scope, shipment.id);
}
