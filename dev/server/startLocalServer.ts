import {promisify} from 'node:util';
import type {ServerDependencies} from '@tramo/server/context.ts';
import {createServer} from '@tramo/server/createServer.ts';
import {createPool} from '@tramo/server/db/createPool.ts';
import {createGeocoder} from '@tramo/server/geocoding/createGeocoder.ts';
import {startListening} from '@tramo/server/http/startListening.ts';
import {createLogger} from '@tramo/server/lib/createLogger.ts';
import {createMediaStore} from '@tramo/server/media/createMediaStore.ts';
import {createWorkerPool} from '@tramo/server/workers/createWorkerPool.ts';

const DEV_TOKEN_SECRET = 'development-only-token-secret-000';

export interface LocalServerOptions extends Partial<ServerDependencies> {
  databaseUrl: string;
  mediaDirectory: string;
  host?: string;
  port?: number;
}

export interface LocalServer {
  url: string;
  dependencies: ServerDependencies;
  /** Fixes the server's clock; null returns it to the system time. */
  setTime: (time: Date | null) => void;
  stopServer: () => Promise<void>;
}

/** Runs the real server in this process, for development, seeding and tests. */
export async function startLocalServer({
  databaseUrl,
  mediaDirectory,
  host = '127.0.0.1',
  port = 0,
  logger = createLogger('error'),
  ...overrides
}: LocalServerOptions): Promise<LocalServer> {
  let fixedTime: Date | null = null;
  const pool = createPool(databaseUrl, logger);
  const dependencies: ServerDependencies = {
    pool,
    logger,
    mediaStore: createMediaStore(mediaDirectory),
    geocoder: createGeocoder(pool),
    workerPool: createWorkerPool(),
    clock: {now: () => fixedTime ?? new Date()},
    tokenSecret: DEV_TOKEN_SECRET,
    ...overrides,
  };
  const server = createServer(dependencies);

  return {
    url: `http://127.0.0.1:${await startListening(server, host, port)}`,
    dependencies,
    setTime(time) {
      fixedTime = time;
    },
    async stopServer() {
      await promisify(server.close.bind(server))();
      await dependencies.workerPool.stopWorkers();
      await pool.end();
    },
  };
}
