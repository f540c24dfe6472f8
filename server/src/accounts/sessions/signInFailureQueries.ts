import {DomainError} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import {
  executeStatement,
  queryRow,
  type Database,
} from '../../platform/db/query.ts';

const WINDOW_MINUTES = 15;

/** The lowest limit is per pair, so that one person's failures lock out nobody else on a shared network. */
const MAX_FAILURE_COUNTS = {emailAndAddress: 10, email: 100, address: 1000};

interface SignInAttempt {
  email: string;
  clientAddress: string;
  at: Date;
}

function hashEmail(email: string): string {
  return computeSha256(email.toLowerCase());
}

function getWindowStart(now: Date): Date {
  return new Date(now.getTime() - WINDOW_MINUTES * 60_000);
}

export async function assertAttemptIsAllowed(
  db: Database,
  {email, clientAddress, at}: SignInAttempt,
): Promise<void> {
  const failureCounts = await queryRow<typeof MAX_FAILURE_COUNTS>(
    db,
    `SELECT count(*) FILTER (WHERE email_hash = $1 AND client_address = $2) AS email_and_address,
            count(*) FILTER (WHERE email_hash = $1) AS email,
            count(*) FILTER (WHERE client_address = $2) AS address
     FROM sign_in_failures
     WHERE (email_hash = $1 OR client_address = $2) AND at > $3`,
    [hashEmail(email), clientAddress, getWindowStart(at)],
  );
  if (
    failureCounts.emailAndAddress >= MAX_FAILURE_COUNTS.emailAndAddress ||
    failureCounts.email >= MAX_FAILURE_COUNTS.email ||
    failureCounts.address >= MAX_FAILURE_COUNTS.address
  ) {
    throw new DomainError(
      'too_many_attempts',
      `Too many failed password attempts within windowMinutes=${WINDOW_MINUTES}`,
      {windowMinutes: WINDOW_MINUTES},
    );
  }
}

export async function insertSignInFailure(
  db: Database,
  {email, clientAddress, at}: SignInAttempt,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO sign_in_failures (email_hash, client_address, at) VALUES ($1, $2, $3)',
    [hashEmail(email), clientAddress, at],
  );
  await executeStatement(db, 'DELETE FROM sign_in_failures WHERE at <= $1', [
    getWindowStart(at),
  ]);
}

/** Without `clientAddress`, clears the email's failures from every address. */
export function deleteSignInFailures(
  db: Database,
  email: string,
  clientAddress?: string,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM sign_in_failures WHERE email_hash = $1 AND ($2::text IS NULL OR client_address = $2)',
    [hashEmail(email), clientAddress],
  );
}
