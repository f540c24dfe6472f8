import {
  activityEndpoints,
  apiKeyEndpoints,
  clientEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {createApiKey, listItems, revokeApiKey} from '../../support/builders.ts';

const RETRY_HEADERS = {'Idempotency-Key': 'request-1'};

const test = apiTest.extend('apiKey', ({company}) => createApiKey(company));

function requestKey(company) {
  return company.admin.request(apiKeyEndpoints.create, {
    body: {clientId: company.client.id, name: 'Web shop'},
    headers: RETRY_HEADERS,
  });
}

test('the list has neither the key nor its hash', async ({company, apiKey}) => {
  expect(await listItems(company, apiKeyEndpoints.list)).toEqual([
    {
      id: apiKey.id,
      name: 'Web shop',
      clientId: company.client.id,
      clientName: 'Acme',
      createdAt: apiKey.createdAt,
      lastUsedAt: null,
    },
  ]);
});

test.for(['api_keys', 'idempotency_keys', 'activity_entries'])(
  'the key is not stored in %s',
  async (table, {server, company}) => {
    const {id, key} = await requestKey(company);

    const {rows} = await server.dependencies.pool.query(
      `SELECT * FROM ${table} WHERE company_id = $1`,
      [company.id],
    );

    expect(JSON.stringify(rows)).toContain(id);
    expect(JSON.stringify(rows)).not.toContain(key.slice(-32));
  },
);

test('a retry of the creation returns the same key', async ({company}) => {
  expect(await requestKey(company)).toEqual(await requestKey(company));
});

test('the list shows the last use', async ({server, company, apiKey}) => {
  await apiKey.request(shipmentEndpoints.list);
  server.advanceTime(5000);

  await apiKey.request(shipmentEndpoints.list);

  const [{lastUsedAt}] = await listItems(company, apiKeyEndpoints.list);
  expect(lastUsedAt).toBe(server.dependencies.clock.now().toISOString());
});

test('a revoked key leaves the list', async ({company, apiKey}) => {
  await revokeApiKey(company, apiKey);

  expect(await listItems(company, apiKeyEndpoints.list)).toEqual([]);
});

test("an inactive client's key is refused", async ({company, apiKey}) => {
  await company.admin.request(clientEndpoints.delete, {
    params: company.client,
  });

  const {body} = await apiKey.send(shipmentEndpoints.list);

  expect(body.error.code).toBe('account_disabled');
});

test('Activity records the creation and the revocation', async ({
  company,
  apiKey,
}) => {
  await revokeApiKey(company, apiKey);

  expect(
    await listItems(company, activityEndpoints.list, {recordType: 'apiKey'}),
  ).toMatchObject([
    {changes: [{field: 'active', oldValue: true, newValue: false}]},
    {action: 'created', recordName: 'Web shop'},
  ]);
});
