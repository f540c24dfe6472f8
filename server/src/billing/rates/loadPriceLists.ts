import {groupBy, NO_TERMS, type PartyKey, type RatedParty} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listPartyRates} from './rateQueries.ts';
import {getTermsByPartyId} from './termsQueries.ts';

/** Returns a function that gives today's price list of each of `parties`. */
export async function loadPriceLists(
  scope: CompanyScope,
  parties: Pick<PartyKey, 'partyId'>[],
): Promise<(partyId: string) => Pick<RatedParty, 'rates' | 'terms'>> {
  const ratesByPartyId = groupBy(
    await listPartyRates(scope, parties),
    rate => rate.partyId,
  );
  const termsByPartyId = await getTermsByPartyId(scope, parties);
  return partyId => ({
    rates: ratesByPartyId.get(partyId) ?? [],
    terms: termsByPartyId.get(partyId) ?? NO_TERMS,
  });
}
