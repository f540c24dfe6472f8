import {subtle, type webcrypto} from 'node:crypto';
import {DomainError} from '@tramo/domain';
import {jwtVerify, SignJWT} from 'jose';
import type {ServerDependencies} from '../../platform/context.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

type TokenDependencies = Pick<ServerDependencies, 'tokenSecret' | 'clock'>;

interface AccessClaims {
  userId: string;
  passwordVersion: number;
}

// Given the secret's bytes, jose would import the key again for every token.
const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

function getSigningKey(tokenSecret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(tokenSecret) ??
    subtle.importKey(
      'raw',
      Buffer.from(tokenSecret),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    );
  keysBySecret.set(tokenSecret, key);
  return key;
}

export async function signAccessToken(
  {tokenSecret, clock}: TokenDependencies,
  {userId, passwordVersion}: AccessClaims,
): Promise<string> {
  return new SignJWT({passwordVersion})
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
    const {payload} = await jwtVerify<{sub: string; passwordVersion: number}>(
      accessToken,
      await getSigningKey(tokenSecret),
      {algorithms: [ALGORITHM], currentDate: clock.now()},
    );
    return {userId: payload.sub, passwordVersion: payload.passwordVersion};
  } catch {
    throw new DomainError(
      'invalid_token',
      'The access token is missing, invalid or expired',
    );
  }
}
