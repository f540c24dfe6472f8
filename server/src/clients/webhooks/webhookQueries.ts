import type {NewWebhook, Page, PageQuery, Webhook} from '@tramo/domain';
import type {CompanyScope, TimedScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

const SELECT_WEBHOOKS = `
  SELECT id, client_id, url, created_at,
         (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name,
         (SELECT failure FROM webhook_deliveries
          WHERE company_id = $1 AND webhook_id = webhooks.id AND attempt_count > 0
          ORDER BY creation_order DESC LIMIT 1) IS NOT NULL AS is_failing
  FROM webhooks
  WHERE company_id = $1`;

export interface Receiver extends NewWebhook {
  signingSecret: string;
}

export function getWebhook(scope: CompanyScope, id: string): Promise<Webhook> {
  return queryRecord(scope, 'webhook', id, `${SELECT_WEBHOOKS} AND id = $2`);
}

export async function listWebhooks(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<Webhook>> {
  const rows = await queryRows<Webhook>(
    db,
    `${SELECT_WEBHOOKS}
       AND ($2::uuid IS NULL OR creation_order < (SELECT creation_order FROM webhooks WHERE company_id = $1 AND id = $2))
     ORDER BY creation_order DESC
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

export function countWebhooks({db, companyId}: CompanyScope): Promise<number> {
  return queryValue(db, 'SELECT count(*) FROM webhooks WHERE company_id = $1', [
    companyId,
  ]);
}

export function insertWebhook(
  {db, companyId, now}: TimedScope,
  {id, clientId, url, signingSecret}: Receiver & {id: string},
): Promise<void> {
  return executeStatement(
    db,
    'INSERT INTO webhooks (company_id, id, client_id, url, signing_secret, created_at) VALUES ($1, $2, $3, $4, $5, $6)',
    [companyId, id, clientId, url, signingSecret, now],
  );
}

export function deleteWebhook(
  {db, companyId}: CompanyScope,
  id: string,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM webhooks WHERE company_id = $1 AND id = $2',
    [companyId, id],
  );
}

/** Returns undefined while another run holds the lease, and for a deleted webhook. */
export function acquireLease(
  {db, companyId}: CompanyScope,
  id: string,
  durationSeconds: number,
): Promise<Receiver | undefined> {
  return queryOptionalRow(
    db,
    `UPDATE webhooks SET leased_until = now() + make_interval(secs => $3)
     WHERE company_id = $1 AND id = $2 AND (leased_until IS NULL OR leased_until <= now())
     RETURNING client_id, url, signing_secret`,
    [companyId, id, durationSeconds],
  );
}

export function releaseLease(
  {db, companyId}: CompanyScope,
  id: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE webhooks SET leased_until = NULL WHERE company_id = $1 AND id = $2',
    [companyId, id],
  );
}
