import {runScript} from '@tramo/server/app/cli/script.ts';
import {jobs} from '@tramo/server/app/jobs.ts';
import {startJobRunner} from '@tramo/server/platform/jobs/startJobRunner.ts';
import {readDevSettings} from './devSettings.ts';
import {startLocalServer} from './startLocalServer.ts';
import {startSampleReceiver} from './startSampleReceiver.ts';

runScript(async () => {
  const {
    DATABASE_URL,
    MEDIA_DIRECTORY,
    API_HOST,
    PUBLIC_URL,
    PORT,
    METRO_PORT,
  } = readDevSettings();
  const {dependencies} = await startLocalServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    host: API_HOST,
    port: PORT,
    publicUrl: PUBLIC_URL,
    allowedOrigins: ['localhost', '127.0.0.1'].map(
      host => `http://${host}:${METRO_PORT}`,
    ),
  });
  await startSampleReceiver(dependencies.pool);
  await startJobRunner(dependencies, jobs);
  console.log(`Listening on ${API_HOST}:${PORT}`);
});
