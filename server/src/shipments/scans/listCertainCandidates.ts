import {
  isWeakLinkMatch,
  type CodeScan,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listScanCandidates} from './scanQueries.ts';

/** For a scan that asks no question: a link that merely contains a short code matches nothing. */
export async function listCertainCandidates(
  scope: CompanyScope,
  scan: CodeScan,
): Promise<ShipmentWithBoxes[]> {
  const shipments = await listScanCandidates(scope, scan);
  return shipments.filter(shipment => !isWeakLinkMatch(scan.code, shipment));
}
