import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';
import {runScript} from '@tramo/server/app/cli/script.ts';
import concurrently from 'concurrently';
import {
  PORTAL_LOGIN,
  TEST_LOGINS,
  TEST_PASSWORD,
} from '../sample/testLogins.ts';
import {buildPreviewBundle} from './buildPreviewBundle.ts';
import {prepareDatabase} from './databaseAdmin.ts';
import {readDevSettings} from './devSettings.ts';
import {getMetroCommand} from './getMetroCommand.ts';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('--lan requires a network interface with an IPv4 address');
  }
  return lanInterface.address;
}

runScript(async () => {
  const {lan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
  const settings = readDevSettings();
  await prepareDatabase(settings.DATABASE_URL);

  const host = lan ? findLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${settings.PORT}`;
  const previewUrl = `http://localhost:${settings.METRO_PORT}`;
  console.log(
    [
      '',
      `Browser preview  ${previewUrl}`,
      `Metro (phone)    http://${lan ? host : 'localhost'}:${settings.METRO_PORT}`,
      `API              ${apiUrl}`,
      'Files to import  dev/sample/files',
      '',
      `Test logins (password: ${TEST_PASSWORD})`,
      ...Object.values(TEST_LOGINS).map(
        ({role, email}) => `  ${role.padEnd(12)}${email}`,
      ),
      `  portal      ${PORTAL_LOGIN.email}`,
      '',
    ].join('\n'),
  );

  const {result} = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false dev/server/startApi.ts',
        env: {
          API_HOST: lan ? '0.0.0.0' : host,
          PUBLIC_URL: settings.PUBLIC_URL ?? apiUrl,
        },
      },
      getMetroCommand({port: settings.METRO_PORT, apiUrl, lan}),
    ],
    {killOthersOn: ['failure', 'success']},
  );
  void buildPreviewBundle(previewUrl);
  // A failed process has already printed its own error.
  await result.catch(() => process.exit(1));
});
