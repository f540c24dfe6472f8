import {
  assertUserIsActive,
  DomainError,
  type Company,
  type User,
} from '@tramo/domain';
import {getCompany} from '../companies/companyQueries.ts';
import type {ServerDependencies} from '../context.ts';
import {verifyAccessToken} from './accessTokens.ts';
import {findUserById} from './authQueries.ts';

/** Reads the user on every request, so that a new role or a deactivation applies at once. */
export async function authenticateUser(
  dependencies: ServerDependencies,
  accessToken: string,
): Promise<{user: User; company: Company}> {
  const {pool, clock} = dependencies;
  const userId = await verifyAccessToken(dependencies, accessToken);
  const user = await findUserById(pool, userId);
  if (!user) {
    throw new DomainError(
      'invalid_token',
      `The token's user no longer exists: userId=${userId}`,
    );
  }
  assertUserIsActive(user);
  return {
    user,
    company: await getCompany(
      {db: pool, companyId: user.companyId},
      clock.now(),
    ),
  };
}
