import {companyEndpoints} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useCompany} from '@/shared/services/SessionContext';

export function useRegionConfirmation(onConfirmed: () => void): {
  confirmRegion: () => void;
  isSaving: boolean;
} {
  const {unitSystem, currency, firstWeekday} = useCompany();
  const {mutate, isPending} = useApiMutation(companyEndpoints.update, {
    onSuccess: onConfirmed,
  });
  return {
    confirmRegion: () => mutate({body: {unitSystem, currency, firstWeekday}}),
    isSaving: isPending,
  };
}
