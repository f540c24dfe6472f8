import {
  assertPartyCurrency,
  requireRecord,
  type Rate,
  type RateCopy,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getParty, listParties} from './partyQueries.ts';
import {deleteTargetRates, insertRateCopies} from './rateQueries.ts';

export async function copyRates(
  context: CommandContext,
  copy: RateCopy,
): Promise<Rate[]> {
  const {partyType, currency} = await getParty(context, copy);
  await deleteTargetRates(context, copy);

  const parties = await listParties(context);
  for (const targetId of copy.targetPartyIds) {
    const target = parties.find(
      party => party.partyType === partyType && party.partyId === targetId,
    );
    assertPartyCurrency(
      currency,
      requireRecord(target, partyType, targetId).currency,
    );
  }
  return insertRateCopies(context, copy);
}
