import {ACTOR_ROLES} from '@tramo/domain';
import {apiRouter} from '@tramo/server/app/apiRouter.ts';
import {describe, expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  createApiKey,
  createClient,
  revokeApiKey,
  updateUser,
} from '../../support/builders.ts';
import {createRecords} from '../../support/createRecords.ts';
import {PUBLIC} from '../../support/endpoint-rows/roles.ts';
import {ENDPOINT_TABLE} from '../../support/endpointTable.ts';
import {createTestCompany} from '../../support/testCompany.ts';

/** A list of stops that the route does not hold is refused without saying whether they exist. */
const ABSENT_RECORD_CODES = [
  'not_found',
  'unknown_code',
  'route_stops_changed',
];
const ADMITTED_CODES = ['none', 'incorrect_password'];

async function createPopulatedCompany(server) {
  const company = await createTestCompany(server);
  const disabledAdmin = await company.createActor('admin');
  await updateUser(company, disabledAdmin, {active: false});
  const revokedKey = await createApiKey(company);
  await revokeApiKey(company, revokedKey);
  return {
    ...company,
    disabledAdmin,
    manager: await company.createActor('manager'),
    // Each role's actor is stored under the role's name.
    client: await company.createActor('client', {clientId: company.client.id}),
    apiKey: await createApiKey(company),
    revokedKey,
    otherClientKey: await createApiKey(company, await createClient(company)),
    otherDriver: await company.createActor('driver'),
    records: await createRecords(company),
  };
}

// Every request that names an existing record is refused, so all tests can share two companies.
const test = apiTest
  .extend('own', {scope: 'file'}, ({sharedServer}) =>
    createPopulatedCompany(sharedServer),
  )
  .extend('foreign', {scope: 'file'}, ({sharedServer}) =>
    createPopulatedCompany(sharedServer),
  );

test('the table holds every endpoint that the server mounts', () => {
  const missingEndpoints = apiRouter
    .map(handler => handler.endpoint)
    .filter(endpoint => !ENDPOINT_TABLE.some(row => row.endpoint === endpoint));

  expect(missingEndpoints.map(({method, path}) => `${method} ${path}`)).toEqual(
    [],
  );
});

describe.each(ENDPOINT_TABLE.filter(row => row.roles !== PUBLIC))(
  '$title',
  ({endpoint, roles, recordNames, buildRequest}) => {
    async function getErrorCode(actor, records) {
      return (
        (await actor.send(endpoint, buildRequest(records))).body.error?.code ??
        'none'
      );
    }

    test('needs a token', async ({own}) => {
      expect(await getErrorCode(own.anonymous, own.records)).toBe(
        'invalid_token',
      );
    });

    test('refuses a disabled user', async ({own}) => {
      expect(await getErrorCode(own.disabledAdmin, own.records)).toBe(
        'account_disabled',
      );
    });

    test('refuses a revoked API key', async ({own}) => {
      expect(await getErrorCode(own.revokedKey, own.records)).toBe(
        'invalid_token',
      );
    });

    test(`admits only: ${roles.join(', ')}`, async ({own}) => {
      const errorCodes = await Promise.all(
        ACTOR_ROLES.map(role => getErrorCode(own[role])),
      );

      expect(errorCodes).toEqual(
        ACTOR_ROLES.map(role =>
          roles.includes(role)
            ? expect.toBeOneOf([...ADMITTED_CODES, ...ABSENT_RECORD_CODES])
            : 'forbidden',
        ),
      );
    });

    for (const name of recordNames) {
      test(`refuses another company's ${name}`, async ({own, foreign}) => {
        const records = {...own.records, [name]: foreign.records[name]};

        expect(await getErrorCode(own[roles[0]], records)).toBeOneOf(
          ABSENT_RECORD_CODES,
        );
      });
    }

    if (roles.includes('apiKey') && recordNames.length > 0) {
      test("refuses another client's API key", async ({own}) => {
        expect(await getErrorCode(own.otherClientKey, own.records)).toBe(
          'not_found',
        );
      });

      test("refuses another company's API key", async ({own, foreign}) => {
        expect(await getErrorCode(foreign.apiKey, own.records)).toBe(
          'not_found',
        );
      });
    }

    if (roles.includes('driver') && recordNames.length > 0) {
      test('refuses another driver', async ({own}) => {
        expect(await getErrorCode(own.otherDriver, own.records)).toBe(
          'not_found',
        );
      });
    }
  },
);
