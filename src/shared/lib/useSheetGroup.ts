import {useState} from 'react';
import type {SheetProps} from '@/shared/ui/Sheet';

export interface SheetGroup<Name> {
  openSheet: (name: Name) => void;
  closeSheet: () => void;
  getSheetProps: (name: Name) => SheetProps;
}

/** Holds the state of several sheets, of which at most one is open. */
export function useSheetGroup<Name extends string>(): SheetGroup<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);

  function closeSheet(): void {
    setOpenName(null);
  }

  return {
    openSheet: setOpenName,
    closeSheet,
    getSheetProps: name => ({isOpen: name === openName, onClose: closeSheet}),
  };
}
