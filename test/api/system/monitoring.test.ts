import {randomUUID} from 'node:crypto';
import {shipmentEndpoints, userEndpoints} from '@tramo/domain';
import {createMetricsServer} from '@tramo/server/app/metrics/createMetricsServer.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {expect, inject, onTestFinished} from 'vitest';
import {replaceDatabaseName} from '../../../dev/server/databaseAdmin.ts';
import {test} from '../../support/apiTest.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {createTestCompany} from '../../support/testCompany.ts';

async function fetchMetrics(server, databaseUrl = inject('databaseUrl')) {
  const metricsServer = createMetricsServer(
    {...server.dependencies, logger: createLogger('silent')},
    databaseUrl,
  );
  const port = await metricsServer.startListening('127.0.0.1', 0);
  onTestFinished(() => metricsServer.stopListening());
  return (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
}

test('requests are counted by path pattern and status', async ({
  server,
  company,
}) => {
  const id = randomUUID();
  await company.admin.send(shipmentEndpoints.get, {params: {id}});

  const metrics = await fetchMetrics(server);

  expect(metrics).toContain(
    'tramo_http_request_duration_seconds_count{method="GET",route="/shipments/:id",status="404"}',
  );
  expect(metrics).not.toContain(id);
});

test('the metrics cover the pool, the queues and the event loop', async ({
  server,
}) => {
  const metrics = await fetchMetrics(server);

  expect(metrics.match(/^\w+/gm)).toEqual(
    expect.arrayContaining([
      'tramo_db_connections',
      'tramo_db_waiting_requests',
      'tramo_worker_waiting_tasks',
      'tramo_jobs',
      'nodejs_eventloop_lag_p99_seconds',
    ]),
  );
});

test('the metrics are served while the database is unavailable', async ({
  server,
}) => {
  const metrics = await fetchMetrics(
    server,
    replaceDatabaseName(inject('databaseUrl'), 'tramo_absent'),
  );

  expect(metrics).toMatch(/^tramo_db_connections/m);
  expect(metrics).not.toMatch(/^tramo_jobs/m);
});

test("the API's port does not serve the metrics", async ({server}) => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('the log line of a refused request names the company and the actor', async () => {
  const lines = [];
  const server = await startRealServer({
    databaseUrl: inject('databaseUrl'),
    logger: createLogger('info', {write: line => lines.push(JSON.parse(line))}),
  });
  onTestFinished(server.stopServer);
  const {id, driver} = await createTestCompany(server);

  await driver.send(userEndpoints.list);

  await expect
    .poll(() => lines.at(-1))
    .toMatchObject({
      companyId: id,
      actorId: driver.user.id,
      res: {statusCode: 403},
    });
});
