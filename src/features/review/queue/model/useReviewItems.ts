import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {reviewEndpoints, type ReviewItem} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

export function useReviewItems(): UseInfiniteQueryResult<ReviewItem[]> {
  return usePagedQuery(reviewEndpoints.list, {query: {}});
}
