import {
  assertCollectedAmount,
  assertDateOrder,
  assertSettlementCanClose,
  assertSettlementIsDraft,
  getClosingPeriod,
  type Settlement,
  type SettlementClosing,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {settleCash} from '../cash/settleCash.ts';
import {storePartyPrices} from '../pricing/storeDayPrices.ts';
import {deleteOpenDays} from '../pricing/workDayQueries.ts';
import {updateSubtotalSettlement} from '../pricing/workSubtotalQueries.ts';
import {loadPriceLists} from '../rates/loadPriceLists.ts';
import {updateWorkSettlement} from '../work/workQueries.ts';
import {listSettlementDates} from './listSettlementDates.ts';
import {getSettlement} from './readSettlements.ts';
import {
  getSettlementRow,
  updateClosedSettlement,
  updateDraft,
  updateSettlementCounter,
} from './settlementQueries.ts';

async function settleWork(
  context: CommandContext,
  draft: Settlement,
): Promise<void> {
  const dates = await listSettlementDates(context, draft);
  await updateWorkSettlement(context, draft, dates);
  await updateSubtotalSettlement(context, draft, dates);
  await deleteOpenDays(context, draft.partyId, dates);
}

export async function closeSettlement(
  context: CommandContext,
  settlementId: string,
  {
    expectedTotal,
    expectedCollectedAmount,
    ...confirmedPeriod
  }: SettlementClosing,
): Promise<Settlement> {
  const {today} = context.company;
  const row = {
    ...(await getSettlementRow(context, settlementId)),
    ...confirmedPeriod,
  };
  assertSettlementIsDraft(row);
  assertDateOrder(row.periodFrom, row.periodTo);

  await updateDraft(context, {...row, ...getClosingPeriod(row, today)});
  await storePartyPrices(context, row.partyId);
  const draft = await getSettlement(context, settlementId);
  assertSettlementCanClose(draft, expectedTotal);
  if (expectedCollectedAmount) {
    assertCollectedAmount(draft.collectionTotals, expectedCollectedAmount);
  }

  await settleCash(context, {...draft, adjustments: row.adjustments});
  await settleWork(context, draft);
  const getPartyPriceList = await loadPriceLists(context, [draft]);
  await updateClosedSettlement(
    context,
    {...draft, number: await updateSettlementCounter(context), closedOn: today},
    getPartyPriceList(draft.partyId),
  );
  context.publishChange({type: 'settlements_changed', partyId: row.partyId});
  return getSettlement(context, settlementId);
}
