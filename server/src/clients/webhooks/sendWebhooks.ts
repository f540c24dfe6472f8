import {getElement, getRetryDelaySeconds, groupBy} from '@tramo/domain';
import {Webhook as WebhookSigner} from 'standardwebhooks';
import type {CompanyScope, ServerDependencies} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import type {Job} from '../../platform/jobs/job.ts';
import {enqueueJobs} from '../../platform/jobs/jobQueries.ts';
import {listTrackingUrls} from '../../shipments/tracking/trackingLinks.ts';
import {
  listDueDeliveries,
  updateDeliveryAttempts,
  type Attempt,
  type DueDelivery,
} from './deliveryQueries.ts';
import {
  ATTEMPT_TIMEOUT_SECONDS,
  postWebhook,
  type AttemptResult,
  type WebhookRequest,
} from './postWebhook.ts';
import {acquireLease, releaseLease, type Receiver} from './webhookQueries.ts';

const BATCH_SIZE = 20;
const LEASE_SECONDS = 2 * ATTEMPT_TIMEOUT_SECONDS;

interface WebhookPayload {
  companyId: string;
  webhookId: string;
}

/**
 * Sends one batch of a webhook's due deliveries. Only the run that holds the webhook's lease sends, so a slow
 * receiver occupies one run, however many deliveries wait for it.
 */
export const sendWebhooksJob: Job<WebhookPayload> = {
  name: 'send-webhooks',
  // Several times a company's limit of webhooks. A run that waits for a receiver holds no database connection.
  concurrency: 1000,
  // These retries are for a killed process or a database error. Each starts after the failed run's lease has ended.
  options: {
    expireInSeconds: LEASE_SECONDS,
    retryDelay: LEASE_SECONDS,
    retryLimit: 1000,
  },
  async run(dependencies, {companyId, webhookId}) {
    const {pool} = dependencies;
    const scope = {db: pool, companyId};
    const receiver = await acquireLease(scope, webhookId, LEASE_SECONDS);
    if (!receiver) {
      return;
    }

    const deliveries = selectOldestPerShipment(
      await listDueDeliveries(scope, webhookId, BATCH_SIZE),
    );
    const attempts = await sendBatch(dependencies, scope, receiver, deliveries);
    await runTransaction(pool, db =>
      recordAttempts({db, companyId}, webhookId, attempts),
    );
    await releaseLease(scope, webhookId);

    // This read follows the release, so it also finds the deliveries of each run that could not acquire the lease.
    const [nextDelivery] = await listDueDeliveries(scope, webhookId, 1);
    if (nextDelivery) {
      await scheduleSending(scope, [webhookId]);
    }
  },
};

export function scheduleSending(
  {db, companyId}: CompanyScope,
  webhookIds: string[],
  delaySeconds = 0,
): Promise<void> {
  return enqueueJobs(
    db,
    sendWebhooksJob,
    [...new Set(webhookIds)].map(webhookId => ({companyId, webhookId})),
    delaySeconds,
  );
}

/** A batch is sent in parallel, which would reorder two events of one shipment. */
function selectOldestPerShipment(deliveries: DueDelivery[]): DueDelivery[] {
  const groups = groupBy(deliveries, ({shipment}) => shipment?.shipmentId);
  return [...groups.values()].map(group => getElement(group, 0));
}

/** The link is read at each attempt, because it can be replaced or end, and a shipment can move to another client. */
async function sendBatch(
  dependencies: ServerDependencies,
  scope: CompanyScope,
  receiver: Receiver,
  deliveries: DueDelivery[],
): Promise<Attempt[]> {
  const trackingUrls = await listTrackingUrls(
    {...scope, dependencies, now: dependencies.clock.now()},
    deliveries
      .filter(delivery => delivery.currentClientId === receiver.clientId)
      .flatMap(delivery => delivery.shipment?.shipmentId ?? []),
  );
  return Promise.all(
    deliveries.map(async delivery => {
      const request = buildRequest(receiver, delivery, trackingUrls);
      return buildAttempt(delivery, await postWebhook(dependencies, request));
    }),
  );
}

function buildRequest(
  {url, signingSecret}: Receiver,
  {id, type, shipment, createdAt}: DueDelivery,
  trackingUrls: Map<string, string>,
): WebhookRequest {
  const data = shipment
    ? {...shipment, trackingUrl: trackingUrls.get(shipment.shipmentId) ?? null}
    : {};
  const body = JSON.stringify({type, timestamp: createdAt, data});
  // The receiver compares this time with its own clock.
  const sentAt = new Date();
  return {
    url,
    body,
    headers: {
      'content-type': 'application/json',
      'user-agent': 'Tramo',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new WebhookSigner(signingSecret).sign(
        id,
        sentAt,
        body,
      ),
    },
  };
}

function buildAttempt(
  {id, attemptCount}: DueDelivery,
  result: AttemptResult,
): Attempt {
  if (result.failure === null) {
    return {id, ...result, status: 'succeeded', retryDelaySeconds: null};
  }
  const retryDelaySeconds = getRetryDelaySeconds(attemptCount + 1);
  const status = retryDelaySeconds === null ? 'failed' : 'pending';
  return {id, ...result, status, retryDelaySeconds};
}

async function recordAttempts(
  scope: CompanyScope,
  webhookId: string,
  attempts: Attempt[],
): Promise<void> {
  await updateDeliveryAttempts(scope, attempts);
  const delays = attempts.flatMap(attempt => attempt.retryDelaySeconds ?? []);
  for (const delaySeconds of new Set(delays)) {
    await scheduleSending(scope, [webhookId], delaySeconds);
  }
}
