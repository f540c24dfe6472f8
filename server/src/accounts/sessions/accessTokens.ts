import {subtle} from 'node:crypto';
import {DomainError, memoize} from '@tramo/domain';
import {jwtVerify, SignJWT} from 'jose';
import type {ServerDependencies} from '../../platform/context.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

type TokenDependencies = Pick<ServerDependencies, 'tokenSecret' | 'clock'>;

interface AccessClaims {
  userId: string;
  passwordVersion: number;
  /** The family of the session's refresh tokens. Absent from the tokens of version 1.0.0. */
  familyId?: string;
}

// Given the secret's bytes, jose would import the key again for every token.
const getSigningKey = memoize((tokenSecret: string) =>
  subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  ),
);

export async function signAccessToken(
  {tokenSecret, clock}: TokenDependencies,
  {userId, ...claims}: AccessClaims,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({alg: ALGORITHM})
    .setSubject(userId)
    .setExpirationTime(
      new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS),
    )
    .sign(await getSigningKey(tokenSecret));
}

export async function verifyAccessToken(
  {tokenSecret, clock}: TokenDependencies,
  accessToken: string,
): Promise<AccessClaims> {
  try {
    const {payload} = await jwtVerify<
      {sub: string} & Omit<AccessClaims, 'userId'>
    >(accessToken, await getSigningKey(tokenSecret), {
      algorithms: [ALGORITHM],
      currentDate: clock.now(),
    });
    return {...payload, userId: payload.sub};
  } catch {
    throw new DomainError(
      'invalid_token',
      'The access token is missing, invalid or expired',
    );
  }
}
