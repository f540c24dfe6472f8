import {authEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createCredentials} from '../../support/testCompany.ts';
import {runNpmScript} from '../../support/runNpmScript.ts';

function readPrintedPassword(stdout) {
  return /: (\S+)\n$/.exec(stdout)[1];
}

test('server:start names a missing variable', async () => {
  const {exitCode, stderr} = await runNpmScript('server:start', [], {
    MEDIA_DIRECTORY: 'media',
  });

  expect({exitCode, stderr}).toEqual({
    exitCode: 1,
    stderr: 'TOKEN_SECRET: is not set\n',
  });
});

test('company:create prints a password with which the admin signs in', async ({
  company,
}) => {
  const {email} = createCredentials();

  const {stdout} = await runNpmScript('company:create', [
    '--name',
    'Envíos Sol',
    '--admin-email',
    email,
    '--country',
    'US',
    '--time-zone',
    'America/Puerto_Rico',
    '--depot=18.4,-66.1',
  ]);

  const session = await company.anonymous.request(authEndpoints.login, {
    body: {email, password: readPrintedPassword(stdout)},
  });
  expect(session).toMatchObject({
    user: {role: 'admin'},
    company: {name: 'Envíos Sol', homeDepot: {lat: 18.4, lng: -66.1}},
  });
});

test('user:reset-password prints a password with which the user signs in', async ({
  company,
}) => {
  const {email} = company.admin.user;

  const {stdout} = await runNpmScript('user:reset-password', [
    '--email',
    email,
  ]);

  const response = await company.anonymous.send(authEndpoints.login, {
    body: {email, password: readPrintedPassword(stdout)},
  });
  expect(response.status).toBe(200);
});

test('user:reset-password names an unknown email', async () => {
  const result = await runNpmScript('user:reset-password', [
    '--email',
    'nobody@test.example',
  ]);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'No user has email=nobody@test.example\n',
  });
});
