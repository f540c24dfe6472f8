import {randomBytes} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

export const MAX_CONCURRENT_HASH_COUNT = 2;

// Hashes share the process's four libuv threads with the token check of every request.
const limitHashing = pLimit(MAX_CONCURRENT_HASH_COUNT);

/** Uses the library's default, Argon2id with OWASP's recommended cost. */
export function hashPassword(password: string): Promise<string> {
  return limitHashing(() => hash(password));
}

/** Takes as long without `passwordHash`, so that timing does not reveal which emails have an account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return limitHashing(() => verify(passwordHash, password));
}

export function generatePassword(): string {
  return randomBytes(12).toString('base64url');
}
