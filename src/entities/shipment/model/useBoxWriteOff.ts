import {warehouseEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useBoxWriteOff(
  boxId: string,
  onWrittenOff: () => void,
): {writeOffBox: () => void; isSaving: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(warehouseEndpoints.writeOffBox, {
    onSuccess() {
      onWrittenOff();
      showToast(t('writeOff.done'));
    },
  });
  return {
    writeOffBox: () => mutate({params: {id: boxId}}),
    isSaving: isPending,
  };
}
