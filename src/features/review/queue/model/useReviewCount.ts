import {reviewEndpoints} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** Returns 0 until the server responds. */
export function useReviewCount(): number {
  return useApiQuery(reviewEndpoints.count, {}).data?.count ?? 0;
}
