import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@/shared/services/storeHooks';
import type {SheetProps} from '@/shared/ui/Sheet';

/** Closes a sheet whose stops have left the route meanwhile, as they have after a command whose response was lost. */
export function useEmptySheetClosing(
  {isOpen, onClose}: SheetProps,
  isEmpty: boolean,
): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const closeSheet = useEffectEvent(() => {
    onClose();
    showToast(t('moveStops.noneLeft'));
  });

  useEffect(() => {
    if (isOpen && isEmpty) {
      closeSheet();
    }
  }, [isOpen, isEmpty]);
}
