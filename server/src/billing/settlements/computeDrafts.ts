import {
  computeSettlement,
  getEarlierWorkPeriod,
  getElement,
  groupBy,
  isPeriodStartTooLate,
  isWorkInDraft,
  listSettlementWarnings,
  type SettlementPreview,
  type UnsettledWork,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listPartyRates} from '../rates/rateQueries.ts';
import {listSettledWork} from '../work/workQueries.ts';
import {listDraftStatuses} from './draftQueries.ts';
import {getRatesByNumber, type DraftTerms} from './settlementQueries.ts';

/** Computes each of `drafts`, in order. `unsettledWork` holds all the unsettled work of their parties. */
export async function computeDrafts(
  context: RequestContext,
  drafts: DraftTerms[],
  unsettledWork: (UnsettledWork & {partyId: string})[],
): Promise<SettlementPreview[]> {
  if (drafts.length === 0) {
    return [];
  }
  const {company} = context;
  const statuses = await listDraftStatuses(context, drafts);
  const rates = await listPartyRates(context, drafts);
  const lateWork = unsettledWork.filter(work => work.isLate);
  const settledWork = await listSettledWork(context, lateWork);
  const ratesByNumber = await getRatesByNumber(
    context,
    settledWork.map(work => work.settlementNumber),
  );
  const workByPartyId = groupBy(unsettledWork, work => work.partyId);

  return drafts.map((draft, index) => {
    const {partyType, partyId, periodFrom, periodTo} = draft;
    const status = getElement(statuses, index);
    const partyWork = workByPartyId.get(partyId) ?? [];
    const ledger = {
      rates: rates.filter(rate => rate.partyId === partyId),
      work: partyWork.filter(work => isWorkInDraft(work, draft)),
      settledWork: settledWork.filter(work => work.partyId === partyId),
      ratesByNumber,
    };
    const earlierWorkPeriod = getEarlierWorkPeriod(partyWork, draft);
    return {
      partyType,
      partyId,
      periodFrom,
      periodTo,
      partyName: status.partyName,
      companyName: company.name,
      currency: status.currency ?? company.currency,
      ...computeSettlement(ledger, {...draft, locale: company.locale}),
      earlierWorkPeriod,
      warnings: listSettlementWarnings(
        {...status, hasEarlierWork: earlierWorkPeriod !== null},
        ledger,
        periodTo,
        company.today,
      ),
      overlappedSettlement: status.overlappedSettlement,
      startsTooLate: isPeriodStartTooLate(draft, status, company.today),
    };
  });
}
