import {
  getElement,
  getScopedDriverId,
  requireRecord,
  type Page,
  type Settlement,
  type SettlementQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listUnsettledWork} from '../work/workQueries.ts';
import {computeDrafts} from './computeDrafts.ts';
import {
  getSettlementRow,
  listSettlementRows,
  type SettlementRow,
} from './settlementQueries.ts';

/** Returns a closed settlement as it was stored, and a draft as it stands now. */
async function buildSettlements(
  context: RequestContext,
  rows: SettlementRow[],
): Promise<Settlement[]> {
  const drafts = rows.filter(row => row.state === 'draft');
  const work = await listUnsettledWork(context, drafts);
  const previews = await computeDrafts(context, drafts, work);
  // The API has adjustments only as lines.
  return rows.map(({adjustments, ...row}) => ({
    warnings: [],
    unratedStopCount: 0,
    overlappedSettlement: null,
    ...row,
    ...previews[drafts.findIndex(({id}) => id === row.id)],
  }));
}

/** To a driver, every settlement but their own closed ones is absent. */
export async function getSettlement(
  context: RequestContext,
  settlementId: string,
): Promise<Settlement> {
  const driverId = getScopedDriverId(context.accessScope);
  const row = await getSettlementRow(context, settlementId);
  const isVisible =
    driverId === null || (row.partyId === driverId && row.state === 'closed');
  requireRecord(isVisible ? row : undefined, 'settlement', settlementId);
  return getElement(await buildSettlements(context, [row]), 0);
}

export async function listSettlements(
  context: RequestContext,
  query: SettlementQuery,
): Promise<Page<Settlement>> {
  const driverId = getScopedDriverId(context.accessScope);
  const {items, nextCursor} = await listSettlementRows(
    context,
    driverId ? {...query, partyId: driverId, state: 'closed'} : query,
  );
  return {items: await buildSettlements(context, items), nextCursor};
}
