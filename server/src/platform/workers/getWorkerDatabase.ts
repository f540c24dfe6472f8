import type pg from 'pg';
import {Piscina} from 'piscina';
import {createLogger} from '../createLogger.ts';
import {createPool} from '../db/createPool.ts';
import {REQUEST_POOL_LIMITS} from '../db/requestPoolLimits.ts';
import type {WorkerData} from './workerTask.ts';

let pool: pg.Pool | undefined;

/** Returns this worker thread's own pool. A task only reads from it: writes need the company's lock. */
export function getWorkerDatabase(): pg.Pool {
  const {databaseUrl} = Piscina.workerData as WorkerData;
  // The main thread's pool already logs a lost database.
  pool ??= createPool(databaseUrl, createLogger('silent'), {
    ...REQUEST_POOL_LIMITS,
    max: 3,
    // No probe covers these connections, so they must expire soon after a failover.
    idleTimeoutMillis: 10_000,
  });
  return pool;
}
