import {assertUserIsActive, DomainError} from '@tramo/domain';
import type {ServerDependencies} from '../../platform/context.ts';
import type {Database} from '../../platform/db/query.ts';
import {verifyAccessToken} from './accessTokens.ts';
import {findAccount, type Account} from './accountQueries.ts';
import {hasRefreshTokenFamily} from './refreshTokenQueries.ts';

export async function getActiveAccount(
  db: Database,
  userId: string,
  now: Date,
): Promise<Account> {
  const account = await findAccount(db, userId, now);
  if (!account) {
    throw new DomainError(
      'invalid_token',
      `The token's user no longer exists: userId=${userId}`,
    );
  }
  assertUserIsActive(account.user);
  return account;
}

/** Reads the user on every request, so that a new role, a new password, a deactivation or a sign-out applies at once. */
export async function authenticateUser(
  dependencies: ServerDependencies,
  accessToken: string,
): Promise<Account> {
  const {pool, clock} = dependencies;
  const {userId, passwordVersion, familyId} = await verifyAccessToken(
    dependencies,
    accessToken,
  );
  const account = await getActiveAccount(pool, userId, clock.now());
  if (passwordVersion !== account.passwordVersion) {
    throw new DomainError(
      'invalid_token',
      `The password changed after the access token was issued: userId=${userId}`,
    );
  }
  if (familyId && !(await hasRefreshTokenFamily(pool, familyId))) {
    throw new DomainError(
      'invalid_token',
      `The access token's session has ended: userId=${userId}`,
    );
  }
  return account;
}
