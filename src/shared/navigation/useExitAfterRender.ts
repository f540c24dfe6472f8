import {useEffect, useEffectEvent} from 'react';
import {useScreenExit} from './useScreenExit';

/** Leaves the screen after the render in which `isDone` becomes true, so that its `DiscardGuard` and sheets have their final state. */
export function useExitAfterRender(
  isDone: boolean,
  confirmation?: string,
): void {
  const exitScreen = useScreenExit();
  const handleDone = useEffectEvent(() => exitScreen(confirmation));
  useEffect(() => {
    if (isDone) {
      handleDone();
    }
  }, [isDone]);
}
