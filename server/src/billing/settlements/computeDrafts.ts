import {
  computeSettlement,
  getEarlierWorkPeriod,
  getElement,
  groupBy,
  isPeriodStartTooLate,
  isWorkInDraft,
  listReversedNumbers,
  listSettlementWarnings,
  NO_TERMS,
  type Ledger,
  type PriceList,
  type SettlementPreview,
  type UnsettledWork,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {computeDraftCash} from '../cash/settleCash.ts';
import {getDraftTotals} from '../pricing/workTotalQueries.ts';
import {listPartyRates} from '../rates/rateQueries.ts';
import {getTermsByPartyId} from '../rates/termsQueries.ts';
import {listDraftStatuses} from './draftQueries.ts';
import {getPriceListsByNumber, type DraftTerms} from './settlementQueries.ts';

async function readLedger(
  scope: CompanyScope,
  draft: DraftTerms,
  priceList: PriceList,
): Promise<Ledger> {
  const totals = await getDraftTotals(scope, draft);
  const priceListsByNumber = await getPriceListsByNumber(
    scope,
    listReversedNumbers(totals),
  );
  return {...totals, priceList, priceListsByNumber};
}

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
  const localeTag = getLocaleTag(company.locale, company.country);
  const statuses = await listDraftStatuses(context, drafts);
  const ratesByPartyId = groupBy(
    await listPartyRates(context, drafts),
    rate => rate.partyId,
  );
  const termsByPartyId = await getTermsByPartyId(context, drafts);
  const workByPartyId = groupBy(unsettledWork, work => work.partyId);

  const previews: SettlementPreview[] = [];
  for (const [index, draft] of drafts.entries()) {
    const {partyType, partyId, periodFrom, periodTo, adjustments} = draft;
    const status = getElement(statuses, index);
    const partyWork = workByPartyId.get(partyId) ?? [];
    const rates = ratesByPartyId.get(partyId) ?? [];
    const terms = termsByPartyId.get(partyId) ?? NO_TERMS;
    const ledger = await readLedger(context, draft, {rates, terms});
    const earlierWorkPeriod = getEarlierWorkPeriod(partyWork, draft);
    const currency = status.currency ?? company.currency;
    const amounts = computeSettlement(ledger, {
      ...company,
      localeTag,
      adjustments,
    });
    previews.push({
      partyType,
      partyId,
      periodFrom,
      periodTo,
      partyName: status.partyName,
      companyName: company.name,
      partyBillingDetails: status.partyBillingDetails,
      companyBillingDetails: status.companyBillingDetails,
      currency,
      ...amounts,
      ...(await computeDraftCash(context, draft, {
        amount: amounts.total,
        currency,
      })),
      earlierWorkPeriod,
      warnings: listSettlementWarnings(
        {...status, hasEarlierWork: earlierWorkPeriod !== null},
        {rates, work: partyWork.filter(work => isWorkInDraft(work, draft))},
        periodTo,
        company.today,
      ),
      overlappedSettlement: status.overlappedSettlement,
      startsTooLate: isPeriodStartTooLate(draft, status, company.today),
    });
  }
  return previews;
}
