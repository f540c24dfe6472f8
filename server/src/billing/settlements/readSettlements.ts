import {
  assertDateOrder,
  createNotFoundError,
  getElement,
  getScopedClientId,
  getScopedDriverId,
  type NewSettlement,
  type Page,
  type Settlement,
  type SettlementQuery,
  type SettlementSelector,
  type SettlementView,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listUnsettledWork} from '../pricing/listUnsettledWork.ts';
import {getParty} from '../rates/partyQueries.ts';
import {computeDrafts} from './computeDrafts.ts';
import {listCurrentDrafts} from './draftQueries.ts';
import {
  getSettlementRow,
  listSettlementRows,
  type SettlementRow,
} from './settlementQueries.ts';

// A draft is computed from several statements, so call these functions in `readSnapshot` or in a command.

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
    earlierWorkPeriod: null,
    warnings: [],
    unratedStopCount: 0,
    overlappedSettlement: null,
    startsTooLate: false,
    cashShortage: null,
    ...row,
    ...previews[drafts.findIndex(({id}) => id === row.id)],
  }));
}

function getScopedPartyId({accessScope}: RequestContext): string | null {
  return getScopedClientId(accessScope) ?? getScopedDriverId(accessScope);
}

/** To a driver or a client, every settlement but their own closed ones is absent. */
export async function getVisibleSettlementRow(
  context: RequestContext,
  settlementId: string,
): Promise<SettlementRow> {
  const partyId = getScopedPartyId(context);
  const row = await getSettlementRow(context, settlementId);
  const isVisible =
    partyId === null || (row.partyId === partyId && row.state === 'closed');
  if (!isVisible) {
    throw createNotFoundError('settlement', settlementId);
  }
  return row;
}

export async function getSettlement(
  context: RequestContext,
  settlementId: string,
): Promise<Settlement> {
  const row = await getVisibleSettlementRow(context, settlementId);
  return getElement(await buildSettlements(context, [row]), 0);
}

/** Returns the draft that `terms` would create, without its amounts. */
export async function getUnstoredDraft(
  context: RequestContext,
  terms: NewSettlement,
): Promise<SettlementSelector & NewSettlement> {
  await getParty(context, terms);
  assertDateOrder(terms.periodFrom, terms.periodTo);
  return {...terms, id: null, state: 'draft', number: null};
}

/** Computes the period of `terms`, with the adjustments of the party's stored draft. */
export async function previewSettlement(
  context: RequestContext,
  terms: NewSettlement,
): Promise<SettlementView> {
  const draft = await getUnstoredDraft(context, terms);
  const storedDrafts = await listCurrentDrafts(context);
  const {id = null, adjustments = []} =
    storedDrafts.find(({partyId}) => partyId === draft.partyId) ?? {};
  const work = await listUnsettledWork(context, [draft]);
  const previews = await computeDrafts(
    context,
    [{...draft, adjustments}],
    work,
  );
  return {
    ...getElement(previews, 0),
    id,
    state: 'draft',
    number: null,
    closedOn: null,
    paidOn: null,
  };
}

export async function listSettlements(
  context: RequestContext,
  query: SettlementQuery,
): Promise<Page<Settlement>> {
  const partyId = getScopedPartyId(context);
  const {items, nextCursor} = await listSettlementRows(
    context,
    partyId ? {...query, partyId, state: 'closed'} : query,
  );
  return {items: await buildSettlements(context, items), nextCursor};
}
