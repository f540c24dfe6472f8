import {DEFAULT_FAILURE_REASONS} from '@tramo/domain';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';

/** Returns the active reasons' labels, or the default ones if there is none, so that a stop can always be failed. */
export function useFailureReasons(): string[] {
  const company = useCompany();
  const {snapshot} = useStore(useServices().offline.routeCache.store);
  const labels = (snapshot?.failureReasons ?? [])
    .filter(reason => reason.active)
    .map(reason => reason.label);
  return labels.length > 0
    ? [...new Set(labels)]
    : DEFAULT_FAILURE_REASONS[company.locale];
}
