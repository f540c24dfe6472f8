import {DomainError, PORTAL_PATH, type Client} from '@tramo/domain';
import type {CookieOptions, Request} from 'express';
import {
  findAccount,
  type Account,
} from '../../accounts/sessions/accountQueries.ts';
import {findRefreshTokenUserId} from '../../accounts/sessions/refreshTokenQueries.ts';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {ServerDependencies} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';

/** Holds a refresh token that is never exchanged, so whatever revokes a phone's session also ends the portal's. */
export const SESSION_COOKIE = 'session';

export interface PortalSession extends Account {
  client: Client;
}

export function getCookieOptions(
  {publicUrl}: ServerDependencies,
  request: Request,
): CookieOptions {
  return {
    path: PORTAL_PATH,
    httpOnly: true,
    sameSite: 'lax',
    secure: request.secure || publicUrl?.startsWith('https:'),
  };
}

export function readSessionToken(request: Request): string {
  const token: unknown = request.cookies[SESSION_COOKIE];
  return typeof token === 'string' ? token : '';
}

/** Returns undefined unless the token is that of an active user of an active client. */
export async function findPortalSession(
  {pool, clock}: ServerDependencies,
  token: string,
): Promise<PortalSession | undefined> {
  const userId = await findRefreshTokenUserId(
    pool,
    computeSha256(token),
    clock.now(),
  );
  const account = userId
    ? await findAccount(pool, userId, clock.now())
    : undefined;
  if (!account?.user.clientId || !account.user.active) {
    return undefined;
  }
  const client = await getClient(
    {db: pool, companyId: account.company.id},
    account.user.clientId,
  );
  return client.active ? {...account, client} : undefined;
}

/** A browser names in `Origin` the site whose form it submits. */
export function assertSameOrigin(
  {publicUrl}: ServerDependencies,
  request: Request,
): void {
  const origin = request.get('Origin');
  if (
    origin !== publicUrl &&
    origin !== `${request.protocol}://${request.host}`
  ) {
    throw new DomainError(
      'forbidden',
      `The form comes from another site: origin=${origin}`,
    );
  }
}
