import {settlementEndpoints, type Period} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

export function usePeriodChange(settlementId: string): {
  changePeriod: (period: Partial<Period>) => void;
  isChanging: boolean;
} {
  const {mutate, isPending} = useApiMutation(settlementEndpoints.update);
  return {
    changePeriod: body => mutate({params: {id: settlementId}, body}),
    isChanging: isPending,
  };
}
