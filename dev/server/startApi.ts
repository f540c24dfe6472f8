import {runScript} from '@tramo/server/app/cli/script.ts';
import {readDevSettings} from './devSettings.ts';
import {startLocalServer} from './startLocalServer.ts';

runScript(async () => {
  const {DATABASE_URL, MEDIA_DIRECTORY, API_HOST, PORT, METRO_PORT} =
    readDevSettings();
  await startLocalServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    host: API_HOST,
    port: PORT,
    allowedOrigins: ['localhost', '127.0.0.1'].map(
      host => `http://${host}:${METRO_PORT}`,
    ),
  });
  console.log(`Listening on ${API_HOST}:${PORT}`);
});
