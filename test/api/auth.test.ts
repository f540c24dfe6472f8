import {authEndpoints, companyEndpoints, userEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../support/apiTest.ts';
import {createCredentials} from '../support/testCompany.ts';

function refreshSession({anonymous}, refreshToken) {
  return anonymous.send(authEndpoints.refresh, {body: {refreshToken}});
}

test('rejects a wrong password with 401', async ({company}) => {
  const response = await company.anonymous.send(authEndpoints.login, {
    body: {...company.driver.credentials, password: 'incorrect'},
  });

  expect(response).toMatchObject({
    status: 401,
    body: {error: {code: 'invalid_credentials'}},
  });
});

test('rejects a disabled user with 403', async ({company}) => {
  const credentials = createCredentials();
  await company.admin.request(userEndpoints.create, {
    body: {name: 'Former', role: 'driver', active: false, ...credentials},
  });

  const response = await company.anonymous.send(authEndpoints.login, {
    body: credentials,
  });

  expect(response).toMatchObject({
    status: 403,
    body: {error: {code: 'account_disabled'}},
  });
});

test('an access token expires after 15 minutes', async ({server, company}) => {
  server.setTime(new Date(Date.now() + 15 * 60_000));

  expect((await company.driver.send(companyEndpoints.get)).status).toBe(401);
});

test('a refresh token stays valid when its response was lost', async ({
  company,
}) => {
  const {refreshToken} = company.driver.session;
  await refreshSession(company, refreshToken);

  expect((await refreshSession(company, refreshToken)).status).toBe(200);
});

test('reusing a refresh token after its successor revokes the family', async ({
  company,
}) => {
  const firstToken = company.driver.session.refreshToken;
  const secondToken = (await refreshSession(company, firstToken)).body
    .refreshToken;
  const thirdToken = (await refreshSession(company, secondToken)).body
    .refreshToken;

  await refreshSession(company, firstToken);

  expect((await refreshSession(company, thirdToken)).status).toBe(401);
});

test('signing out revokes the refresh token', async ({company}) => {
  const {refreshToken} = company.driver.session;

  await company.anonymous.request(authEndpoints.logout, {body: {refreshToken}});

  expect((await refreshSession(company, refreshToken)).status).toBe(401);
});
