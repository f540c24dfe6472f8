import {authEndpoints} from '@tramo/domain';
import type {PushMessage} from '../device/push';
import type {AppServices} from '../services/AppServices';

const TRIGGER_TYPES: PushMessage['type'][] = [
  'connected',
  'disconnected',
  'settings_changed',
  'token_rejected',
];

/**
 * Keeps the session's user equal to the server's, so that a new role applies at once. Its request also renews a
 * rejected token, or else signs the user out. Returns a function that stops.
 */
export function startUserSync({
  api,
  device,
  sessionStore,
}: AppServices): () => void {
  async function syncUser(): Promise<void> {
    const user = await api.request(authEndpoints.getUser, {});
    const {session, updateSession} = sessionStore.getState();
    if (
      session?.user.id === user.id &&
      JSON.stringify(session.user) !== JSON.stringify(user)
    ) {
      await updateSession({user});
    }
  }

  return device.push.onMessage(({type}) => {
    if (TRIGGER_TYPES.includes(type)) {
      // The next connection repeats a failed request.
      syncUser().catch(() => undefined);
    }
  });
}
