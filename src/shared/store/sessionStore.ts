import type {Session} from '@tramo/domain';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import type {ApiError} from '@/shared/api/ApiError';
import type {TokenStorage} from '@/shared/device/storage';

interface SessionState {
  session: Session | null;
  /** The server's refusal that ended the last session; null when the user signed out. */
  signOutReason: ApiError | null;
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  /** Replaces the session's copy of the user or the company after an edit. */
  updateSession: (
    changes: Partial<Pick<Session, 'user' | 'company'>>,
  ) => Promise<void>;
  clearSession: (reason?: ApiError) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** The settings that a session of version 1.0.0 lacks, with the values that the migrations give them. */
const COMPANY_DEFAULTS = {
  phone: '',
  unitSystem: 'imperial',
  firstWeekday: 1,
  shiftStart: '08:00',
  shiftEnd: '17:00',
  minutesPerStop: 3,
  fittedTravelModel: null,
};

function parseSession(storedSession: string): Session {
  const session = JSON.parse(storedSession) as Session;
  return {...session, company: {...COMPANY_DEFAULTS, ...session.company}};
}

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  // In call order, so that a slow write cannot restore a session after its sign-out.
  const enqueueStorageTask = pLimit(1);

  return createStore((set, get) => ({
    session: null,
    signOutReason: null,
    async restoreSession() {
      const storedSession = await tokenStorage.readValue();
      set({
        session: storedSession ? parseSession(storedSession) : null,
      });
    },
    async saveSession(session) {
      set({session, signOutReason: null});
      await enqueueStorageTask(() =>
        tokenStorage.writeValue(JSON.stringify(session)),
      );
    },
    async updateSession(changes) {
      const {session, saveSession} = get();
      if (session) {
        await saveSession({...session, ...changes});
      }
    },
    async clearSession(reason) {
      set({session: null, signOutReason: reason ?? null});
      await enqueueStorageTask(() => tokenStorage.deleteValue());
    },
  }));
}
