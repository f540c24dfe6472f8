import {authEndpoints} from '@tramo/domain';
import {useServices} from '@/shared/services/AppServices';

export function useSignOut(): () => void {
  const {api, sessionStore} = useServices();

  return () => {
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
  };
}
