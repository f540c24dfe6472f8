import type {IdempotencyKey, RequestContext} from '../context.ts';
import {executeStatement, queryOptionalRow, type Database} from './query.ts';

export function findStoredResult<Result>(
  {db, actor}: RequestContext,
  key: string,
): Promise<{requestHash: string; result: Result} | undefined> {
  return queryOptionalRow(
    db,
    'SELECT request_hash, result FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [actor.id, key],
  );
}

export function insertIdempotencyKey(
  {db, actor, now}: RequestContext,
  {key, requestHash}: IdempotencyKey,
  result: unknown,
): Promise<void> {
  return executeStatement(
    db,
    'INSERT INTO idempotency_keys (user_id, key, request_hash, result, created_at) VALUES ($1, $2, $3, $4, $5)',
    [actor.id, key, requestHash, JSON.stringify(result), now],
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
