import {settlementEndpoints} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function useAdjustmentDeletion(
  settlementId: string,
  adjustmentId: string,
  onDeleted: () => void,
): {deleteAdjustment: () => void; isDeleting: boolean} {
  const {mutate, isPending} = useApiMutation(
    settlementEndpoints.deleteAdjustment,
    {onSuccess: onDeleted},
  );
  return {
    deleteAdjustment: () => mutate({params: {id: settlementId, adjustmentId}}),
    isDeleting: isPending,
  };
}
