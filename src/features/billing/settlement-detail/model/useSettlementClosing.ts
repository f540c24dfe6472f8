import {settlementEndpoints, type Settlement} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function useSettlementClosing(
  {id, total}: Settlement,
  onClosed: (settlement: Settlement) => void,
): {closeSettlement: () => void; isClosing: boolean} {
  const {mutate, isPending} = useApiMutation(settlementEndpoints.close, {
    onSuccess: onClosed,
  });
  return {
    closeSettlement: () => mutate({params: {id}, body: {expectedTotal: total}}),
    isClosing: isPending,
  };
}
