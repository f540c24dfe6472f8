import type {Box, Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getShipmentAliases} from '../scans/scanAliases.ts';
import {insertScanAliases} from '../scans/scanQueries.ts';
import {refreshSearchText} from '../search/searchText.ts';
import {updateBarcodes} from './boxQueries.ts';

/** Stores the barcodes of `boxes`, and lets scans and searches find them and the shipment's tracking code. */
export async function saveBarcodes(
  scope: CompanyScope,
  shipment: Shipment,
  boxes: Box[],
): Promise<void> {
  const codes = [shipment.trackingCode, ...boxes.map(box => box.barcode)];
  await updateBarcodes(scope, boxes);
  await insertScanAliases(scope, getShipmentAliases(shipment, codes));
  await refreshSearchText(scope, shipment.id);
}
