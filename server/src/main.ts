import {parseSettings, runScript} from './cli/script.ts';
import {createDependencies} from './createDependencies.ts';
import {createServer} from './createServer.ts';
import {applyMigrations} from './db/applyMigrations.ts';
import {serverEnvironmentSchema} from './environment.ts';
import {createLogger} from './lib/createLogger.ts';

runScript(async () => {
  const {DATABASE_URL, TOKEN_SECRET, MEDIA_DIRECTORY, HOST, PORT} =
    parseSettings(serverEnvironmentSchema, process.env);
  const logger = createLogger('info');
  const dependencies = createDependencies({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    tokenSecret: TOKEN_SECRET,
    logger,
  });
  await applyMigrations(dependencies.pool);

  const port = await createServer(dependencies).startListening(HOST, PORT);
  logger.info({host: HOST, port}, 'Tramo API is listening');
});
