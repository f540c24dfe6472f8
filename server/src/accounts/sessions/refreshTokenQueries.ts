import type {ChangeMessage} from '@tramo/domain';
import {CHANGE_CHANNEL} from '../../platform/db/createChangePublisher.ts';
import {
  executeStatement,
  queryOptionalRow,
  queryValue,
  type Database,
} from '../../platform/db/query.ts';

// A transaction that writes a user's tokens first locks the user's row. Without that lock, a
// revocation would miss the successor that a concurrent refresh is inserting.

export interface RefreshTokenRecord {
  tokenHash: string;
  userId: string;
  familyId: string;
  parentHash: string | null;
}

/** Locks the token's user, then reads the token. */
export async function lockRefreshToken(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<(RefreshTokenRecord & {superseded: boolean}) | undefined> {
  await executeStatement(
    db,
    `SELECT id FROM users
     WHERE id = (SELECT user_id FROM refresh_tokens WHERE token_hash = $1)
     FOR NO KEY UPDATE`,
    [tokenHash],
  );
  return queryOptionalRow(
    db,
    `SELECT token_hash, user_id, family_id, parent_hash, superseded
     FROM refresh_tokens
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export async function findRefreshTokenUserId(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{userId: string}>(
    db,
    'SELECT user_id FROM refresh_tokens WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  );
  return row?.userId;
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

export function hasRefreshTokenFamily(
  db: Database,
  familyId: string,
): Promise<boolean> {
  return queryValue(
    db,
    'SELECT EXISTS (SELECT FROM refresh_tokens WHERE family_id = $1)',
    [familyId],
  );
}

/** Makes every server check the user's sockets at the commit. It needs no `ChangePublisher`, which a script lacks. */
function announceEndedSessions(db: Database, userId: string): Promise<void> {
  const message: ChangeMessage = {type: 'sessions_ended', userId};
  return executeStatement(
    db,
    `SELECT pg_notify($2, json_build_object('companyId', company_id, 'message', $3::json)::text)
     FROM users WHERE id = $1`,
    [userId, CHANGE_CHANNEL, message],
  );
}

export async function deleteRefreshTokenFamily(
  db: Database,
  {familyId, userId}: RefreshTokenRecord,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM refresh_tokens WHERE family_id = $1',
    [familyId],
  );
  await announceEndedSessions(db, userId);
}

/** Deletes the user's tokens, except the family of `keptTokenHash`. */
export async function deleteUserRefreshTokens(
  db: Database,
  userId: string,
  keptTokenHash?: string,
): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM refresh_tokens
     WHERE user_id = $1
       AND family_id IS DISTINCT FROM (SELECT family_id FROM refresh_tokens WHERE token_hash = $2)`,
    [userId, keptTokenHash],
  );
  await announceEndedSessions(db, userId);
}

export function deleteExpiredRefreshTokens(
  db: Database,
  now: Date,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM refresh_tokens WHERE expires_at <= $1',
    [now],
  );
}
