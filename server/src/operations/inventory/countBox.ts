import {
  getCountOutcome,
  requireScannedBox,
  resolveScan,
  type CodeScan,
  type CountScanResult,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {listCertainCandidates} from '../../shipments/scans/listCertainCandidates.ts';
import {upsertCountScan} from './countQueries.ts';

/** An unknown code is counted too, as an unexpected box. */
export async function countBox(
  context: CommandContext,
  scan: CodeScan,
): Promise<CountScanResult> {
  const match = resolveScan(
    scan.code,
    await listCertainCandidates(context, scan),
  );
  const box = match && requireScannedBox(match);
  const {isRepeat} = await upsertCountScan(
    context,
    box?.barcode ?? scan.code,
    box,
  );
  return {
    outcome: getCountOutcome(box, isRepeat),
    box,
    shipment: match?.shipment ?? null,
  };
}
