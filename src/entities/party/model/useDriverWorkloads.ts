import type {UseQueryResult} from '@tanstack/react-query';
import {
  getDriverWorkload,
  getDrivingDate,
  routeEndpoints,
  type DriverWorkload,
  type RouteSummary,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useListQuery} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useCompany} from '@/shared/services/SessionContext';

export interface WorkloadOptions {
  /** Defaults to today, which also replaces a past date. */
  date?: string;
  enabled?: boolean;
}

interface DriverWorkloads {
  query: UseQueryResult<RouteSummary[]>;
  getWorkload: (driverId: string) => DriverWorkload;
  /** Gives "On the road · 66 stops · 840 lb", or undefined until the routes are loaded. */
  describeWorkload: (driverId: string) => string | undefined;
}

export function useDriverWorkloads({
  date: requestedDate,
  enabled = true,
}: WorkloadOptions): DriverWorkloads {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();
  const {today} = useCompany();
  const date = getDrivingDate({date: requestedDate ?? today}, today);
  const query = useListQuery(
    routeEndpoints.list,
    {query: date === today ? {scope: 'today'} : {date}},
    {enabled},
  );

  function getWorkload(driverId: string): DriverWorkload {
    return getDriverWorkload(query.data ?? [], driverId, {date, today});
  }

  function describeWorkload(driverId: string): string {
    const {routes, stopCount, weightLb} = getWorkload(driverId);
    return routes.length === 0
      ? t('workload.noRoute')
      : joinDetails(
          routes[0]?.state === 'dispatched' && t('workload.onTheRoad'),
          t('counts.stops', {count: stopCount}),
          weightLb > 0 && formatWeight(weightLb),
        );
  }

  return {
    query,
    getWorkload,
    describeWorkload: driverId => query.data && describeWorkload(driverId),
  };
}
