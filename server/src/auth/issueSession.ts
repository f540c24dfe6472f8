import {randomBytes, randomUUID} from 'node:crypto';
import {assertUserIsActive, type Session, type User} from '@tramo/domain';
import {getCompany} from '../companies/companyQueries.ts';
import type {ServerDependencies} from '../context.ts';
import {computeSha256} from '../lib/computeSha256.ts';
import {signAccessToken} from './accessTokens.ts';
import {insertRefreshToken, type RefreshTokenRecord} from './authQueries.ts';

const REFRESH_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** Issues new tokens. Without `parentToken`, the refresh token starts a new family. */
export async function issueSession(
  dependencies: ServerDependencies,
  user: User,
  parentToken?: RefreshTokenRecord,
): Promise<Session> {
  assertUserIsActive(user);

  const {pool, clock} = dependencies;
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(
    pool,
    {
      tokenHash: computeSha256(refreshToken),
      userId: user.id,
      familyId: parentToken?.familyId ?? randomUUID(),
      parentHash: parentToken?.tokenHash ?? null,
    },
    new Date(clock.now().getTime() + REFRESH_TOKEN_LIFETIME_MS),
  );
  return {
    accessToken: await signAccessToken(dependencies, user.id),
    refreshToken,
    user,
    company: await getCompany(
      {db: pool, companyId: user.companyId},
      clock.now(),
    ),
  };
}
