import {webhookEndpoints} from '@tramo/domain';
import {deleteExpiredDeliveries} from '@tramo/server/clients/webhooks/deliveryQueries.ts';
import {sendWebhooksJob} from '@tramo/server/clients/webhooks/sendWebhooks.ts';
import {acquireLease} from '@tramo/server/clients/webhooks/webhookQueries.ts';
import {startJobRunner} from '@tramo/server/platform/jobs/startJobRunner.ts';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  createReceivedShipment,
  createWebhook,
  enqueueTestDelivery,
  listDeliveries,
  listItems,
} from '../../support/builders.ts';
import {runQueuedJobs} from '../../support/runQueuedJobs.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {DAY_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';
import {sendDueDeliveries, startReceiver} from '../../support/webhooks.ts';

const POLL_OPTIONS = {timeout: 8000};

// A job runner takes the jobs of every company, so these tests have a database of their own.
let server;
let company;

beforeAll(async () => {
  server = await startIsolatedServer();
});

beforeEach(async () => {
  await server.dependencies.pool.query(
    'DELETE FROM webhooks; DELETE FROM pgboss.job',
  );
  company = await createTestCompany(server);
});

afterAll(() => server.stopServer());

/** Enqueues a delivery to a receiver that answers its first `failureCount` requests with 500. */
async function enqueueFailingDelivery(failureCount) {
  const receiver = await startReceiver(response =>
    response
      .writeHead(receiver.requests.length > failureCount ? 200 : 500)
      .end(),
  );
  const webhook = await createWebhook(company, {url: receiver.url});
  return {
    receiver,
    webhook,
    delivery: await enqueueTestDelivery(company, webhook),
  };
}

/** Makes every attempt without waiting for it, and returns the delay of each retry's job in seconds. */
async function runAllAttempts() {
  const {pool} = server.dependencies;
  const delays = [];
  while ((await runQueuedJobs(server, company, sendWebhooksJob)) > 0) {
    const {rows} = await pool.query(
      'SELECT extract(epoch FROM start_after - created_on)::integer AS delay FROM pgboss.job',
    );
    delays.push(...rows.map(row => row.delay));
    await pool.query(
      "UPDATE webhook_deliveries SET next_attempt_at = now() WHERE status = 'pending'",
    );
  }
  return delays;
}

test('a failed attempt shows its response, and marks the webhook as failing', async () => {
  const {webhook} = await enqueueFailingDelivery(1);

  await sendDueDeliveries(server, company);

  expect(await listDeliveries(company, webhook)).toMatchObject([
    {
      status: 'pending',
      attemptCount: 1,
      responseStatus: 500,
      failure: 'error_status',
    },
  ]);
  expect(await listItems(company, webhookEndpoints.list)).toMatchObject([
    {isFailing: true},
  ]);
});

test('every attempt has the same id, until one succeeds', async () => {
  const {receiver, delivery} = await enqueueFailingDelivery(2);

  await runAllAttempts();

  expect(receiver.requests.map(({headers}) => headers['webhook-id'])).toEqual(
    Array(3).fill(delivery.id),
  );
});

test('retries start after 5 seconds and back off for 3 days', async () => {
  const {webhook} = await enqueueFailingDelivery(Infinity);

  const delays = await runAllAttempts();

  const totalMs = 1000 * delays.reduce((sum, delay) => sum + delay);
  expect(delays[0]).toBe(5);
  expect(delays).toEqual(delays.toSorted((first, second) => first - second));
  expect(totalMs / DAY_MS).toBeCloseTo(3);
  expect(await listDeliveries(company, webhook)).toMatchObject([
    {status: 'failed', nextAttemptAt: null},
  ]);
});

test('Resend sends a delivery whose retries have ended', async () => {
  const {webhook, delivery} = await enqueueFailingDelivery(13);
  await runAllAttempts();

  await company.admin.request(webhookEndpoints.resendDelivery, {
    params: delivery,
  });
  await sendDueDeliveries(server, company);

  expect(await listDeliveries(company, webhook)).toMatchObject([
    {id: delivery.id, status: 'succeeded', attemptCount: 14},
  ]);
});

test("a killed run's lease ends", async () => {
  const {receiver, webhook} = await enqueueFailingDelivery(0);
  await acquireLease(
    {db: server.dependencies.pool, companyId: company.id},
    webhook.id,
    0,
  );

  await sendDueDeliveries(server, company);

  expect(receiver.listEvents()).toMatchObject([{type: 'webhook.test'}]);
});

test('an event that occurs while its receiver is busy is sent afterwards', async () => {
  const receiver = await startReceiver(async response => {
    if (receiver.requests.length === 1) {
      await createReceivedShipment(company);
      await sendDueDeliveries(server, company);
    }
    response.end();
  });
  await enqueueTestDelivery(
    company,
    await createWebhook(company, {url: receiver.url}),
  );

  await sendDueDeliveries(server, company);

  expect(receiver.listEvents().map(event => event.type)).toEqual([
    'webhook.test',
    'shipment.received',
  ]);
});

test('a receiver that does not respond delays no other, however many jobs it has', async () => {
  const stopJobRunner = await startJobRunner(server.dependencies, [
    {...sendWebhooksJob, concurrency: 2},
  ]);
  onTestFinished(stopJobRunner);
  const slowReceiver = await startReceiver(() => undefined);
  const slowWebhook = await createWebhook(company, {url: slowReceiver.url});
  for (let index = 0; index < 5; index++) {
    await createReceivedShipment(company);
  }
  await expect.poll(() => slowReceiver.requests, POLL_OPTIONS).not.toEqual([]);
  const receiver = await startReceiver();

  await enqueueTestDelivery(
    company,
    await createWebhook(company, {url: receiver.url}),
  );

  await expect.poll(() => receiver.requests, POLL_OPTIONS).toHaveLength(1);
  expect(await listDeliveries(company, slowWebhook)).toMatchObject(
    Array(5).fill({attemptCount: 0}),
  );
  await company.admin.request(webhookEndpoints.delete, {params: slowWebhook});
});

test.for([
  [29, 1],
  [31, 0],
])(
  'a finished delivery is kept for 30 days: after %i days, %i remain',
  async ([dayCount, expectedCount]) => {
    const {webhook} = await enqueueFailingDelivery(0);
    await sendDueDeliveries(server, company);
    const {pool, clock} = server.dependencies;

    await deleteExpiredDeliveries(
      pool,
      new Date(clock.now().getTime() + dayCount * DAY_MS),
    );

    expect(await listDeliveries(company, webhook)).toHaveLength(expectedCount);
  },
);
