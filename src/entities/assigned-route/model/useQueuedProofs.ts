import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {QueueItem} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

/** Returns the signed-in driver's proofs and undos that the server has not confirmed, oldest first. */
export function useQueuedProofs(): QueueItem[] {
  const {user} = useSession();
  const {items} = useStore(useServices().offline.proofQueue.store);
  return useMemo(
    () => items.filter(item => item.authorId === user.id),
    [items, user.id],
  );
}
