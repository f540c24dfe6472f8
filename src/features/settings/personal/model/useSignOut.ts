import {authEndpoints} from '@tramo/domain';
import {useQueuedProofs} from '@/entities/assigned-route/model/useQueuedProofs';
import {useServices} from '@/shared/services/AppServices';

interface SignOut {
  /** The user's proofs that have not uploaded. They stay on the phone after a sign-out. */
  queuedProofCount: number;
  signOut: () => void;
}

export function useSignOut(): SignOut {
  const {api, sessionStore} = useServices();
  const queuedProofCount = useQueuedProofs().length;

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
