import {useMemo, useState} from 'react';

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds the open state of a sheet or another collapsible element. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(
    () => ({open: () => setIsOpen(true), close: () => setIsOpen(false)}),
    [],
  );
  return {isOpen, ...actions};
}
