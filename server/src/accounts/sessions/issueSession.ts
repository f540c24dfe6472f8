import {randomBytes, randomUUID} from 'node:crypto';
import type {Session} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import type {Database} from '../../platform/db/query.ts';
import {signAccessToken} from './accessTokens.ts';
import {getActiveAccount} from './authenticateUser.ts';
import {
  insertRefreshToken,
  type RefreshTokenRecord,
} from './refreshTokenQueries.ts';

const REFRESH_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Issues new tokens in `db`, a transaction that has locked the user's row.
 * Without `parentToken`, the refresh token starts a new family.
 */
export async function issueSession(
  dependencies: ServerDependencies,
  db: Database,
  userId: string,
  parentToken?: RefreshTokenRecord,
): Promise<Session> {
  const now = dependencies.clock.now();
  const {user, company, passwordVersion} = await getActiveAccount(
    db,
    userId,
    now,
  );

  const familyId = parentToken?.familyId ?? randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(
    db,
    {
      tokenHash: computeSha256(refreshToken),
      userId,
      familyId,
      parentHash: parentToken?.tokenHash ?? null,
    },
    new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
  );
  return {
    accessToken: await signAccessToken(dependencies, {
      userId,
      passwordVersion,
      familyId,
    }),
    refreshToken,
    user,
    company,
  };
}
