import {once} from 'node:events';
import {
  authEndpoints,
  LIVE_CLOSE_CODES,
  LIVE_PATH,
  userEndpoints,
} from '@tramo/domain';
import {expect, inject} from 'vitest';
import {WebSocket} from 'ws';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  sendProof,
  updateUser,
} from '../../support/builders.ts';
import {startRealServer} from '../../support/startRealServer.ts';

function signOut(company, {session: {refreshToken}}) {
  return company.anonymous.request(authEndpoints.logout, {
    body: {refreshToken},
  });
}

function resetPassword(company, {user}) {
  return company.admin.request(userEndpoints.resetPassword, {
    params: user,
    body: {password: 'a new passphrase'},
  });
}

async function reactivateUser(company, actor) {
  await updateUser(company, actor, {active: false});
  await updateUser(company, actor, {active: true});
}

test.for([
  ['a sign-out', signOut],
  ['a reactivation', reactivateUser],
])('both tokens are refused after %s', async ([, endSession], {company}) => {
  const {driver} = company;

  await endSession(company, driver);

  const responses = [
    await driver.send(authEndpoints.getUser),
    await driver.send(authEndpoints.refresh, {
      body: {refreshToken: driver.session.refreshToken},
    }),
  ];
  expect(responses.map(response => response.status)).toEqual([401, 401]);
});

test("a sign-out leaves the user's other session", async ({company}) => {
  const session = await company.anonymous.request(authEndpoints.login, {
    body: company.driver.credentials,
  });

  await signOut(company, {session});

  expect(await company.driver.request(authEndpoints.getUser)).toEqual(
    company.driver.user,
  );
});

test.for([
  ['a sign-out', signOut],
  ['a password reset', resetPassword],
])('%s closes the open socket', async ([, endSession], {company, server}) => {
  const socket = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH);
  await once(socket, 'open');
  socket.send(company.driver.session.accessToken);
  await once(socket, 'message');
  const closing = once(socket, 'close');

  await endSession(company, company.driver);

  expect((await closing)[0]).toBe(LIVE_CLOSE_CODES.tokenRejected);
});

test("a former driver's proof uploads after a change of role", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);
  await updateUser(company, company.driver, {role: 'dispatcher'});

  const {body} = await sendProof(company.driver, stop);

  expect(body.status).toBe('applied');
});

test("an office user cannot upload a proof for another's route", async ({
  company,
}) => {
  const stop = await createDispatchedStop(company);

  expect((await sendProof(company.dispatcher, stop)).status).toBe(403);
});

test.for([
  [undefined, 200],
  [0, 429],
])(
  'with trustedProxyCount=%s, a sign-in through a local proxy gets %i after the failures of another address',
  async ([trustedProxyCount, expectedStatus], {company, onTestFinished}) => {
    const server = await startRealServer({
      databaseUrl: inject('databaseUrl'),
      trustedProxyCount,
    });
    onTestFinished(server.stopServer);
    const {credentials} = company.driver;
    const sendLogin = (forwardedAddress, password) =>
      fetch(server.url + authEndpoints.login.path, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Forwarded-For': forwardedAddress,
        },
        body: JSON.stringify({...credentials, password}),
      });
    for (let index = 0; index < 10; index++) {
      await sendLogin('203.0.113.1', 'incorrect');
    }

    const {status} = await sendLogin('203.0.113.2', credentials.password);

    expect(status).toBe(expectedStatus);
  },
);
