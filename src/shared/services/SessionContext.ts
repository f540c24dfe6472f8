import type {Session} from '@tramo/domain';
import {createContext, useContext} from 'react';

/** Provided around the signed-in screens, so that they never render without a session. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Pick<Session, 'user' | 'company'> {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
