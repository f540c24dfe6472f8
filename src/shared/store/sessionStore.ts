import type {Session} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {TokenStorage} from '@/shared/device/storage';

interface SessionState {
  session: Session | null;
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  clearSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  return createStore(set => ({
    session: null,
    async restoreSession() {
      const storedSession = await tokenStorage.readValue();
      set({
        session: storedSession ? (JSON.parse(storedSession) as Session) : null,
      });
    },
    async saveSession(session) {
      set({session});
      await tokenStorage.writeValue(JSON.stringify(session));
    },
    async clearSession() {
      set({session: null});
      await tokenStorage.deleteValue();
    },
  }));
}
