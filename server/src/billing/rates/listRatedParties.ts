import type {RatedParty} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {loadPriceLists} from './loadPriceLists.ts';
import {listParties} from './partyQueries.ts';

export async function listRatedParties(
  scope: CompanyScope,
): Promise<RatedParty[]> {
  const parties = await listParties(scope);
  const getPartyPriceList = await loadPriceLists(scope, parties);
  return parties.map(party => ({
    ...party,
    ...getPartyPriceList(party.partyId),
  }));
}
