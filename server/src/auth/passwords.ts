import {randomBytes} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

/** Uses the library's default, Argon2id with OWASP's recommended cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, password);
}

export function generatePassword(): string {
  return randomBytes(12).toString('base64url');
}
