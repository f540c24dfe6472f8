import {settlementEndpoints} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';

export function usePaymentStatus(settlementId: string): {
  setPaid: (isPaid: boolean) => void;
  isSaving: boolean;
} {
  const {queryClient} = useServices();
  const params = {id: settlementId};
  const {mutate, isPending} = useApiMutation(
    settlementEndpoints.setPaymentStatus,
    {
      onSuccess: settlement =>
        cacheResponse(
          queryClient,
          settlementEndpoints.get,
          {params},
          settlement,
        ),
    },
  );
  return {
    setPaid: isPaid => mutate({params, body: {isPaid}}),
    isSaving: isPending,
  };
}
