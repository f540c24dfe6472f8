import {DomainError, type Credentials, type Session} from '@tramo/domain';
import type {ServerDependencies} from '../context.ts';
import {findCredentials} from './authQueries.ts';
import {issueSession} from './issueSession.ts';
import {verifyPassword} from './passwords.ts';

export async function signIn(
  dependencies: ServerDependencies,
  {email, password}: Credentials,
): Promise<Session> {
  const credentials = await findCredentials(dependencies.pool, email);
  if (
    !credentials ||
    !(await verifyPassword(credentials.passwordHash, password))
  ) {
    throw new DomainError(
      'invalid_credentials',
      'The email or the password is incorrect',
    );
  }
  return issueSession(dependencies, credentials.user);
}
