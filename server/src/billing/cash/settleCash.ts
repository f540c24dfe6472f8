import {
  addNetDue,
  assertDeductionIsCovered,
  getRemainingAmount,
  negateAmount,
  sumAmounts,
  type CurrencyAmount,
  type Settlement,
  type SettlementPreview,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import type {DraftTerms} from '../settlements/settlementQueries.ts';
import {appendCashEntry} from './cashCommands.ts';
import {listCashBalances} from './cashQueries.ts';
import {
  listDraftCollectionTotals,
  updateCollectionSettlement,
} from './collectionQueries.ts';

async function getShortage(
  scope: CompanyScope,
  driverId: string,
  currency: string,
): Promise<string> {
  const balances = await listCashBalances(scope, driverId);
  return (
    balances.find(balance => balance.currency === currency)?.shortage ?? '0'
  );
}

function sumDeductions({adjustments}: DraftTerms): string {
  return negateAmount(
    sumAmounts(adjustments.filter(({isCashDeduction}) => isCashDeduction)),
  );
}

/** Returns a client's collections, or the shortage that a driver's draft has not deducted yet. */
export async function computeDraftCash(
  scope: CompanyScope,
  draft: DraftTerms,
  fees: CurrencyAmount,
): Promise<Pick<SettlementPreview, 'collectionTotals' | 'cashShortage'>> {
  if (draft.partyType === 'driver') {
    const shortage = await getShortage(scope, draft.partyId, fees.currency);
    return {
      collectionTotals: [],
      cashShortage: getRemainingAmount(shortage, sumDeductions(draft)),
    };
  }
  const totals = await listDraftCollectionTotals(scope, draft);
  return {
    collectionTotals: totals.map(total => addNetDue(total, fees)),
    cashShortage: null,
  };
}

export async function assertDeductionsAreCovered(
  scope: CompanyScope,
  draft: DraftTerms,
  currency: string,
): Promise<void> {
  assertDeductionIsCovered(
    sumDeductions(draft),
    await getShortage(scope, draft.partyId, currency),
  );
}

/** Writes what closing `draft` means for the cash ledger. */
export async function settleCash(
  context: CommandContext,
  draft: Settlement & DraftTerms,
): Promise<void> {
  // The driver may have handed the shortage in since its deduction was added.
  await assertDeductionsAreCovered(context, draft, draft.currency);
  for (const {amount, currency} of draft.adjustments.filter(
    ({isCashDeduction}) => isCashDeduction,
  )) {
    await appendCashEntry(context, {
      type: 'deduction',
      driverId: draft.partyId,
      settlementId: draft.id,
      amount,
      currency,
      date: context.company.today,
    });
  }
  await updateCollectionSettlement(context, draft);
}
