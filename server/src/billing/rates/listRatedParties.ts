import {groupBy, type Party, type Rate} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listParties} from './partyQueries.ts';
import {listPartyRates} from './rateQueries.ts';

export async function listRatedParties(
  scope: CompanyScope,
): Promise<(Party & {rates: Rate[]})[]> {
  const parties = await listParties(scope);
  const rates = await listPartyRates(scope, parties);
  const ratesByPartyId = groupBy(rates, rate => rate.partyId);
  return parties.map(party => ({
    ...party,
    rates: ratesByPartyId.get(party.partyId) ?? [],
  }));
}
