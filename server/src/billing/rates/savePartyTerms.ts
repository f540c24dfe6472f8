import type {PartyTerms} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getPartyById} from './partyQueries.ts';
import {getPartyTerms, upsertPartyTerms} from './termsQueries.ts';

export async function savePartyTerms(
  context: CommandContext,
  partyId: string,
  terms: PartyTerms,
): Promise<PartyTerms> {
  const party = await getPartyById(context, partyId);
  await trackChanges(context, 'terms', [partyId], () =>
    upsertPartyTerms(context, party, terms),
  );
  context.publishChange({type: 'settlements_changed'});
  return getPartyTerms(context, party);
}
