import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {
  authEndpoints,
  clientEndpoints,
  importEndpoints,
  LIVE_CLOSE_CODES,
  LIVE_PATH,
  systemEndpoints,
} from '@tramo/domain';
import {apiRouter} from '@tramo/server/app/apiRouter.ts';
import {removeExpiredRecords} from '@tramo/server/app/removeExpiredRecords.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {runTransaction} from '@tramo/server/platform/db/runTransaction.ts';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {WebSocket} from 'ws';
import {startServerProcess} from '../../../bench/support/startServerProcess.ts';
import {createHttpClient} from '../../../dev/http/createHttpClient.ts';
import {runWithPool} from '../../../dev/server/databaseAdmin.ts';
import {readManifestFixture} from '../../support/builders.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {DAY_MS, testClock} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// These tests cut connections and delete rows of every company, so they have a database of their own.
let server;

beforeAll(async () => {
  server = await startIsolatedServer({logger: createLogger('silent')});
});

afterAll(() => server.stopServer());

async function countRows(source) {
  const {rows} = await server.dependencies.pool.query(
    `SELECT count(*) FROM ${source}`,
  );
  return rows[0].count;
}

test('the OpenAPI document describes every endpoint that the server mounts', async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();

  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(operations.sort()).toEqual(
    apiRouter.map(({endpoint}) => `${endpoint.method} ${endpoint.path}`).sort(),
  );
});

test('a response is compressed and carries the request id and security headers', async () => {
  const response = await fetch(`${server.url}/openapi.json`, {
    headers: {'Accept-Encoding': 'gzip', 'X-Request-Id': 'proxy-1'},
  });
  await response.text();

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'x-request-id': 'proxy-1',
    'x-content-type-options': 'nosniff',
  });
});

test('a JSON body above 1 MB gets 413', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    body: JSON.stringify({email: 'a'.repeat(2 ** 20)}),
  });

  expect(response.status).toBe(413);
});

test('serves and listens again after its database connections are cut', async () => {
  const {admin, anonymous} = await createTestCompany(server);
  const socket = new WebSocket(server.url + LIVE_PATH);
  socket.on('open', () => socket.send(admin.session.accessToken));
  await once(socket, 'message');
  const socketClose = once(socket, 'close');

  await runWithPool(server.databaseUrl, pool =>
    pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
    ),
  );

  const [closeCode] = await socketClose;
  expect(closeCode).toBe(LIVE_CLOSE_CODES.reconnect);
  expect(await anonymous.request(systemEndpoints.getHealth)).toEqual({
    status: 'ok',
  });
});

test('SIGTERM lets a request in flight finish', async () => {
  // The process runs on the real clock, so its cleanup job ends the sessions of the test clock.
  const company = await createTestCompany(server);
  const serverProcess = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: tmpdir(),
  });
  const {accessToken} = await createHttpClient(serverProcess.url).request(
    authEndpoints.login,
    {body: company.admin.credentials},
  );
  const admin = createHttpClient(serverProcess.url, () => accessToken);

  // Holding the company's lock keeps the request in flight until the server has stopped listening.
  const {response, exit} = await runTransaction(
    server.dependencies.pool,
    async () => {
      const pendingResponse = admin.send(clientEndpoints.create, {
        body: {name: 'Globex'},
      });
      await expect
        .poll(() =>
          countRows(
            "pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
          ),
        )
        .toBe(1);
      const pendingExit = serverProcess.stopProcess('SIGTERM');
      await expect
        .poll(() => fetch(`${serverProcess.url}/health`).catch(() => 'refused'))
        .toBe('refused');
      return {response: pendingResponse, exit: pendingExit};
    },
    company.id,
  );

  expect((await response).status).toBe(201);
  await exit;
});

describe('the cleanup', () => {
  async function countRowsAfterCleanup(dayCount) {
    const {admin, client, id} = await createTestCompany(server);
    await admin.request(importEndpoints.create, {
      body: {clientId: client.id},
      file: readManifestFixture('clean.csv'),
      headers: {'Idempotency-Key': 'key-1'},
    });

    await removeExpiredRecords({
      ...server.dependencies,
      clock: {
        now: () => new Date(testClock.now().getTime() + dayCount * DAY_MS),
      },
    });

    return {
      idempotencyKeys: await countRows(
        `idempotency_keys WHERE actor_id = '${admin.user.id}'`,
      ),
      imports: await countRows(`import_batches WHERE company_id = '${id}'`),
      refreshTokens: await countRows(
        `refresh_tokens WHERE user_id = '${admin.user.id}'`,
      ),
    };
  }

  test.each([
    [1, {idempotencyKeys: 1, imports: 1, refreshTokens: 1}],
    [3, {idempotencyKeys: 0, imports: 1, refreshTokens: 1}],
    [8, {idempotencyKeys: 0, imports: 0, refreshTokens: 1}],
    [31, {idempotencyKeys: 0, imports: 0, refreshTokens: 0}],
  ])('after %i days leaves %j', async (dayCount, expectedCounts) => {
    expect(await countRowsAfterCleanup(dayCount)).toEqual(expectedCounts);
  });
});

test('an unreachable database gives 503 without its error text', async () => {
  const stoppedServer = await startRealServer({
    databaseUrl: server.databaseUrl,
  });
  await stoppedServer.stopServer();
  const unreachableUrl = `postgres://${new URL(stoppedServer.url).host}/tramo`;
  const {url, stopServer} = await startRealServer({
    databaseUrl: unreachableUrl,
    logger: createLogger('silent'),
  });
  onTestFinished(stopServer);

  const response = await fetch(`${url}/health`);

  expect([response.status, await response.json()]).toEqual([
    503,
    {
      error: {
        code: 'service_unavailable',
        message: expect.not.stringContaining('ECONNREFUSED'),
        details: {},
      },
    },
  ]);
});
