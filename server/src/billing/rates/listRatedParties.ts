import {groupBy, NO_TERMS, type RatedParty} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listParties} from './partyQueries.ts';
import {listPartyRates} from './rateQueries.ts';
import {getTermsByPartyId} from './termsQueries.ts';

export async function listRatedParties(
  scope: CompanyScope,
): Promise<RatedParty[]> {
  const parties = await listParties(scope);
  const rates = await listPartyRates(scope, parties);
  const ratesByPartyId = groupBy(rates, rate => rate.partyId);
  const termsByPartyId = await getTermsByPartyId(scope, parties);
  return parties.map(party => ({
    ...party,
    rates: ratesByPartyId.get(party.partyId) ?? [],
    terms: termsByPartyId.get(party.partyId) ?? NO_TERMS,
  }));
}
