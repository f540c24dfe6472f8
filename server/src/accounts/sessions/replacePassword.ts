import type {User} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {ActivityScope} from '../activity/activityQueries.ts';
import {trackChanges} from '../activity/trackChanges.ts';
import {updatePasswordHash} from './accountQueries.ts';
import {deleteUserRefreshTokens} from './refreshTokenQueries.ts';
import {deleteSignInFailures} from './signInFailureQueries.ts';

/**
 * Stores a password, lifts the user's rate limit, and revokes every session but that of
 * `keptRefreshToken`. `scope.db` must be a transaction, in which the update locks the user's row.
 */
export async function replacePassword(
  scope: ActivityScope,
  {id, email}: Pick<User, 'id' | 'email'>,
  passwordHash: string,
  keptRefreshToken?: string,
): Promise<void> {
  const {db} = scope;
  await trackChanges(scope, 'user', [id], () =>
    updatePasswordHash(db, id, passwordHash),
  );
  await deleteUserRefreshTokens(
    db,
    id,
    keptRefreshToken && computeSha256(keptRefreshToken),
  );
  await deleteSignInFailures(db, email);
}
