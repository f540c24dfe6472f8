import type {ApiKey, NewApiKey, Page, PageQuery} from '@tramo/domain';
import type {CompanyScope, TimedScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

const SELECT_ACTIVE_KEYS = `
  SELECT id, client_id, name, created_at, last_used_at,
         (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name
  FROM api_keys
  WHERE company_id = $1 AND active`;

interface KeyOwner {
  apiKeyId: string;
  companyId: string;
  clientId: string;
}

export function getApiKey(scope: CompanyScope, id: string): Promise<ApiKey> {
  return queryRecord(scope, 'API key', id, `${SELECT_ACTIVE_KEYS} AND id = $2`);
}

export async function listApiKeys(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<ApiKey>> {
  const rows = await queryRows<ApiKey>(
    db,
    `${SELECT_ACTIVE_KEYS}
       AND ($2::uuid IS NULL OR creation_order < (SELECT creation_order FROM api_keys WHERE company_id = $1 AND id = $2))
     ORDER BY creation_order DESC
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** It runs before a company is known, so it takes no company scope. */
export function findKeyOwner(
  db: Database,
  keyHash: string,
): Promise<KeyOwner | undefined> {
  return queryOptionalRow(
    db,
    'SELECT id AS api_key_id, company_id, client_id FROM api_keys WHERE key_hash = $1 AND active',
    [keyHash],
  );
}

export function insertApiKey(
  {db, companyId, now}: TimedScope,
  {id, clientId, name, keyHash}: NewApiKey & {id: string; keyHash: string},
): Promise<void> {
  return executeStatement(
    db,
    'INSERT INTO api_keys (company_id, id, client_id, name, key_hash, created_at) VALUES ($1, $2, $3, $4, $5, $6)',
    [companyId, id, clientId, name, keyHash, now],
  );
}

/** Writes at most once a second, so that a key's parallel requests do not queue for its row. */
export function updateLastUse(
  {db, companyId, now}: TimedScope,
  id: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE api_keys SET last_used_at = $3
     WHERE company_id = $1 AND id = $2 AND (last_used_at IS NULL OR last_used_at + interval '1 second' <= $3)`,
    [companyId, id, now],
  );
}

export function updateApiKeyAsRevoked(
  {db, companyId}: CompanyScope,
  id: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE api_keys SET active = false WHERE company_id = $1 AND id = $2',
    [companyId, id],
  );
}
