import type {User} from '@tramo/domain';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../db/query.ts';
import {USER_COLUMNS} from '../users/userQueries.ts';

// These queries run before a company is known, so they take no company scope.

export interface RefreshTokenRecord {
  tokenHash: string;
  userId: string;
  familyId: string;
  parentHash: string | null;
}

export function findUserById(
  db: Database,
  userId: string,
): Promise<User | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    [userId],
  );
}

export async function findCredentials(
  db: Database,
  email: string,
): Promise<{user: User; passwordHash: string} | undefined> {
  const row = await queryOptionalRow<User & {passwordHash: string}>(
    db,
    `SELECT ${USER_COLUMNS}, password_hash FROM users WHERE lower(email) = lower($1)`,
    [email],
  );
  if (!row) {
    return undefined;
  }
  const {passwordHash, ...user} = row;
  return {user, passwordHash};
}

export function findRefreshToken(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<(RefreshTokenRecord & {superseded: boolean}) | undefined> {
  return queryOptionalRow(
    db,
    `SELECT token_hash, user_id, family_id, parent_hash, superseded
     FROM refresh_tokens
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export function insertRefreshToken(
  db: Database,
  {tokenHash, userId, familyId, parentHash}: RefreshTokenRecord,
  expiresAt: Date,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO refresh_tokens (token_hash, user_id, family_id, parent_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, userId, familyId, parentHash, expiresAt],
  );
}

export function supersedeRefreshToken(
  db: Database,
  tokenHash: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE refresh_tokens SET superseded = true WHERE token_hash = $1',
    [tokenHash],
  );
}

export function deleteRefreshTokenFamily(
  db: Database,
  tokenHash: string,
): Promise<void> {
  return executeStatement(
    db,
    `DELETE FROM refresh_tokens
     WHERE family_id = (SELECT family_id FROM refresh_tokens WHERE token_hash = $1)`,
    [tokenHash],
  );
}
