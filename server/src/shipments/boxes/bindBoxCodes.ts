import type {CompanyScope} from '../../platform/context.ts';
import {extractColumns, queryRows} from '../../platform/db/query.ts';
import {getCodeAliases, insertScanAliases} from '../scans/scanAliases.ts';
import {updateSearchText} from '../search/shipmentSearch.ts';

/** Records the codes that a driver scanned on picked-up boxes, so that Receiving recognizes them. */
export async function bindBoxCodes(
  scope: CompanyScope,
  bindings: {boxId: string; code: string}[],
): Promise<void> {
  const boxes = await queryRows<{shipmentId: string; boundCode: string}>(
    scope.db,
    `UPDATE boxes SET bound_code = input.code
     FROM unnest($2::uuid[], $3::text[]) AS input (id, code)
     WHERE boxes.company_id = $1 AND boxes.id = input.id
     RETURNING shipment_id, bound_code`,
    [scope.companyId, ...extractColumns(bindings, ['boxId', 'code'])],
  );
  await insertScanAliases(
    scope,
    boxes.flatMap(box => getCodeAliases(box.shipmentId, box.boundCode)),
  );
  await updateSearchText(
    scope,
    boxes.map(box => box.shipmentId),
  );
}
