import {DomainError, type Credentials, type Session} from '@tramo/domain';
import type {ServerDependencies} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import {lockCredentials} from './accountQueries.ts';
import {assertSignInTarget, type SignInTarget} from './assertSignInTarget.ts';
import {issueSession} from './issueSession.ts';
import {verifyCredentials} from './verifyCredentials.ts';

export async function signIn(
  dependencies: ServerDependencies,
  credentials: Credentials,
  clientAddress: string,
  target: SignInTarget,
): Promise<Session> {
  const match = await verifyCredentials(
    dependencies,
    credentials,
    clientAddress,
  );
  return runTransaction(dependencies.pool, async db => {
    if (!match || !(await lockCredentials(db, match))) {
      throw new DomainError(
        'invalid_credentials',
        'The email or the password is incorrect',
      );
    }
    const session = await issueSession(dependencies, db, match.id);
    assertSignInTarget(dependencies, session.user, target);
    return session;
  });
}
