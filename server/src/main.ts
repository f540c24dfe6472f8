import {once} from 'node:events';
import {parseSettings, runScript, runWithDatabase} from './app/cli/script.ts';
import {
  closeDependencies,
  createDependencies,
} from './app/createDependencies.ts';
import {
  createExpressApp,
  createServer,
  type HttpServer,
} from './app/createServer.ts';
import {serverEnvironmentSchema} from './app/environment.ts';
import {jobs} from './app/jobs.ts';
import {createMetricsServer} from './app/metrics/createMetricsServer.ts';
import {prepareMediaDirectory} from './app/prepareMediaDirectory.ts';
import previewImportTask from './imports/previewImportTask.ts';
import {createLogger} from './platform/createLogger.ts';
import {startJobRunner} from './platform/jobs/startJobRunner.ts';

/** Exceeds the grace period of the requests and jobs in flight. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

runScript(async () => {
  const environment = parseSettings(serverEnvironmentSchema, process.env);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);
  // Migrations get a connection of their own, without the timeouts of a request.
  await runWithDatabase(() => Promise.resolve());

  const logger = createLogger('info');
  const dependencies = createDependencies({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    tokenSecret: environment.TOKEN_SECRET,
    publicUrl: environment.PUBLIC_URL,
    webhookAllowedHosts: environment.WEBHOOK_ALLOWED_HOSTS,
    logger,
  });
  await dependencies.workerPool.loadTask(previewImportTask);
  const app = createExpressApp(dependencies, environment.TRUSTED_PROXY_COUNT);
  const server = createServer(dependencies, app);
  const shutdownSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const stopJobRunner = await startJobRunner(dependencies, jobs);
  let metricsServer: HttpServer | undefined;
  if (environment.METRICS_PORT !== undefined) {
    metricsServer = createMetricsServer(dependencies, environment.DATABASE_URL);
    await metricsServer.startListening(
      environment.METRICS_HOST,
      environment.METRICS_PORT,
    );
  }
  const port = await server.startListening(environment.HOST, environment.PORT);
  logger.info({host: environment.HOST, port}, 'Tramo API is listening');

  await shutdownSignal;
  logger.info('Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown exceeded timeoutMs=${SHUTDOWN_TIMEOUT_MS}`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([
    server.stopListening(),
    metricsServer?.stopListening(),
    stopJobRunner(),
  ]);
  await closeDependencies(dependencies);
});
