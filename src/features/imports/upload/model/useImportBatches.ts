import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {importEndpoints, type ImportListItem} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

export function useImportBatches(): UseInfiniteQueryResult<ImportListItem[]> {
  return usePagedQuery(importEndpoints.list, {query: {}});
}
