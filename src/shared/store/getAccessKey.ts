import type {Session} from '@tramo/domain';

/** Changes whenever what the phone shows and caches must be discarded: with the user, and with their role. */
export function getAccessKey(session: Session | null): string | null {
  return session && `${session.user.id}/${session.user.role}`;
}
