import {randomUUID} from 'node:crypto';
import {authEndpoints, clientEndpoints, userEndpoints} from '@tramo/domain';
import {createHttpClient} from '../../dev/http/createHttpClient.ts';
import {SAMPLE_DEPOT} from '../../dev/sample/streetGrid.ts';
import {TEST_PASSWORD} from '../../dev/sample/testLogins.ts';

export function createCredentials() {
  return {email: `${randomUUID()}@test.example`, password: TEST_PASSWORD};
}

/** Returns an actor: an HTTP client that acts as the user, with the user's session and credentials. */
async function signInActor(server, credentials) {
  const session = await createHttpClient(server.url).request(
    authEndpoints.login,
    {body: credentials},
  );
  return {
    ...createHttpClient(server.url, () => session.accessToken),
    server,
    credentials,
    session,
    user: session.user,
  };
}

/** Creates a company with one client, and an admin, a dispatcher and a driver who are signed in. */
export async function createTestCompany(server, settings = {}) {
  const adminCredentials = createCredentials();
  await server.createCompany(
    {
      name: 'Test Courier',
      homeDepot: SAMPLE_DEPOT,
      timeZone: 'America/Puerto_Rico',
      country: 'US',
      locale: 'en',
      ...settings,
    },
    {name: 'Alma Admin', ...adminCredentials},
  );
  const admin = await signInActor(server, adminCredentials);

  async function createActor(role, fields = {}) {
    const credentials = createCredentials();
    await admin.request(userEndpoints.create, {
      body: {name: `Test ${role}`, role, ...credentials, ...fields},
    });
    return signInActor(server, credentials);
  }

  const [dispatcher, driver, client] = await Promise.all([
    createActor('dispatcher', {name: 'Dora Dispatcher'}),
    createActor('driver', {name: 'Diego Driver'}),
    admin.request(clientEndpoints.create, {body: {name: 'Acme'}}),
  ]);
  return {
    ...admin.session.company,
    admin,
    dispatcher,
    driver,
    client,
    anonymous: createHttpClient(server.url),
    createActor,
  };
}
