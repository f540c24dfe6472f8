import type {Company, Session} from '@tramo/domain';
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

/** Returns the session's copy, which `startCompanySync` keeps current and which is there offline too. */
export function useCompany(): Company {
  return useSession().company;
}
