import {authEndpoints, companyEndpoints, userEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';

const NEW_PASSWORD = 'a new passphrase';

async function getSignInStatus({send, credentials}, password) {
  const response = await send(authEndpoints.login, {
    body: {email: credentials.email, password},
  });
  return response.status;
}

async function getRefreshStatus({send}, {refreshToken}) {
  return (await send(authEndpoints.refresh, {body: {refreshToken}})).status;
}

function sendPasswordChange({send, credentials, session}, fields = {}) {
  return send(authEndpoints.changePassword, {
    body: {
      currentPassword: credentials.password,
      newPassword: NEW_PASSWORD,
      refreshToken: session.refreshToken,
      ...fields,
    },
  });
}

function sendPasswordReset(actor, {user}) {
  return actor.send(userEndpoints.resetPassword, {
    params: user,
    body: {password: NEW_PASSWORD},
  });
}

test('a password change replaces the old password', async ({
  company: {driver},
}) => {
  await sendPasswordChange(driver);

  expect(await getSignInStatus(driver, NEW_PASSWORD)).toBe(200);
  expect(await getSignInStatus(driver, driver.credentials.password)).toBe(401);
});

test('a password change revokes only the other sessions', async ({
  company: {driver},
}) => {
  const otherSession = await driver.request(authEndpoints.login, {
    body: driver.credentials,
  });

  await sendPasswordChange(driver);

  expect(await getRefreshStatus(driver, otherSession)).toBe(401);
  expect(await getRefreshStatus(driver, driver.session)).toBe(200);
});

test('a password change needs the current password', async ({company}) => {
  const response = await sendPasswordChange(company.driver, {
    currentPassword: 'incorrect',
  });

  expect(response).toMatchObject({
    status: 422,
    body: {error: {code: 'incorrect_password'}},
  });
});

test('refuses a new password of 9 characters', async ({company}) => {
  const response = await sendPasswordChange(company.driver, {
    newPassword: '123456789',
  });

  expect(response.body.error.details.fields).toEqual(['newPassword']);
});

test("a reset revokes the user's sessions", async ({
  company: {admin, driver},
}) => {
  await sendPasswordReset(admin, driver);

  expect(await getRefreshStatus(driver, driver.session)).toBe(401);
});

test("a reset invalidates the user's access token at once", async ({
  company: {admin, driver},
}) => {
  await sendPasswordReset(admin, driver);

  expect((await driver.send(companyEndpoints.get)).status).toBe(401);
});

test('a reset lets a rate-limited user sign in', async ({
  company: {admin, driver},
}) => {
  await Promise.all(
    Array.from({length: 10}, () => getSignInStatus(driver, 'incorrect')),
  );

  await sendPasswordReset(admin, driver);

  expect(await getSignInStatus(driver, NEW_PASSWORD)).toBe(200);
});

test.for([
  ['driver', 200],
  ['dispatcher', 403],
  ['admin', 403],
])(
  "a manager's reset of the %s's password gets %i",
  async ([role, expectedStatus], {company}) => {
    const manager = await company.createActor('manager');

    const response = await sendPasswordReset(manager, company[role]);

    expect(response.status).toBe(expectedStatus);
  },
);

test('an update with a password resets it', async ({
  company: {admin, driver},
}) => {
  await admin.request(userEndpoints.update, {
    params: driver.user,
    body: {password: NEW_PASSWORD},
  });

  expect(await getSignInStatus(driver, NEW_PASSWORD)).toBe(200);
});
