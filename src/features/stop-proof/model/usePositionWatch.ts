import {useEffect, useState} from 'react';
import type {LocationFailure, PositionFix} from '@/shared/device/location';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useDevice} from '@/shared/services/AppServices';

const MAX_FIX_AGE_MS = 30_000;

export type PositionState =
  | {status: 'ready'; fix: PositionFix}
  | {status: LocationFailure | 'approximate'; fix: null};

const NO_FIX: PositionState = {status: 'no_fix', fix: null};

/** Watches the GPS while the screen is active. A returned fix is always under 30 s old. */
export function usePositionWatch(): PositionState {
  const {permissions, location} = useDevice();
  const isScreenActive = useIsScreenActive();
  const [position, setPosition] = useState(NO_FIX);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const watchStart = permissions.requestLocation().then(permission => {
      if (permission !== 'granted') {
        setPosition({status: permission, fix: null});
        return null;
      }
      return location.watchPosition(
        fix =>
          setPosition(
            Date.now() - fix.timestamp < MAX_FIX_AGE_MS
              ? {status: 'ready', fix}
              : NO_FIX,
          ),
        failure => setPosition({status: failure, fix: null}),
      );
    });
    return () => void watchStart.then(stopWatch => stopWatch?.());
  }, [isScreenActive, permissions, location]);

  useEffect(() => {
    if (!position.fix) {
      return;
    }
    const expiryTimer = setTimeout(
      () => setPosition(NO_FIX),
      position.fix.timestamp + MAX_FIX_AGE_MS - Date.now(),
    );
    return () => clearTimeout(expiryTimer);
  }, [position.fix]);

  return position;
}
