import {
  DomainError,
  type NewUser,
  type Page,
  type User,
  type UserQuery,
  type Workload,
} from '@tramo/domain';
import pg from 'pg';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  queryRow,
  queryRows,
  queryValue,
  serializeRows,
} from '../../platform/db/query.ts';
import {
  deleteIfUnreferenced,
  queryRecord,
} from '../../platform/db/queryRecord.ts';

const FIELD_COLUMNS =
  'name, email, role, client_id, phone, active, shift_start, shift_end, max_stop_count, max_weight_lb, max_volume_ft3';
const WRITTEN_COLUMNS = `${FIELD_COLUMNS}, return_lat, return_lng`;

export const USER_COLUMNS = `id, company_id, ${FIELD_COLUMNS}, to_lat_lng(return_lat, return_lng) AS return_point`;

export function getUser(scope: CompanyScope, userId: string): Promise<User> {
  return queryRecord(
    scope,
    'user',
    userId,
    `SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 AND id = $2`,
  );
}

export async function listUsers(
  {db, companyId}: CompanyScope,
  {role, cursor, limit}: UserQuery,
): Promise<Page<User>> {
  const rows = await queryRows<User>(
    db,
    `SELECT ${USER_COLUMNS}
     FROM users
     WHERE company_id = $1
       AND ($2::text IS NULL OR role = $2)
       AND ($3::uuid IS NULL OR (name, id) > (SELECT name, id FROM users WHERE company_id = $1 AND id = $3))
     ORDER BY name, id
     LIMIT $4 + 1`,
    [companyId, role, cursor, limit],
  );
  return createPage(rows, limit);
}

export function getWorkload(
  scope: CompanyScope,
  userId: string,
): Promise<Workload> {
  return queryRecord(
    scope,
    'user',
    userId,
    `SELECT (SELECT count(*) FROM routes WHERE company_id = $1 AND driver_id = $2 AND state <> 'closed') AS open_route_count
     FROM users
     WHERE company_id = $1 AND id = $2`,
  );
}

export function hasActiveAdmin({
  db,
  companyId,
}: CompanyScope): Promise<boolean> {
  return queryValue(
    db,
    "SELECT EXISTS (SELECT FROM users WHERE company_id = $1 AND role = 'admin' AND active)",
    [companyId],
  );
}

type UserFields = Omit<NewUser, 'password'>;

function serializeUser({returnPoint, ...user}: UserFields): string {
  return serializeRows([
    {...user, returnLat: returnPoint?.lat, returnLng: returnPoint?.lng},
  ]);
}

/** An email is unique across companies, so the index detects a conflict that the company's lock cannot. */
function rethrowEmailConflict(error: unknown, email: string): never {
  if (
    error instanceof pg.DatabaseError &&
    error.constraint === 'users_email_key'
  ) {
    throw new DomainError('email_in_use', `Another user has email=${email}`, {
      fields: ['email'],
    });
  }
  throw error;
}

export function insertUser(
  {db, companyId}: CompanyScope,
  user: UserFields,
  passwordHash: string,
): Promise<User> {
  return queryRow<User>(
    db,
    `INSERT INTO users (company_id, password_hash, ${WRITTEN_COLUMNS})
     SELECT $1, $2, ${WRITTEN_COLUMNS} FROM json_populate_recordset(NULL::users, $3)
     RETURNING ${USER_COLUMNS}`,
    [companyId, passwordHash, serializeUser(user)],
  ).catch((error: unknown) => rethrowEmailConflict(error, user.email));
}

export function updateUser(
  {db, companyId}: CompanyScope,
  user: User,
): Promise<User> {
  return queryRow<User>(
    db,
    `UPDATE users SET (${WRITTEN_COLUMNS}) = (SELECT ${WRITTEN_COLUMNS} FROM json_populate_recordset(NULL::users, $3))
     WHERE company_id = $1 AND id = $2
     RETURNING ${USER_COLUMNS}`,
    [companyId, user.id, serializeUser(user)],
  ).catch((error: unknown) => rethrowEmailConflict(error, user.email));
}

export function deleteUser(scope: CompanyScope, id: string): Promise<boolean> {
  return deleteIfUnreferenced(scope, 'users', id);
}
