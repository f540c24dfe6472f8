import {
  clientEndpoints,
  createSeededRandom,
  instructionEndpoints,
  requireRecord,
  userEndpoints,
  zoneEndpoints,
  type Client,
} from '@tramo/domain';
import {signAccessToken} from '@tramo/server/accounts/sessions/accessTokens.ts';
import type {CommandContext} from '@tramo/server/platform/context.ts';
import type {Database} from '@tramo/server/platform/db/query.ts';
import {runCommand} from '@tramo/server/platform/db/runCommand.ts';
import {createCompany} from '@tramo/server/settings/createCompany.ts';
import {
  createHttpClient,
  type HttpClient,
} from '../../http/createHttpClient.ts';
import {NEIGHBORHOODS, SAMPLE_DEPOT} from '../../sample/streetGrid.ts';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  type LoginName,
} from '../../sample/testLogins.ts';
import type {LocalServer} from '../startLocalServer.ts';
import {
  createSampleClock,
  SAMPLE_TIME_ZONE,
  type SampleClock,
} from './sampleClock.ts';
import {DRIVER_LIMITS, DRIVERS} from './sampleDrivers.ts';

interface SampleClient extends Client {
  initials: string;
}

/** What each seeding step works with. */
export interface SampleCompany {
  db: Database;
  clock: SampleClock;
  clients: SampleClient[];
  getRandom: () => number;
  getUserId: (login: LoginName) => string;
  getApi: (login: LoginName) => HttpClient;
  /** Runs the server's commands in one transaction. It is for scans and proofs, where HTTP would take most of the time. */
  runCommandAs: <Result>(
    login: LoginName,
    command: (context: CommandContext) => Promise<Result>,
  ) => Promise<Result>;
}

async function seedClients(api: HttpClient): Promise<SampleClient[]> {
  const photo = await api.request(instructionEndpoints.create, {
    body: {label: 'Foto en la puerta', requirePhoto: true},
  });
  const signature = await api.request(instructionEndpoints.create, {
    body: {label: 'Foto y firma', requirePhoto: true, requireSignature: true},
  });
  const clients = [
    {name: 'Casa Almendro', initials: 'CA', defaultInstructionId: photo.id},
    {
      name: 'Farmacia Yagrumo',
      initials: 'FY',
      defaultInstructionId: signature.id,
    },
    {name: 'Librería Coquí', initials: 'LC'},
    {name: 'Tecno Caribe', initials: 'TC'},
    {name: 'Distribuidora de Efectos Escolares del Atlántico', initials: 'DA'},
  ];
  return Promise.all(
    clients.map(async ({initials, ...body}) => ({
      ...(await api.request(clientEndpoints.create, {body})),
      initials,
    })),
  );
}

/** Creates the company with its users, zones, instructions and clients. */
export async function seedCompany(server: LocalServer): Promise<SampleCompany> {
  const {dependencies} = server;
  const {admin, ...otherLogins} = TEST_LOGINS;
  const adminUser = await createCompany(
    dependencies.pool,
    {
      name: 'Reparto Ceiba',
      homeDepot: SAMPLE_DEPOT,
      timeZone: SAMPLE_TIME_ZONE,
      country: 'US',
      locale: 'es',
    },
    {...admin, password: TEST_PASSWORD},
  );
  const userIds = new Map([['admin', adminUser.id]]);

  function getUserId(login: LoginName): string {
    return requireRecord(userIds.get(login), 'login', login);
  }

  // A token is signed per request, because the sample's clock jumps past a token's lifetime.
  function signToken(login: LoginName): Promise<string> {
    return signAccessToken(dependencies, {
      userId: getUserId(login),
      passwordVersion: 0,
    });
  }

  function getApi(login: LoginName): HttpClient {
    return createHttpClient(server.url, () => signToken(login));
  }

  async function runCommandAs<Result>(
    login: LoginName,
    command: (context: CommandContext) => Promise<Result>,
  ): Promise<Result> {
    const caller = await dependencies.authenticateCaller(
      dependencies,
      await signToken(login),
    );
    return runCommand(
      {
        ...caller,
        dependencies,
        db: dependencies.pool,
        companyId: caller.company.id,
        now: dependencies.clock.now(),
        idempotencyKey: null,
        signal: new AbortController().signal,
      },
      command,
    );
  }

  const clock = createSampleClock(server);
  clock.setLocalTime('09:00', 30);
  const api = getApi('admin');
  for (const [login, user] of Object.entries(otherLogins)) {
    const {id} = await api.request(userEndpoints.create, {
      body: {
        ...user,
        ...DRIVER_LIMITS[login],
        password: TEST_PASSWORD,
        phone: `787-555-0${185 + userIds.size}`,
      },
    });
    userIds.set(login, id);
  }
  for (const [index, {name, postalCode}] of NEIGHBORHOODS.entries()) {
    const driver = DRIVERS[index];
    await api.request(zoneEndpoints.create, {
      body: {
        name,
        postalCodes: [postalCode],
        defaultDriverId: driver && getUserId(driver),
      },
    });
  }

  return {
    db: dependencies.pool,
    clock,
    clients: await seedClients(api),
    getRandom: createSeededRandom(7),
    getUserId,
    getApi,
    runCommandAs,
  };
}
