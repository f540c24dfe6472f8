import {
  computeSettlement,
  getEarlierWorkPeriod,
  getElement,
  groupBy,
  isPeriodStartTooLate,
  isWorkInDraft,
  listReversedNumbers,
  listSettlementWarnings,
  type Ledger,
  type PriceList,
  type SettlementPreview,
  type UnsettledWork,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {computeDraftCash} from '../cash/settleCash.ts';
import {getPeriodTotals} from '../pricing/periodTotalQueries.ts';
import {loadPriceLists} from '../rates/loadPriceLists.ts';
import {listChargeTotals} from '../work/workQueries.ts';
import {listDraftStatuses} from './draftQueries.ts';
import {getPriceListsByNumber, type DraftTerms} from './settlementQueries.ts';

async function readLedger(
  scope: CompanyScope,
  draft: DraftTerms,
  work: UnsettledWork[],
  priceList: PriceList,
): Promise<Ledger> {
  const totals = {
    ...(await getPeriodTotals(scope, draft, work)),
    chargeTotals: await listChargeTotals(
      scope,
      draft.partyId,
      work.map(day => day.date),
    ),
  };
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
  unsettledWork: UnsettledWork[],
): Promise<SettlementPreview[]> {
  if (drafts.length === 0) {
    return [];
  }
  const {company} = context;
  const localeTag = getLocaleTag(company.locale, company.country);
  const statuses = await listDraftStatuses(context, drafts);
  const getPartyPriceList = await loadPriceLists(context, drafts);
  const workByPartyId = groupBy(unsettledWork, work => work.partyId);

  const previews: SettlementPreview[] = [];
  for (const [index, draft] of drafts.entries()) {
    const {partyType, partyId, periodFrom, periodTo, adjustments} = draft;
    const status = getElement(statuses, index);
    const partyWork = workByPartyId.get(partyId) ?? [];
    const draftWork = partyWork.filter(work => isWorkInDraft(work, draft));
    const ledger = await readLedger(
      context,
      draft,
      draftWork,
      getPartyPriceList(partyId),
    );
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
        {rates: ledger.priceList.rates, work: draftWork},
        periodTo,
        company.today,
      ),
      overlappedSettlement: status.overlappedSettlement,
      startsTooLate: isPeriodStartTooLate(draft, status, company.today),
    });
  }
  return previews;
}
