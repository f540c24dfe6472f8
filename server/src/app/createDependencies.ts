import type {Logger} from 'pino';
import {enqueueWebhooks} from '../clients/webhooks/enqueueWebhooks.ts';
import {createGeocoder} from '../geocoding/createGeocoder.ts';
import type {ServerDependencies} from '../platform/context.ts';
import {createMediaStore} from '../platform/createMediaStore.ts';
import {createChangePublisher} from '../platform/db/createChangePublisher.ts';
import {createPool} from '../platform/db/createPool.ts';
import {REQUEST_POOL_LIMITS} from '../platform/db/requestPoolLimits.ts';
import {createRequestLimiter} from '../platform/http/createRequestLimiter.ts';
import {createRequestHistogram} from '../platform/http/requestMetrics.ts';
import {resolveHost} from '../platform/resolveHost.ts';
import {createWorkerPool} from '../platform/workers/createWorkerPool.ts';
import {authenticateCaller} from './authenticateCaller.ts';
import {createHealthCheck} from './createHealthCheck.ts';

const POOL_CLOSE_TIMEOUT_MS = 1000;

interface DependencySettings {
  databaseUrl: string;
  mediaDirectory: string;
  tokenSecret: string;
  publicUrl?: string;
  webhookAllowedHosts?: string[];
  logger: Logger;
}

export function createDependencies({
  databaseUrl,
  mediaDirectory,
  tokenSecret,
  publicUrl,
  webhookAllowedHosts = [],
  logger,
}: DependencySettings): ServerDependencies {
  const pool = createPool(databaseUrl, logger, REQUEST_POOL_LIMITS);
  const mediaStore = createMediaStore(mediaDirectory);
  return {
    pool,
    logger,
    requestHistogram: createRequestHistogram(),
    tokenSecret,
    publicUrl: publicUrl ?? null,
    webhookAllowedHosts,
    resolveHost,
    authenticateCaller,
    enqueueWebhooks,
    mediaStore,
    checkHealth: createHealthCheck(pool, mediaStore),
    requestLimiter: createRequestLimiter(),
    geocoder: createGeocoder(pool),
    workerPool: createWorkerPool({databaseUrl}),
    changePublisher: createChangePublisher(pool, logger),
    clock: {now: () => new Date()},
  };
}

export async function closeDependencies({
  changePublisher,
  workerPool,
  pool,
}: ServerDependencies): Promise<void> {
  await workerPool.stopWorkers();
  // A database that has stopped answering completes neither a query nor a close.
  setTimeout(() => pool.destroyConnections(), POOL_CLOSE_TIMEOUT_MS).unref();
  await changePublisher.flushChanges();
  await pool.end();
}
