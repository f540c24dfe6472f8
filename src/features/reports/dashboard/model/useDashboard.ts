import type {UseQueryResult} from '@tanstack/react-query';
import {dashboardEndpoints, type Dashboard} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import {MINUTE_MS} from '@/shared/lib/useCurrentMinute';

interface DashboardModel {
  query: UseQueryResult<Dashboard>;
  search: string;
  setSearch: (search: string) => void;
}

export function useDashboard(): DashboardModel {
  const [search, setSearch] = useState('');
  // Estimates and the time without a proof change with the clock alone, which no live update announces.
  const query = useApiQuery(
    dashboardEndpoints.get,
    {},
    {refetchInterval: MINUTE_MS},
  );
  return {query, search, setSearch};
}
