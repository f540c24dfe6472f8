import {
  DomainError,
  requireRecord,
  type NewUser,
  type Page,
  type User,
  type UserQuery,
} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {createPage, queryOptionalRow, queryRows} from '../db/query.ts';

export const USER_COLUMNS = `
  id, company_id, name, email, role, phone, active,
  to_lat_lng(return_lat, return_lng) AS return_point`;

export async function getUser(
  {db, companyId}: CompanyScope,
  userId: string,
): Promise<User> {
  const user = await queryOptionalRow<User>(
    db,
    `SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 AND id = $2`,
    [companyId, userId],
  );
  return requireRecord(user, 'user', userId);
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

export async function insertUser(
  {db, companyId}: CompanyScope,
  {name, email, role, phone, active, returnPoint}: Omit<NewUser, 'password'>,
  passwordHash: string,
): Promise<User> {
  const user = await queryOptionalRow<User>(
    db,
    `INSERT INTO users (company_id, name, email, role, phone, active, return_lat, return_lng, password_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (lower(email)) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [
      companyId,
      name,
      email,
      role,
      phone,
      active,
      returnPoint?.lat,
      returnPoint?.lng,
      passwordHash,
    ],
  );
  if (!user) {
    throw new DomainError('email_in_use', `Another user has email=${email}`, {
      fields: ['email'],
    });
  }
  return user;
}
