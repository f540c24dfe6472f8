import {authEndpoints, clientEndpoints, userEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createClient, updateUser} from '../../support/builders.ts';
import {
  createClientLogin,
  createPortalBrowser,
  openPortal,
} from '../../support/pages.ts';
import {
  createCredentials,
  createTestCompany,
} from '../../support/testCompany.ts';

const NEW_PASSWORD = 'another-long-password';

function sendNewUser({admin}, fields) {
  return admin.send(userEndpoints.create, {
    body: {name: 'Carla Client', ...createCredentials(), ...fields},
  });
}

async function isSignedIn(portal) {
  return (await portal.getPage()).status === 200;
}

test("an administrator's new login signs in with an HttpOnly, SameSite cookie", async ({
  server,
  company,
}) => {
  const credentials = createCredentials();
  await sendNewUser(company, {
    role: 'client',
    clientId: company.client.id,
    ...credentials,
  });

  const {headers} = await createPortalBrowser(server).signIn(credentials);

  expect(headers.get('Set-Cookie')).toMatch(
    /^session=[\w-]{43}; Path=\/portal; HttpOnly; SameSite=Lax$/,
  );
});

test('behind TLS the cookie is Secure', async ({server, company}) => {
  const {credentials} = await createClientLogin(company);

  const {headers} = await createPortalBrowser(server, {
    'X-Forwarded-Proto': 'https',
  }).signIn(credentials);

  expect(headers.get('Set-Cookie')).toContain('; Secure');
});

test('only the role client has a clientId, and it needs one', async ({
  company,
}) => {
  const responses = [
    await sendNewUser(company, {role: 'client'}),
    await sendNewUser(company, {role: 'driver', clientId: company.client.id}),
  ];

  expect(responses.map(({body}) => body.error.details.fields)).toEqual([
    ['clientId'],
    ['clientId'],
  ]);
});

test("a login cannot name another company's client", async ({
  server,
  company,
}) => {
  const {client} = await createTestCompany(server);

  expect(
    (await sendNewUser(company, {role: 'client', clientId: client.id})).status,
  ).toBe(404);
});

test("the API's sign-in sends a client's user to the portal", async ({
  server,
  company,
}) => {
  const {credentials} = await createClientLogin(company);

  const {body} = await company.anonymous.send(authEndpoints.login, {
    body: credentials,
  });

  expect(body.error).toMatchObject({
    code: 'portal_account',
    details: {portalUrl: `${server.url}/portal`},
  });
});

test("a portal session's token gets no access token", async ({company}) => {
  const {session} = await createClientLogin(company);

  const {body} = await company.anonymous.send(authEndpoints.refresh, {
    body: session,
  });

  expect(body.error.code).toBe('portal_account');
});

test("the portal sends the courier's staff to the app", async ({
  server,
  company,
}) => {
  const {text} = await createPortalBrowser(server).signIn(
    company.admin.credentials,
  );

  expect(text).toContain('Your account signs in to the Tramo app');
});

test('a wrong password keeps the typed email', async ({server, company}) => {
  const {email} = (await createClientLogin(company)).credentials;

  const {html} = await createPortalBrowser(server).signIn({
    email,
    password: 'wrong',
  });

  expect(html).toContain('The email or the password is incorrect');
  expect(html).toContain(`value="${email}"`);
});

test('the sign-in limit applies', async ({server, company}) => {
  const {credentials} = await createClientLogin(company);
  const browser = createPortalBrowser(server, {
    'X-Forwarded-For': '203.0.113.28',
  });
  for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
    await browser.signIn({...credentials, password: 'wrong'});
  }

  expect((await browser.signIn(credentials)).status).toBe(429);
});

test('signing out revokes the cookie', async ({company}) => {
  const portal = await openPortal(company);

  await portal.submitForm('/sign-out');

  expect(await isSignedIn(portal)).toBe(false);
});

test.for([{password: NEW_PASSWORD}, {active: false}, {role: 'dispatcher'}])(
  'changing the user to %j ends the session',
  async (changes, {company}) => {
    const portal = await openPortal(company);

    await updateUser(company, portal.actor, changes);

    expect(await isSignedIn(portal)).toBe(false);
  },
);

test('moving a login to another client ends its session', async ({company}) => {
  const portal = await openPortal(company);

  await updateUser(company, portal.actor, {
    clientId: (await createClient(company)).id,
  });

  expect(await isSignedIn(portal)).toBe(false);
});

test("removing a client closes the portal to the client's logins", async ({
  company,
}) => {
  const portal = await openPortal(company);

  await company.admin.request(clientEndpoints.delete, {params: company.client});

  expect(await isSignedIn(portal)).toBe(false);
  expect((await portal.signIn(portal.actor.credentials)).text).toContain(
    'This account is disabled',
  );
});

test('changing the password ends only the other sessions', async ({
  server,
  company,
}) => {
  const portal = await openPortal(company);
  const {credentials} = portal.actor;
  const otherBrowser = createPortalBrowser(server);
  await otherBrowser.signIn(credentials);

  await portal.submitForm('/account', {
    currentPassword: credentials.password,
    newPassword: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
  });

  expect([await isSignedIn(portal), await isSignedIn(otherBrowser)]).toEqual([
    true,
    false,
  ]);
});
