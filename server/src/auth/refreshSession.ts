import {DomainError, type Session} from '@tramo/domain';
import type {ServerDependencies} from '../context.ts';
import {computeSha256} from '../lib/computeSha256.ts';
import {
  deleteRefreshTokenFamily,
  findRefreshToken,
  findUserById,
  supersedeRefreshToken,
} from './authQueries.ts';
import {issueSession} from './issueSession.ts';

/**
 * A token stays valid until one of its successors is used, so a lost response signs nobody out.
 * A use after that indicates a stolen copy, and revokes the whole family.
 */
export async function refreshSession(
  dependencies: ServerDependencies,
  refreshToken: string,
): Promise<Session> {
  const {pool, clock} = dependencies;
  const token = await findRefreshToken(
    pool,
    computeSha256(refreshToken),
    clock.now(),
  );
  const user = token && (await findUserById(pool, token.userId));
  if (!token || !user) {
    throw new DomainError(
      'invalid_token',
      'refreshToken is unknown, revoked or expired',
    );
  }
  if (token.superseded) {
    await deleteRefreshTokenFamily(pool, token.tokenHash);
    throw new DomainError(
      'invalid_token',
      'refreshToken was reused after its successor; its family is revoked',
    );
  }

  if (token.parentHash) {
    await supersedeRefreshToken(pool, token.parentHash);
  }
  return issueSession(dependencies, user, token);
}
