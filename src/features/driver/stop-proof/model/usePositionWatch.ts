import {useEffect, useState} from 'react';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useDevice} from '@/shared/services/AppServices';
import {createPositionWatch, type PositionWatch} from './createPositionWatch';

/** Runs the GPS while the screen is focused and the app is in the foreground. */
export function usePositionWatch(): PositionWatch {
  const device = useDevice();
  const isScreenActive = useIsScreenActive();
  const [watch] = useState(() => createPositionWatch(device));

  useEffect(() => {
    if (isScreenActive) {
      watch.startWatch();
      return watch.stopWatch;
    }
  }, [isScreenActive, watch]);

  return watch;
}
