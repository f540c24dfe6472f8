import {
  ACTIVITY_RECORD_TYPES,
  activityEndpoints,
  clientEndpoints,
  failureReasonEndpoints,
  idSchema,
  instructionEndpoints,
  listTrackedFields,
  rateEndpoints,
  userEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {listRecordStates} from '@tramo/server/accounts/activity/activityQueries.ts';
import {expect, onTestFinished} from 'vitest';
import {trackChanges} from '@tramo/server/accounts/activity/trackChanges.ts';
import {administration} from '../../../src/shared/i18n/locales/en/administration.ts';
import {test} from '../../support/apiTest.ts';
import {
  createRate,
  createZone,
  getDriverParty,
  listItems,
  updateCompany,
  updateUser,
} from '../../support/builders.ts';
import {createRecords} from '../../support/createRecords.ts';
import {createRequestContext} from '../../support/createRequestContext.ts';
import {runNpmScript} from '../../support/runNpmScript.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {
  createCredentials,
  createTestCompany,
} from '../../support/testCompany.ts';

const PASSWORD_CHANGE = {field: 'passwordHash', oldValue: null, newValue: null};

function listActivity(company, recordType) {
  return listItems(company, activityEndpoints.list, {recordType});
}

test('a setting is recorded with its author and both values', async ({
  company,
}) => {
  await updateCompany(company, {maxAttempts: 5, distanceMode: 'warn'});

  expect(await listActivity(company, 'company')).toMatchObject([
    {
      actorName: 'Alma Admin',
      action: 'changed',
      changes: [{field: 'maxAttempts', oldValue: 3, newValue: 5}],
    },
  ]);
});

test('a save that changes nothing is not recorded', async ({company}) => {
  await updateCompany(company, {maxAttempts: 3});

  expect(await listActivity(company, 'company')).toEqual([]);
});

test('a refused change is not recorded', async ({company}) => {
  await company.admin.send(userEndpoints.update, {
    params: company.admin.user,
    body: {role: 'driver'},
  });

  expect(await listActivity(company, 'user')).toEqual([]);
});

test.for([
  [
    'user',
    userEndpoints,
    {name: 'Uno', role: 'driver', ...createCredentials()},
  ],
  ['client', clientEndpoints, {name: 'Uno'}],
  ['zone', zoneEndpoints, {name: 'Uno'}],
  ['instruction', instructionEndpoints, {label: 'Uno'}],
  ['failureReason', failureReasonEndpoints, {label: 'Uno'}],
])(
  'the creation, change and deletion of each %s are recorded',
  async ([recordType, endpoints, body], {company}) => {
    const params = await company.admin.request(endpoints.create, {body});
    await company.admin.request(endpoints.update, {
      params,
      body: {active: false},
    });
    await company.admin.request(endpoints.delete, {params});

    const entries = await listActivity(company, recordType);

    expect(
      entries
        .filter(entry => entry.recordName === 'Uno')
        .map(entry => entry.action),
    ).toEqual(['deleted', 'changed', 'created']);
  },
);

test('a new version of a rate is recorded with the end of the old one', async ({
  company,
}) => {
  const rate = await createRate(company);

  await company.admin.request(rateEndpoints.addVersion, {
    params: rate,
    body: {amount: '2.25', effectiveFrom: '2099-02-01'},
  });

  const entries = (await listActivity(company, 'rate')).slice(0, 2);
  expect(entries.flatMap(entry => entry.changes)).toEqual(
    expect.arrayContaining([
      {field: 'effectiveTo', oldValue: null, newValue: '2099-01-31'},
      {field: 'amount', oldValue: null, newValue: 2.25},
    ]),
  );
});

test('copying rates records those that it replaces', async ({company}) => {
  const target = getDriverParty(
    await company.createActor('driver', {name: 'Tomás'}),
  );
  await createRate(company);
  await createRate(company, {...target, unit: 'day'});

  await company.admin.request(rateEndpoints.copy, {
    body: {...getDriverParty(company.driver), targetPartyIds: [target.partyId]},
  });

  const entries = (await listActivity(company, 'rate')).slice(0, 2);
  expect(entries).toMatchObject([
    {action: 'created', recordName: 'Tomás', rate: {unit: 'stop'}},
    {action: 'deleted', recordName: 'Tomás', rate: {unit: 'day'}},
  ]);
});

test('a password reset is recorded without a value', async ({company}) => {
  await company.admin.request(userEndpoints.resetPassword, {
    params: company.driver.user,
    body: {password: 'a new passphrase'},
  });

  expect(await listActivity(company, 'user')).toMatchObject([
    {recordName: 'Diego Driver', changes: [PASSWORD_CHANGE]},
  ]);
});

test("the operator's password reset is recorded without an author", async ({
  company,
}) => {
  await runNpmScript('user:reset-password', [
    '--email',
    company.driver.user.email,
  ]);

  expect(await listActivity(company, 'user')).toMatchObject([
    {actorName: null, changes: [PASSWORD_CHANGE]},
  ]);
});

test('a zone that loses its deactivated driver records the name', async ({
  company,
}) => {
  await createZone(company, {defaultDriverId: company.driver.user.id});

  await updateUser(company, company.driver, {active: false});

  const [entry] = await listActivity(company, 'zone');
  expect(entry.changes).toEqual([
    {field: 'defaultDriverId', oldValue: 'Diego Driver', newValue: null},
  ]);
});

test("an author's entries are kept after the author is deleted", async ({
  company,
}) => {
  const admin = await company.createActor('admin', {name: 'Former Admin'});
  await updateCompany({admin}, {maxAttempts: 5});

  const {deleted} = await company.admin.request(userEndpoints.delete, {
    params: admin.user,
  });

  expect(deleted).toBe(true);
  expect(
    await listItems(company, activityEndpoints.list, {actorId: admin.user.id}),
  ).toMatchObject([{actorName: 'Former Admin'}]);
});

test('a new column is recorded without new code', async () => {
  const server = await startIsolatedServer();
  onTestFinished(server.stopServer);
  const company = await createTestCompany(server);
  const context = createRequestContext(server, company);
  await context.db.query('ALTER TABLE users ADD shoe_size integer');

  await trackChanges(context, 'user', [company.driver.user.id], () =>
    context.db.query('UPDATE users SET shoe_size = 42'),
  );

  const [entry] = await listActivity(company, 'user');
  expect(entry.changes).toEqual([
    {field: 'shoeSize', oldValue: null, newValue: 42},
  ]);
});

test('every recorded field has a label in activity.field of the catalog', async ({
  server,
  company,
}) => {
  const keys = [
    company.id,
    ...Object.values(await createRecords(company)),
  ].filter(key => idSchema.safeParse(key).success);
  const context = createRequestContext(server, company);

  const states = await Promise.all(
    ACTIVITY_RECORD_TYPES.map(type => listRecordStates(context, type, keys)),
  );

  const fields = states.flatMap(([state]) => listTrackedFields(state));
  expect(
    fields.filter(field => !(field in administration.activity.field)),
  ).toEqual([]);
});
