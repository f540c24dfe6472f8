import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {webhookEndpoints, type Webhook} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

export function useWebhooks(): UseInfiniteQueryResult<Webhook[]> {
  return usePagedQuery(webhookEndpoints.list, {query: {}});
}
