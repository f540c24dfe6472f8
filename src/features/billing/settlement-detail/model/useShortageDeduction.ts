import {cashEndpoints, type SettlementView} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useStoredDraft} from './useStoredDraft';

export function useShortageDeduction(draft: SettlementView): {
  deductShortage: (amount: string) => void;
  isDeducting: boolean;
} {
  const {storeDraft, isStoring} = useStoredDraft(draft);
  const {mutate, isPending} = useApiMutation(cashEndpoints.deductShortage);
  return {
    deductShortage: amount =>
      storeDraft(id => mutate({params: {id}, body: {amount}})),
    isDeducting: isStoring || isPending,
  };
}
