import {computeSha256} from '../../platform/computeSha256.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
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
      await deleteRefreshTokenFamily(db, token);
    }
  });
}
