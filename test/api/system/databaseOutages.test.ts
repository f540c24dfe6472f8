import dns from 'node:dns';
import {syncBuiltinESMExports} from 'node:module';
import os from 'node:os';
import {listenForChanges} from '@tramo/server/app/live/listenForChanges.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {CHANGE_CHANNEL} from '@tramo/server/platform/db/createChangePublisher.ts';
import {createPool} from '@tramo/server/platform/db/createPool.ts';
import {isDatabaseUnavailable} from '@tramo/server/platform/db/isDatabaseUnavailable.ts';
import {runTransaction} from '@tramo/server/platform/db/runTransaction.ts';
import pg from 'pg';
import {
  afterEach,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  getHealthStatus,
  getWriteStatus,
} from '../../../bench/faults/outageProbes.ts';
import {
  makeDatabaseReadOnly,
  makeDatabaseWritable,
} from '../../../bench/faults/readOnlyDatabase.ts';
import {startDatabaseProxy} from '../../../bench/faults/startDatabaseProxy.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {startRealServer} from '../../support/startRealServer.ts';
import {createTestCompany} from '../../support/testCompany.ts';

const logger = createLogger('silent');

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  syncBuiltinESMExports();
});

describe('after a failover that resets no connection', () => {
  async function connectThroughProxy(limits) {
    const proxy = await startDatabaseProxy(inject('databaseUrl'));
    const pool = createPool(proxy.databaseUrl, logger, limits);
    onTestFinished(() => {
      proxy.stopProxy();
      return pool.end();
    });
    return {proxy, pool};
  }

  test('a transaction times out, and its connection leaves the pool', async () => {
    const {proxy, pool} = await connectThroughProxy({query_timeout: 100});
    (await pool.connect()).release();
    proxy.freezeConnections();

    await expect(runTransaction(pool, async () => {})).rejects.toSatisfy(
      isDatabaseUnavailable,
    );
    expect(pool.totalCount).toBe(0);
  });

  test('a failed ROLLBACK does not hide the first error', async () => {
    const {pool} = await connectThroughProxy();

    const transaction = runTransaction(pool, () => {
      pool.destroyConnections();
      throw new Error('First error');
    });

    await expect(transaction).rejects.toThrow('First error');
  });

  test('the LISTEN probe replaces every connection', async () => {
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    const {proxy, pool} = await connectThroughProxy();
    const listener = {onChange: vi.fn(), onListen: vi.fn(), onResume: vi.fn()};
    const listening = new AbortController();
    onTestFinished(() => listening.abort());
    void listenForChanges({pool, logger}, listener, listening.signal);
    async function waitForChange(companyId) {
      const change = {companyId, message: {type: 'settings_changed'}};
      await expect
        .poll(async () => {
          await pool.query('SELECT pg_notify($1, $2)', [
            CHANGE_CHANNEL,
            JSON.stringify(change),
          ]);
          return listener.onChange.mock.calls;
        })
        .toContainEqual([change]);
    }
    await waitForChange('before');

    proxy.freezeConnections();
    vi.advanceTimersByTime(20_000);

    await expect.poll(() => listener.onResume).toHaveBeenCalled();
    await waitForChange('after');
  });
});

test('a read-only database gives 503 until it is writable again', async () => {
  const server = await startIsolatedServer({logger});
  onTestFinished(server.stopServer);
  const {admin} = await createTestCompany(server);
  const getStatuses = () =>
    Promise.all([getWriteStatus(admin), getHealthStatus(admin)]);

  await makeDatabaseReadOnly(server.databaseUrl);
  expect(await getStatuses()).toEqual([503, 503]);

  await makeDatabaseWritable(server.databaseUrl);
  await expect.poll(getStatuses).toEqual([201, 200]);
});

test.each(['ENOTFOUND', 'EAI_AGAIN'])(
  'a DNS failure with %s gives 503',
  async code => {
    const {lookup} = dns;
    vi.spyOn(dns, 'lookup').mockImplementation((hostname, ...parameters) =>
      hostname === 'database.invalid'
        ? setImmediate(
            parameters.at(-1),
            Object.assign(new Error(code), {code}),
          )
        : lookup(hostname, ...parameters),
    );
    const server = await startRealServer({
      databaseUrl: 'postgres://database.invalid/tramo',
      logger,
    });

    const {status} = await fetch(`${server.url}/health`).finally(
      server.stopServer,
    );

    expect(status).toBe(503);
  },
);

test('a pool is created under a UID that has no account', () => {
  const {user} = pg.defaults;
  onTestFinished(() => void (pg.defaults.user = user));
  pg.defaults.user = undefined;
  const getUserInfo = vi.spyOn(os, 'userInfo').mockImplementation(() => {
    throw new Error('uv_os_get_passwd returned ENOENT');
  });
  syncBuiltinESMExports();

  expect(() => createPool(inject('databaseUrl'), logger)).not.toThrow();
  expect(getUserInfo).toHaveBeenCalled();
});
