import type {Credentials} from '@tramo/domain';
import pLimit from 'p-limit';
import type {ServerDependencies} from '../../platform/context.ts';
import {findCredentials, type StoredCredentials} from './accountQueries.ts';
import {MAX_CONCURRENT_HASH_COUNT, verifyPassword} from './passwords.ts';
import {
  assertAttemptIsAllowed,
  deleteSignInFailures,
  insertSignInFailure,
} from './signInFailureQueries.ts';

// Attempts queue before the rate limit check. Otherwise a parallel burst of guesses would all
// pass the check before the first failure is recorded.
const limitAttempts = pLimit(MAX_CONCURRENT_HASH_COUNT);

/** Checks a password under the rate limit. Returns undefined for an unknown email or a wrong password. */
export function verifyCredentials(
  {pool, clock}: ServerDependencies,
  {email, password}: Credentials,
  clientAddress: string,
): Promise<StoredCredentials | undefined> {
  return limitAttempts(async () => {
    const attempt = {email, clientAddress, at: clock.now()};
    await assertAttemptIsAllowed(pool, attempt);

    const credentials = await findCredentials(pool, email);
    if (!(await verifyPassword(credentials?.passwordHash, password))) {
      await insertSignInFailure(pool, attempt);
      return undefined;
    }
    await deleteSignInFailures(pool, email, clientAddress);
    return credentials;
  });
}
