import {RATE_UNITS, rateEndpoints, type Party, type Rate} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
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

export function useRatedParties(): QueryState<RatedParty[]> {
  const {data, error, isFetching, refetch} = useApiQuery(
    rateEndpoints.listParties,
    {},
  );
  return {
    data: data?.items.map(({rates, ...party}) => ({
      party,
      rates: [...rates].sort(compareRates),
    })),
    error,
    isFetching,
    refetch,
  };
}
