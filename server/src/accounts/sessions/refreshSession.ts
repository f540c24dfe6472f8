import {DomainError, type Session} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import {assertSignInTarget} from './assertSignInTarget.ts';
import {issueSession} from './issueSession.ts';
import {
  deleteRefreshTokenFamily,
  lockRefreshToken,
  supersedeRefreshToken,
} from './refreshTokenQueries.ts';

/**
 * A token stays valid until one of its successors is used, so a lost response signs nobody out.
 * A use after that indicates a stolen copy, and revokes the whole family.
 */
export async function refreshSession(
  dependencies: ServerDependencies,
  refreshToken: string,
): Promise<Session> {
  const {pool, clock} = dependencies;
  const tokenHash = computeSha256(refreshToken);

  // A refusal returns null instead of throwing, so that the revocation commits.
  const session = await runTransaction(pool, async db => {
    const token = await lockRefreshToken(db, tokenHash, clock.now());
    if (!token) {
      return null;
    }
    if (token.superseded) {
      await deleteRefreshTokenFamily(db, token);
      return null;
    }
    if (token.parentHash) {
      await supersedeRefreshToken(db, token.parentHash);
    }
    const nextSession = await issueSession(
      dependencies,
      db,
      token.userId,
      token,
    );
    assertSignInTarget(dependencies, nextSession.user, 'app');
    return nextSession;
  });

  if (!session) {
    throw new DomainError(
      'invalid_token',
      'refreshToken is unknown, revoked or expired',
    );
  }
  return session;
}
