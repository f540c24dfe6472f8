import {warehouseEndpoints, type UnloadedBox} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {toggleItem} from '@/shared/lib/toggleItem';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useToast} from '@/shared/services/storeHooks';

export interface LeaveBehind {
  sheet: Disclosure;
  /** The box that the sheet asks about. It stays set while the sheet closes. */
  box: UnloadedBox | null;
  /** The boxes of its stop that the user cannot find. */
  missingBoxIds: string[];
  isSaving: boolean;
  selectBox: (box: UnloadedBox) => void;
  toggleBox: (boxId: string) => void;
  leaveStopBehind: (stopId: string) => void;
}

export function useLeaveBehind(
  routeId: string,
  onLeftBehind: () => void,
): LeaveBehind {
  const {t} = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const [box, setBox] = useState<UnloadedBox | null>(null);
  const [missingBoxIds, setMissingBoxIds] = useState<string[]>([]);
  const mutation = useApiMutation(warehouseEndpoints.leaveStopBehind, {
    onSuccess() {
      sheet.close();
      onLeftBehind();
      showToast(t('loadAudit.leftBehind', {seq: box?.seq}));
    },
  });

  return {
    sheet,
    box,
    missingBoxIds,
    isSaving: mutation.isPending,
    selectBox(selectedBox) {
      setBox(selectedBox);
      setMissingBoxIds([selectedBox.id]);
      sheet.open();
    },
    toggleBox: boxId => setMissingBoxIds(ids => toggleItem(ids, boxId)),
    leaveStopBehind: stopId =>
      mutation.mutate({
        params: {id: routeId},
        body: {stopId, boxIds: missingBoxIds},
      }),
  };
}
