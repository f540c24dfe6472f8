import type {ServerDependencies} from '../context.ts';
import {runTransaction} from '../db/runTransaction.ts';
import {computeSha256} from '../lib/computeSha256.ts';
import {
  deleteRefreshTokenFamily,
  lockRefreshToken,
} from './refreshTokenQueries.ts';

export function signOut(
  {pool, clock}: ServerDependencies,
  refreshToken: string,
): Promise<void> {
  const tokenHash = computeSha256(refreshToken);
  return runTransaction(pool, async db => {
    const token = await lockRefreshToken(db, tokenHash, clock.now());
    if (token) {
      await deleteRefreshTokenFamily(db, token.familyId);
    }
  });
}
