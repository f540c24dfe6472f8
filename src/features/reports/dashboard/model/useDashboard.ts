import type {UseQueryResult} from '@tanstack/react-query';
import {dashboardEndpoints, type Dashboard} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';

interface DashboardModel {
  query: UseQueryResult<Dashboard>;
  search: string;
  setSearch: (search: string) => void;
}

export function useDashboard(): DashboardModel {
  const [search, setSearch] = useState('');
  return {query: useApiQuery(dashboardEndpoints.get, {}), search, setSearch};
}
