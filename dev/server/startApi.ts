import {PORTAL_PATH} from '@tramo/domain';
import {runScript} from '@tramo/server/app/cli/script.ts';
import {jobs} from '@tramo/server/app/jobs.ts';
import {startJobRunner} from '@tramo/server/platform/jobs/startJobRunner.ts';
import {readDevSettings} from './devSettings.ts';
import {findSampleTrackingUrl} from './findSampleTrackingUrl.ts';
import {seedEmptyDatabase} from './seed/seedEmptyDatabase.ts';
import {startLocalServer} from './startLocalServer.ts';
import {startSampleReceiver} from './startSampleReceiver.ts';

runScript(async () => {
  const settings = readDevSettings();
  await seedEmptyDatabase(settings);

  const {
    DATABASE_URL,
    MEDIA_DIRECTORY,
    API_HOST,
    PUBLIC_URL,
    PORT,
    METRO_PORT,
  } = settings;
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
  console.log(`Client portal  ${dependencies.publicUrl}${PORTAL_PATH}`);
  const trackingUrl = await findSampleTrackingUrl(dependencies);
  if (trackingUrl) {
    console.log(`Tracking link  ${trackingUrl}`);
  }
});
