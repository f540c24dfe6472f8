import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  activityEndpoints,
  type ActivityEntry,
  type ActivityQuery,
} from '@tramo/domain';
import {useState} from 'react';
import {usePagedQuery} from '@/shared/api/queryHooks';

type ActivityFilter = Pick<ActivityQuery, 'recordType' | 'actorId'>;

interface Activity {
  query: UseInfiniteQueryResult<ActivityEntry[]>;
  filter: ActivityFilter;
  changeFilter: (changes: ActivityFilter) => void;
}

export function useActivity(): Activity {
  const [filter, setFilter] = useState<ActivityFilter>({});
  return {
    query: usePagedQuery(activityEndpoints.list, {query: filter}),
    filter,
    changeFilter: changes => setFilter({...filter, ...changes}),
  };
}
