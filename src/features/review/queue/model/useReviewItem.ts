import type {UseQueryResult} from '@tanstack/react-query';
import {reviewEndpoints, type ReviewItem} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** `item` is undefined while it loads and after it is resolved. */
export function useReviewItem(
  shipmentId: string,
  itemId: string,
): {query: UseQueryResult; item: ReviewItem | undefined} {
  const query = useApiQuery(reviewEndpoints.list, {query: {shipmentId}});
  return {query, item: query.data?.items.find(({id}) => id === itemId)};
}
