import type {Company, User} from '@tramo/domain';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../platform/db/query.ts';
import {
  addLocalDate,
  COMPANY_JSON,
  type StoredCompany,
} from '../companies/companyQueries.ts';
import {USER_COLUMNS} from '../users/userQueries.ts';

// These queries run before a company is known, so they take no company scope.

export interface Account {
  user: User;
  company: Company;
  passwordVersion: number;
}

export interface StoredCredentials extends Pick<
  User,
  'id' | 'companyId' | 'email' | 'active'
> {
  passwordHash: string;
}

export async function findAccount(
  db: Database,
  userId: string,
  now: Date,
): Promise<Account | undefined> {
  const row = await queryOptionalRow<
    User & {company: StoredCompany; passwordVersion: number}
  >(
    db,
    `SELECT ${USER_COLUMNS}, password_version,
            (SELECT ${COMPANY_JSON} FROM companies WHERE id = users.company_id) AS company
     FROM users
     WHERE id = $1`,
    [userId],
  );
  if (!row) {
    return undefined;
  }
  const {company, passwordVersion, ...user} = row;
  return {user, company: addLocalDate(company, now), passwordVersion};
}

export function findCredentials(
  db: Database,
  email: string,
): Promise<StoredCredentials | undefined> {
  return queryOptionalRow(
    db,
    'SELECT id, company_id, email, active, password_hash FROM users WHERE lower(email) = lower($1)',
    [email],
  );
}

/** Locks the user's row. Returns false when the password has changed since the credentials were read. */
export async function lockCredentials(
  db: Database,
  {id, passwordHash}: StoredCredentials,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [id, passwordHash],
  );
  return row !== undefined;
}

export function updatePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE users SET password_hash = $2, password_version = password_version + 1 WHERE id = $1',
    [userId, passwordHash],
  );
}
