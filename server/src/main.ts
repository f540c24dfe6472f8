import {parseSettings, runScript} from './cli/script.ts';
import {createServer} from './createServer.ts';
import {applyMigrations} from './db/applyMigrations.ts';
import {createPool} from './db/createPool.ts';
import {serverEnvironmentSchema} from './environment.ts';
import {createGeocoder} from './geocoding/createGeocoder.ts';
import {startListening} from './http/startListening.ts';
import {createLogger} from './lib/createLogger.ts';
import {createMediaStore} from './media/createMediaStore.ts';
import {createWorkerPool} from './workers/createWorkerPool.ts';

runScript(async () => {
  const {DATABASE_URL, TOKEN_SECRET, MEDIA_DIRECTORY, HOST, PORT} =
    parseSettings(serverEnvironmentSchema, process.env);
  const logger = createLogger('info');
  const pool = createPool(DATABASE_URL, logger);
  await applyMigrations(pool);

  const server = createServer({
    pool,
    logger,
    mediaStore: createMediaStore(MEDIA_DIRECTORY),
    geocoder: createGeocoder(pool),
    workerPool: createWorkerPool(),
    clock: {now: () => new Date()},
    tokenSecret: TOKEN_SECRET,
  });
  const port = await startListening(server, HOST, PORT);
  logger.info({host: HOST, port}, 'Tramo API is listening');
});
