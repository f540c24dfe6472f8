import {
  getSpecificity,
  isCompletedOutcome,
  RATE_UNITS,
  rateEndpoints,
  type Party,
  type PartyTerms,
  type Rate,
} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {QueryState} from '@/shared/ui/QueryView';

interface RatedParty {
  party: Party;
  /** By unit, with completed work first, then from the general to the specific. */
  rates: Rate[];
  terms: PartyTerms;
}

function getSortName({clientName, zoneNames, outcomes}: Rate): string {
  return [clientName, ...zoneNames, ...outcomes].join();
}

function compareRates(first: Rate, second: Rate): number {
  return (
    RATE_UNITS.indexOf(first.unit) - RATE_UNITS.indexOf(second.unit) ||
    Number(second.outcomes.some(isCompletedOutcome)) -
      Number(first.outcomes.some(isCompletedOutcome)) ||
    getSpecificity(first) - getSpecificity(second) ||
    getSortName(first).localeCompare(getSortName(second)) ||
    (first.minWeightLb ?? -1) - (second.minWeightLb ?? -1) ||
    (first.effectiveFrom ?? '').localeCompare(second.effectiveFrom ?? '')
  );
}

export function useRatedParties(): QueryState<RatedParty[]> {
  const {data, error, isFetching, refetch} = useApiQuery(
    rateEndpoints.listParties,
    {},
  );
  return {
    data: data?.items.map(({rates, terms, ...party}) => ({
      party,
      terms,
      rates: [...rates].sort(compareRates),
    })),
    error,
    isFetching,
    refetch,
  };
}
