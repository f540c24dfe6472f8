import {
  assertNoPartyWarnings,
  type BalanceClosing,
  type Settlement,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {storePartyPrices} from '../pricing/storeDayPrices.ts';
import {closeSettlement} from './closeSettlement.ts';
import {previewSettlement} from './readSettlements.ts';
import {insertDraft} from './settlementQueries.ts';

/** Closes a party's period in one step. Nobody has read its draft, so a warning refuses the close. */
export async function closeBalance(
  context: CommandContext,
  closing: BalanceClosing,
): Promise<Settlement> {
  // Otherwise the preview and the close would each price the same days.
  await storePartyPrices(context, closing.partyId);
  const preview = await previewSettlement(context, closing);
  assertNoPartyWarnings(preview);
  const draftId = preview.id ?? (await insertDraft(context, closing)).id;
  return closeSettlement(context, draftId, closing);
}
