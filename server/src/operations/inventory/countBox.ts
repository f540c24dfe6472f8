import {
  getCountOutcome,
  matchScan,
  requireScannedBox,
  type CountScanResult,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {listCertainCandidates} from '../../shipments/scans/listCertainCandidates.ts';
import {upsertCountScan} from './countQueries.ts';

/** An unknown code is counted too, as an unexpected box. */
export async function countBox(
  context: CommandContext,
  code: string,
): Promise<CountScanResult> {
  const match = matchScan(code, await listCertainCandidates(context, code));
  const box = match && requireScannedBox(match);
  const {isRepeat} = await upsertCountScan(context, box?.barcode ?? code, box);
  return {
    outcome: getCountOutcome(box, isRepeat),
    box,
    shipment: match?.shipment ?? null,
  };
}
