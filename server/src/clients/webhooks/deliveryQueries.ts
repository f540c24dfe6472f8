import type {
  ClientStatusFacts,
  Page,
  PageQuery,
  WebhookDelivery,
  WebhookEventType,
  WebhookShipment,
} from '@tramo/domain';
import type {CompanyScope, TimedScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  extractColumns,
  queryRows,
  serializeRows,
  type Database,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';
import {CLIENT_STATUS_FACTS} from '../../shipments/tracking/clientStatusQueries.ts';

// `next_attempt_at` follows the database's clock, as the job that it waits for does.

interface NewDelivery {
  webhookId: string;
  type: WebhookEventType;
  shipment: WebhookShipment | null;
}

export interface DueDelivery extends Pick<
  WebhookDelivery,
  'id' | 'type' | 'attemptCount' | 'createdAt'
> {
  shipment: WebhookShipment | null;
  /** The client to whom the shipment belongs now. */
  currentClientId: string | null;
}

export interface Attempt extends Pick<
  WebhookDelivery,
  'id' | 'status' | 'responseStatus' | 'failure'
> {
  /** Null unless `status` is `pending`. */
  retryDelaySeconds: number | null;
}

interface SubscribedShipment extends Omit<
  WebhookShipment,
  'clientStatus' | 'occurredAt'
> {
  webhookId: string;
  facts: ClientStatusFacts;
}

/** Returns each of the shipments once per webhook of its client. */
export function listSubscribedShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<SubscribedShipment[]> {
  return queryRows(
    db,
    `SELECT webhooks.id AS webhook_id, shipments.id AS shipment_id, shipments.type AS shipment_type, tracking_code,
            original_code, state, remainder_of_id, ${CLIENT_STATUS_FACTS} AS facts
     FROM shipments
     JOIN webhooks USING (company_id, client_id)
     WHERE company_id = $1 AND shipments.id = ANY($2)`,
    [companyId, shipmentIds],
  );
}

export function insertDeliveries(
  {db, companyId, now}: TimedScope,
  deliveries: NewDelivery[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO webhook_deliveries (company_id, created_at, webhook_id, type, shipment)
     SELECT $1, $2, webhook_id, type, shipment FROM json_populate_recordset(NULL::webhook_deliveries, $3)`,
    [companyId, now, serializeRows(deliveries)],
  );
}

export async function listDeliveries(
  {db, companyId}: CompanyScope,
  webhookId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<WebhookDelivery>> {
  const rows = await queryRows<WebhookDelivery>(
    db,
    `SELECT id, type, shipment ->> 'trackingCode' AS tracking_code, status, attempt_count, response_status, failure,
            next_attempt_at, created_at
     FROM webhook_deliveries
     WHERE company_id = $1 AND webhook_id = $2
       AND ($3::uuid IS NULL
            OR creation_order < (SELECT creation_order FROM webhook_deliveries WHERE company_id = $1 AND id = $3))
     ORDER BY creation_order DESC
     LIMIT $4 + 1`,
    [companyId, webhookId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** Returns the oldest first. */
export function listDueDeliveries(
  {db, companyId}: CompanyScope,
  webhookId: string,
  limit: number,
): Promise<DueDelivery[]> {
  return queryRows(
    db,
    // Without MATERIALIZED, the planner can follow the index of the order through every finished delivery.
    `WITH due AS MATERIALIZED (
       SELECT id, type, shipment, attempt_count, created_at, creation_order FROM webhook_deliveries
       WHERE company_id = $1 AND webhook_id = $2 AND next_attempt_at <= now()
     )
     SELECT id, type, shipment, attempt_count, created_at,
            (SELECT client_id FROM shipments WHERE company_id = $1 AND id = (shipment ->> 'shipmentId')::uuid)
              AS current_client_id
     FROM due
     ORDER BY creation_order
     LIMIT $3`,
    [companyId, webhookId, limit],
  );
}

export function updateDeliveryAttempts(
  {db, companyId}: CompanyScope,
  attempts: Attempt[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE webhook_deliveries
     SET status = attempt.status, response_status = attempt.response_status, failure = attempt.failure,
         attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => retry_delay_seconds)
     FROM unnest($2::uuid[], $3::text[], $4::integer[], $5::text[], $6::integer[])
       AS attempt (id, status, response_status, failure, retry_delay_seconds)
     WHERE company_id = $1 AND webhook_deliveries.id = attempt.id`,
    [
      companyId,
      ...extractColumns(attempts, [
        'id',
        'status',
        'responseStatus',
        'failure',
        'retryDelaySeconds',
      ]),
    ],
  );
}

export function updateDeliveryAsDue(
  scope: CompanyScope,
  deliveryId: string,
): Promise<{webhookId: string}> {
  return queryRecord(
    scope,
    'webhook delivery',
    deliveryId,
    `UPDATE webhook_deliveries SET status = 'pending', next_attempt_at = now(), response_status = NULL, failure = NULL
     WHERE company_id = $1 AND id = $2
     RETURNING webhook_id`,
  );
}

export function deleteExpiredDeliveries(
  db: Database,
  now: Date,
): Promise<void> {
  return executeStatement(
    db,
    "DELETE FROM webhook_deliveries WHERE created_at < $1::timestamptz - interval '30 days' AND status <> 'pending'",
    [now],
  );
}
