import {DEFAULT_FAILURE_REASONS, type NewUser, type User} from '@tramo/domain';
import type pg from 'pg';
import {
  insertCompany,
  type NewCompany,
} from '../accounts/companies/companyQueries.ts';
import {getCountryDefaults} from '../accounts/companies/regionalCodes.ts';
import {hashPassword} from '../accounts/sessions/passwords.ts';
import {insertUser} from '../accounts/users/userQueries.ts';
import {runTransaction} from '../platform/db/runTransaction.ts';
import {insertFailureReasons} from './failure-reasons/failureReasonQueries.ts';

/** Stores a company with its default failure reasons, and returns its first admin. */
export function storeCompany(
  pool: pg.Pool,
  company: NewCompany,
  {name, email}: Pick<NewUser, 'name' | 'email'>,
  passwordHash: string,
): Promise<User> {
  const settings = {...getCountryDefaults(company.country), ...company};
  return runTransaction(pool, async db => {
    const scope = {db, companyId: await insertCompany(db, settings)};
    await insertFailureReasons(scope, DEFAULT_FAILURE_REASONS[company.locale]);
    return insertUser(
      scope,
      {name, email, role: 'admin', phone: '', active: true, returnPoint: null},
      passwordHash,
    );
  });
}

export async function createCompany(
  pool: pg.Pool,
  company: NewCompany,
  admin: Pick<NewUser, 'name' | 'email' | 'password'>,
): Promise<User> {
  return storeCompany(pool, company, admin, await hashPassword(admin.password));
}
