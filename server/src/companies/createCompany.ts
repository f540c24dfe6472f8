import {DEFAULT_FAILURE_REASONS, type NewUser, type User} from '@tramo/domain';
import type pg from 'pg';
import {hashPassword} from '../auth/passwords.ts';
import {runTransaction} from '../db/runTransaction.ts';
import {insertFailureReasons} from '../failure-reasons/failureReasonQueries.ts';
import {insertUser} from '../users/userQueries.ts';
import {insertCompany, type NewCompany} from './companyQueries.ts';

/** Creates a company with its default failure reasons, and returns its first admin. */
export async function createCompany(
  pool: pg.Pool,
  company: NewCompany,
  {name, email, password}: Pick<NewUser, 'name' | 'email' | 'password'>,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return runTransaction(pool, async db => {
    const scope = {db, companyId: await insertCompany(db, company)};
    await insertFailureReasons(scope, DEFAULT_FAILURE_REASONS[company.locale]);
    return insertUser(
      scope,
      {name, email, role: 'admin', phone: '', active: true, returnPoint: null},
      passwordHash,
    );
  });
}
