import {groupBy, NO_TERMS, type PartyKey, type RatedParty} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listPartyRates} from './rateQueries.ts';
import {getTermsByPartyId} from './termsQueries.ts';

/** Returns a function that gives today's price list of each of `parties`. */
export async function loadPriceLists(
  scope: CompanyScope,
  parties: Pick<PartyKey, 'partyId'>[],
): Promise<(partyId: string) => Pick<RatedParty, 'rates' | 'terms'>> {
  const partyIds = [...new Set(parties.map(party => party.partyId))];
  const ratesByPartyId = groupBy(
    await listPartyRates(scope, partyIds),
    rate => rate.partyId,
  );
  const termsByPartyId = await getTermsByPartyId(scope, partyIds);
  return partyId => ({
    rates: ratesByPartyId.get(partyId) ?? [],
    terms: termsByPartyId.get(partyId) ?? NO_TERMS,
  });
}
