import type {PartyTerms} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {changePrices} from './changePrices.ts';
import {getPartyById} from './partyQueries.ts';
import {getPartyTerms, upsertPartyTerms} from './termsQueries.ts';

export async function savePartyTerms(
  context: CommandContext,
  partyId: string,
  terms: PartyTerms,
): Promise<PartyTerms> {
  const party = await getPartyById(context, partyId);
  await changePrices(context, 'terms', [partyId], () =>
    upsertPartyTerms(context, party, terms),
  );
  return getPartyTerms(context, party);
}
