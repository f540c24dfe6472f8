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
import {updateWorkSettlement} from '../pricing/workAmountQueries.ts';
import {listPartyRates} from '../rates/rateQueries.ts';
import {getPartyTerms} from '../rates/termsQueries.ts';
import {getSettlement} from './readSettlements.ts';
import {
  getSettlementRow,
  updateClosedSettlement,
  updateDraft,
  updateSettlementCounter,
} from './settlementQueries.ts';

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
  const draft = await getSettlement(context, settlementId);
  assertSettlementCanClose(draft, expectedTotal);
  if (expectedCollectedAmount) {
    assertCollectedAmount(draft.collectionTotals, expectedCollectedAmount);
  }

  await settleCash(context, {...draft, adjustments: row.adjustments});
  await updateWorkSettlement(context, draft);
  await updateClosedSettlement(
    context,
    {...draft, number: await updateSettlementCounter(context), closedOn: today},
    {
      rates: await listPartyRates(context, [draft]),
      terms: await getPartyTerms(context, draft),
    },
  );
  context.publishChange({type: 'settlements_changed'});
  return getSettlement(context, settlementId);
}
