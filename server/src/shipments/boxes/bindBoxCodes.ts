import type {CompanyScope} from '../../platform/context.ts';
import {getCodeAliases} from '../scans/scanAliases.ts';
import {insertScanAliases} from '../scans/scanQueries.ts';
import {refreshSearchText} from '../search/searchText.ts';
import {updateBoundCodes} from './boxQueries.ts';

/** Records the codes that a driver scanned on picked-up boxes, so that Receiving recognizes them. */
export async function bindBoxCodes(
  scope: CompanyScope,
  shipmentId: string,
  bindings: {boxId: string; code: string}[],
): Promise<void> {
  await updateBoundCodes(scope, bindings);
  await insertScanAliases(
    scope,
    bindings.flatMap(({code}) => getCodeAliases(shipmentId, code)),
  );
  await refreshSearchText(scope, shipmentId);
}
