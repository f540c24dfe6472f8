import {cashEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useEntryReversal(
  entryId: string,
  onReversed: () => void,
): {reverseEntry: () => void; isReversing: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(cashEndpoints.reverseEntry, {
    onSuccess() {
      onReversed();
      showToast(t('common.saved'));
    },
  });
  return {
    reverseEntry: () => mutate({params: {id: entryId}}),
    isReversing: isPending,
  };
}
