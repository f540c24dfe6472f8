import {rateEndpoints} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function useRateDeletion(
  rateId: string,
  onDeleted: () => void,
): {deleteRate: () => void; isDeleting: boolean} {
  const {mutate, isPending} = useApiMutation(rateEndpoints.delete, {
    onSuccess: onDeleted,
  });
  return {
    deleteRate: () => mutate({params: {id: rateId}}),
    isDeleting: isPending,
  };
}
