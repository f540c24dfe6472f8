import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

/** Counts the proofs that other users of this phone left waiting. */
export function useOtherUserProofCount(): number {
  const {user} = useSession();
  return useStore(
    useServices().offline.proofQueue.store,
    ({items}) => items.filter(item => item.authorId !== user.id).length,
  );
}
