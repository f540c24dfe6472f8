import {assertSettlementCanClose, type Settlement} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateWorkSettlement} from '../work/workQueries.ts';
import {getSettlement} from './readSettlements.ts';
import {
  updateClosedSettlement,
  updateSettlementCounter,
} from './settlementQueries.ts';

export async function closeSettlement(
  context: CommandContext,
  settlementId: string,
  expectedTotal: string,
): Promise<Settlement> {
  const draft = await getSettlement(context, settlementId);
  assertSettlementCanClose(draft, expectedTotal);

  await updateWorkSettlement(context, settlementId);
  await updateClosedSettlement(context, {
    ...draft,
    number: await updateSettlementCounter(context),
    closedOn: context.company.today,
  });
  context.publishChange({type: 'settlements_changed'});
  return getSettlement(context, settlementId);
}
