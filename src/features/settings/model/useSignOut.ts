import {authEndpoints} from '@tramo/domain';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

interface SignOut {
  /** The user's proofs that have not uploaded. They stay on the phone after a sign-out. */
  queuedProofCount: number;
  signOut: () => void;
}

export function useSignOut(): SignOut {
  const {api, offline, sessionStore} = useServices();
  const {user} = useSession();
  const queuedProofCount = useStore(
    offline.proofQueue.store,
    ({items}) => items.filter(item => item.authorId === user.id).length,
  );

  function signOut(): void {
    const {session, clearSession} = sessionStore.getState();
    void clearSession();
    if (session) {
      // Signing out works offline too; the unused token then expires on the server.
      api
        .request(authEndpoints.logout, {
          body: {refreshToken: session.refreshToken},
        })
        .catch(() => undefined);
    }
  }

  return {queuedProofCount, signOut};
}
