import {warehouseEndpoints, type UnloadedBox} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useToast} from '@/shared/services/storeHooks';

export interface LeaveBehind {
  sheet: Disclosure;
  /** The box that the sheet asks about. It stays set while the sheet closes. */
  box: UnloadedBox | null;
  isSaving: boolean;
  selectBox: (box: UnloadedBox) => void;
  leaveStopBehind: (stopId: string) => void;
}

export function useLeaveBehind(routeId: string): LeaveBehind {
  const {t} = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const [box, setBox] = useState<UnloadedBox | null>(null);
  const mutation = useApiMutation(warehouseEndpoints.leaveStopBehind, {
    onSuccess() {
      sheet.close();
      showToast(t('loadAudit.leftBehind', {seq: box?.seq}));
    },
  });

  return {
    sheet,
    box,
    isSaving: mutation.isPending,
    selectBox(selectedBox) {
      setBox(selectedBox);
      sheet.open();
    },
    leaveStopBehind: stopId =>
      mutation.mutate({params: {id: routeId}, body: {stopId}}),
  };
}
