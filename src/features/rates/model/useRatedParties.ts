import {
  groupBy,
  RATE_UNITS,
  rateEndpoints,
  type Party,
  type Rate,
} from '@tramo/domain';
import {useApiQuery, useListQuery} from '@/shared/api/queryHooks';
import type {QueryState} from '@/shared/ui/QueryView';

interface RatedParty {
  party: Party;
  /** By unit, then by date. */
  rates: Rate[];
}

function compareRates(first: Rate, second: Rate): number {
  return (
    RATE_UNITS.indexOf(first.unit) - RATE_UNITS.indexOf(second.unit) ||
    (first.effectiveFrom ?? '').localeCompare(second.effectiveFrom ?? '')
  );
}

function attachRates(parties: Party[], rates: Rate[]): RatedParty[] {
  const ratesByPartyId = groupBy(
    [...rates].sort(compareRates),
    rate => rate.partyId,
  );
  return parties.map(party => ({
    party,
    rates: ratesByPartyId.get(party.partyId) ?? [],
  }));
}

export function useRatedParties(): QueryState<RatedParty[]> {
  const parties = useApiQuery(rateEndpoints.listParties, {});
  const rates = useListQuery(rateEndpoints.list, {query: {}});
  return {
    data:
      parties.data && rates.data && attachRates(parties.data.items, rates.data),
    error: parties.error ?? rates.error,
    isFetching: parties.isFetching || rates.isFetching,
    refetch: () => Promise.all([parties.refetch(), rates.refetch()]),
  };
}
