import type {CompanyScope, IdempotencyKey, RequestContext} from '../context.ts';
import {executeStatement, queryOptionalRow, type Database} from './query.ts';

export function findStoredResult<Result>(
  {db, actor}: RequestContext,
  key: string,
): Promise<
  {requestHash: string; result: Result; isErased: boolean} | undefined
> {
  return queryOptionalRow(
    db,
    'SELECT request_hash, result, is_erased FROM idempotency_keys WHERE actor_id = $1 AND key = $2',
    [actor.id, key],
  );
}

export function insertIdempotencyKey(
  {db, companyId, actor, now}: RequestContext,
  {key, requestHash}: IdempotencyKey,
  result: unknown,
): Promise<void> {
  return executeStatement(
    db,
    'INSERT INTO idempotency_keys (company_id, actor_id, key, request_hash, result, created_at) VALUES ($1, $2, $3, $4, $5, $6)',
    [companyId, actor.id, key, requestHash, JSON.stringify(result), now],
  );
}

/** Erases the stored responses that mention one of `recordIds`. The keys stay, so that a retry does not run twice. */
export function updateResultsAsErased(
  {db, companyId}: CompanyScope,
  recordIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE idempotency_keys SET result = NULL, is_erased = true
     WHERE company_id = $1 AND result::text ~ array_to_string($2::uuid[], '|')`,
    [companyId, recordIds],
  );
}

export function deleteExpiredIdempotencyKeys(
  db: Database,
  now: Date,
): Promise<void> {
  return executeStatement(
    db,
    "DELETE FROM idempotency_keys WHERE created_at < $1::timestamptz - interval '2 days'",
    [now],
  );
}
