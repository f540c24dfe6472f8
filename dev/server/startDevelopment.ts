import {execFileSync} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';
import {runScript} from '@tramo/server/cli/script.ts';
import concurrently from 'concurrently';
import {TEST_LOGINS, TEST_PASSWORD} from '../sample/testLogins.ts';
import {readDevSettings} from './devSettings.ts';
import {prepareSampleDatabase} from './seed/prepareSampleDatabase.ts';

const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('--lan requires a network interface with an IPv4 address');
  }
  return lanInterface.address;
}

/** The JavaScript of a debug build must see the key that its native build contains. */
function readGoogleMapsApiKey(): string {
  return execFileSync(
    process.execPath,
    ['scripts/printBuildSetting.cjs', 'googleMapsApiKey'],
    {encoding: 'utf8'},
  );
}

runScript(async () => {
  const {lan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
  const settings = readDevSettings();
  await prepareSampleDatabase(settings);

  const host = lan ? findLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${settings.PORT}`;
  console.log(
    [
      '',
      `Browser preview  http://localhost:${settings.METRO_PORT}`,
      `Metro (phone)    http://${lan ? host : 'localhost'}:${settings.METRO_PORT}`,
      `API              ${apiUrl}`,
      'Files to import  dev/sample/files',
      '',
      `Test logins (password: ${TEST_PASSWORD})`,
      ...Object.values(TEST_LOGINS).map(
        ({role, email}) => `  ${role.padEnd(12)}${email}`,
      ),
      '',
    ].join('\n'),
  );

  const {result} = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false dev/server/startApi.ts',
        env: {API_HOST: lan ? '0.0.0.0' : host},
      },
      {
        name: 'metro',
        command: `expo start dev --web --port ${settings.METRO_PORT} ${lan ? '--lan' : '--localhost'}`,
        env: {
          ...OFFLINE_EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: readGoogleMapsApiKey(),
        },
      },
    ],
    {killOthersOn: ['failure', 'success']},
  );
  // A failed process has already printed its own error.
  await result.catch(() => process.exit(1));
});
