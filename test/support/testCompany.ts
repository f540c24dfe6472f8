import {randomUUID} from 'node:crypto';
import {clientEndpoints} from '@tramo/domain';
import {createHttpClient} from '../../dev/http/createHttpClient.ts';
import {SAMPLE_DEPOT} from '../../dev/sample/streetGrid.ts';
import {TEST_PASSWORD} from '../../dev/sample/testLogins.ts';

export function createCredentials() {
  return {email: `${randomUUID()}@test.example`, password: TEST_PASSWORD};
}

/** An actor is an HTTP client that acts as a user, with the user's session and credentials. */
export function buildActor(server, credentials, session) {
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
  const adminSession = await server.createCompany(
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
  const admin = buildActor(server, adminCredentials, adminSession);

  async function createActor(role, fields = {}) {
    const credentials = createCredentials();
    const session = await server.createUser(admin.user.companyId, {
      name: `Test ${role}`,
      role,
      ...credentials,
      ...fields,
    });
    return buildActor(server, credentials, session);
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
