import {authEndpoints, companyEndpoints, userEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {updateUser} from '../../support/builders.ts';
import {DAY_MS, MINUTE_MS} from '../../support/testClock.ts';
import {createCredentials} from '../../support/testCompany.ts';

function sendRefresh({anonymous}, refreshToken) {
  return anonymous.send(authEndpoints.refresh, {body: {refreshToken}});
}

function sendLogin({anonymous}, credentials) {
  return anonymous.send(authEndpoints.login, {body: credentials});
}

function guessPasswords(company, {email}, guessCount) {
  return Promise.all(
    Array.from({length: guessCount}, () =>
      sendLogin(company, {email, password: 'incorrect'}),
    ),
  );
}

test('refuses a wrong password with 401', async ({company}) => {
  const response = await sendLogin(company, {
    ...company.driver.credentials,
    password: 'incorrect',
  });

  expect(response).toMatchObject({
    status: 401,
    body: {error: {code: 'invalid_credentials'}},
  });
});

test('refuses a disabled user with 403', async ({company}) => {
  const credentials = createCredentials();
  await company.admin.request(userEndpoints.create, {
    body: {name: 'Former', role: 'driver', active: false, ...credentials},
  });

  const response = await sendLogin(company, credentials);

  expect(response).toMatchObject({
    status: 403,
    body: {error: {code: 'account_disabled'}},
  });
});

test('an access token expires after 15 minutes', async ({server, company}) => {
  server.advanceTime(15 * MINUTE_MS);

  expect((await company.driver.send(companyEndpoints.get)).status).toBe(401);
});

test('a refresh token stays valid when its response was lost', async ({
  company,
}) => {
  const {refreshToken} = company.driver.session;
  await sendRefresh(company, refreshToken);

  expect((await sendRefresh(company, refreshToken)).status).toBe(200);
});

test('reusing a refresh token after its successor revokes the family', async ({
  company,
}) => {
  const firstToken = company.driver.session.refreshToken;
  const secondToken = (await sendRefresh(company, firstToken)).body
    .refreshToken;
  const thirdToken = (await sendRefresh(company, secondToken)).body
    .refreshToken;

  await sendRefresh(company, firstToken);

  expect((await sendRefresh(company, thirdToken)).status).toBe(401);
});

test('signing out revokes the refresh token', async ({company}) => {
  const {refreshToken} = company.driver.session;

  await company.anonymous.request(authEndpoints.logout, {body: {refreshToken}});

  expect((await sendRefresh(company, refreshToken)).status).toBe(401);
});

test('an unknown email gets the same response as a wrong password', async ({
  company,
}) => {
  const [wrongPassword] = await guessPasswords(company, company.driver.user, 1);

  const unknownEmail = await sendLogin(company, createCredentials());

  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('a wrong password does not reveal that the account is disabled', async ({
  company,
}) => {
  await updateUser(company, company.driver, {active: false});

  const [response] = await guessPasswords(company, company.driver.user, 1);

  expect(response.body.error.code).toBe('invalid_credentials');
});

test('ten wrong passwords block the correct one, in any letter case of the email', async ({
  company,
}) => {
  const {email, password} = company.driver.credentials;
  await guessPasswords(company, {email: email.toUpperCase()}, 10);

  expect(await sendLogin(company, {email, password})).toMatchObject({
    status: 429,
    body: {error: {code: 'too_many_attempts'}},
  });
});

test('a parallel burst of guesses passes the limit by one at most', async ({
  company,
}) => {
  const responses = await guessPasswords(company, company.driver.user, 30);

  const checkedGuesses = responses.filter(({status}) => status === 401);
  expect(checkedGuesses.length).toBeLessThanOrEqual(11);
});

test('a blocked account does not block others on the same address', async ({
  company,
}) => {
  await guessPasswords(company, company.driver.user, 10);

  expect(
    (await sendLogin(company, company.dispatcher.credentials)).status,
  ).toBe(200);
});

test('the block ends after 15 minutes', async ({server, company}) => {
  await guessPasswords(company, company.driver.user, 10);

  server.advanceTime(15 * MINUTE_MS);

  expect((await sendLogin(company, company.driver.credentials)).status).toBe(
    200,
  );
});

test('50 simultaneous sign-ins from one address succeed', async ({company}) => {
  const responses = await Promise.all(
    Array.from({length: 50}, () =>
      sendLogin(company, company.driver.credentials),
    ),
  );

  expect(responses.filter(({status}) => status === 200)).toHaveLength(50);
});

test('a deactivation applies to an access token at once', async ({company}) => {
  await updateUser(company, company.driver, {active: false});

  const response = await company.driver.send(companyEndpoints.get);

  expect(response.body.error.code).toBe('account_disabled');
});

test('a new role applies to an access token at once', async ({company}) => {
  await updateUser(company, company.dispatcher, {role: 'driver'});

  expect((await company.dispatcher.send(userEndpoints.list)).status).toBe(403);
});

test("a disabled user's refresh gets account_disabled", async ({company}) => {
  await updateUser(company, company.driver, {active: false});

  const response = await sendRefresh(
    company,
    company.driver.session.refreshToken,
  );

  expect(response.body.error.code).toBe('account_disabled');
});

test('a refresh token expires after 30 idle days', async ({
  server,
  company,
}) => {
  const {refreshToken} = company.driver.session;

  server.advanceTime(30 * DAY_MS);

  expect((await sendRefresh(company, refreshToken)).status).toBe(401);
});

test('concurrent refreshes with one token all succeed', async ({company}) => {
  const {refreshToken} = company.driver.session;

  const responses = await Promise.all(
    Array.from({length: 20}, () => sendRefresh(company, refreshToken)),
  );

  expect(responses.filter(({status}) => status === 200)).toHaveLength(20);
});

test('no successor survives a sign-out that races with refreshes', async ({
  server,
  company,
}) => {
  const {refreshToken, user} = company.driver.session;
  const endpoints = [
    authEndpoints.refresh,
    authEndpoints.refresh,
    authEndpoints.logout,
    authEndpoints.refresh,
  ];

  await Promise.all(
    endpoints.map(endpoint =>
      company.anonymous.send(endpoint, {body: {refreshToken}}),
    ),
  );

  const {rows} = await server.dependencies.pool.query(
    'SELECT token_hash FROM refresh_tokens WHERE user_id = $1',
    [user.id],
  );
  expect(rows).toEqual([]);
});
