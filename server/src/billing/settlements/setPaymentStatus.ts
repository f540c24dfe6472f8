import {assertSettlementIsClosed, type Settlement} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getSettlement} from './readSettlements.ts';
import {getSettlementRow, updatePaymentDate} from './settlementQueries.ts';

/** A settlement that is already paid keeps its date. */
export async function setPaymentStatus(
  context: CommandContext,
  settlementId: string,
  isPaid: boolean,
): Promise<Settlement> {
  const row = await getSettlementRow(context, settlementId);
  assertSettlementIsClosed(row);

  await updatePaymentDate(
    context,
    settlementId,
    isPaid ? (row.paidOn ?? context.company.today) : null,
  );
  context.publishChange({type: 'settlements_changed', partyId: row.partyId});
  return getSettlement(context, settlementId);
}
