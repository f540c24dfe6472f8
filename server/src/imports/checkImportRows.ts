import {flagDuplicateRows, type ImportRow} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {findUsedCodes} from '../shipments/shipmentQueries.ts';

/** Adds the errors that depend on other rows and on the company's shipments. */
export async function checkImportRows(
  scope: CompanyScope,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const codes = rows.flatMap(row => (row.shipment ? row.codes : []));
  return flagDuplicateRows(rows, await findUsedCodes(scope, codes));
}
