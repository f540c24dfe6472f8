import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {usePermission} from '@/shared/services/storeHooks';

/** Schedules the background task while a driver is signed in or a proof waits, so that it never runs on an office phone. */
export function useBackgroundSchedule(): void {
  const {device, offline} = useServices();
  const isDriver = usePermission('recordProof');
  const hasQueuedProofs = useStore(
    offline.proofQueue.store,
    ({items}) => items.length > 0,
  );
  const isNeeded = isDriver || hasQueuedProofs;

  useEffect(() => {
    device.backgroundTask
      .setIsScheduled(isNeeded)
      .catch((error: unknown) => device.crashReporter.reportError(error));
  }, [device, isNeeded]);
}
