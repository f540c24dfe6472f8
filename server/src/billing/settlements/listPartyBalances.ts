import {
  assertDateOrder,
  getDefaultPeriod,
  getElement,
  getPartyProgress,
  groupBy,
  type PartyBalance,
  type Period,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listUnsettledCollectionDates} from '../cash/collectionQueries.ts';
import {listUnsettledWork} from '../pricing/listUnsettledWork.ts';
import {listParties} from '../rates/partyQueries.ts';
import {computeDrafts} from './computeDrafts.ts';
import {listCurrentDrafts} from './draftQueries.ts';

/** An inactive party is listed for as long as it has something to settle. */
export async function listPartyBalances(
  context: RequestContext,
  {periodFrom, periodTo = context.company.today}: Partial<Period>,
): Promise<PartyBalance[]> {
  assertDateOrder(periodFrom ?? null, periodTo);
  const parties = await listParties(context);
  const storedDrafts = await listCurrentDrafts(context);
  const unsettledWork = await listUnsettledWork(context, parties);
  const collectionDates = await listUnsettledCollectionDates(context);
  const workByPartyId = groupBy(
    [...unsettledWork, ...collectionDates],
    work => work.partyId,
  );

  const drafts = parties.flatMap(party => {
    const work = workByPartyId.get(party.partyId) ?? [];
    const {id = null, adjustments = []} =
      storedDrafts.find(draft => draft.partyId === party.partyId) ?? {};
    const period = periodFrom
      ? {periodFrom, periodTo}
      : getDefaultPeriod(
          getPartyProgress(party, work, adjustments.length > 0),
          periodTo,
        );
    const isListed = party.active || work.length > 0 || adjustments.length > 0;
    return isListed ? {...party, ...period, id, adjustments} : [];
  });
  const previews = await computeDrafts(context, drafts, unsettledWork);
  return previews.map((preview, index) => ({
    ...preview,
    draftId: getElement(drafts, index).id,
  }));
}
