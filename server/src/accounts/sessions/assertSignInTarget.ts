import {DomainError, PORTAL_PATH, type User} from '@tramo/domain';
import type {ServerDependencies} from '../../platform/context.ts';

export type SignInTarget = 'app' | 'portal';

export function getPortalUrl({publicUrl}: ServerDependencies): string | null {
  return publicUrl && publicUrl + PORTAL_PATH;
}

/** A client's staff sign in at the portal only, and everyone else in the app only. */
export function assertSignInTarget(
  dependencies: ServerDependencies,
  {id, role}: User,
  target: SignInTarget,
): void {
  if (role === 'client' && target === 'app') {
    throw new DomainError(
      'portal_account',
      `User ${id} has role=client, and signs in at ${PORTAL_PATH}`,
      {
        portalUrl: getPortalUrl(dependencies),
      },
    );
  }
  if (role !== 'client' && target === 'portal') {
    throw new DomainError(
      'app_account',
      `User ${id} has role=${role}, and signs in to the app`,
    );
  }
}
