import {afterAll, beforeAll, expect, test} from 'vitest';
import {startUpgradedServer} from '../../support/startUpgradedServer.ts';

const RELEASE_SQL = `
  UPDATE companies SET country = 'MX', time_zone = 'PRT';
  INSERT INTO settlements (company_id, party_type, party_id, period_from, period_to, adjustments)
  SELECT company_id, 'client', id, '2030-01-01', '2030-01-07',
         jsonb_build_array(jsonb_build_object('id', gen_random_uuid(), 'desc', 'Tolls', 'amount', '25.00'))
  FROM clients LIMIT 1`;

let server;

beforeAll(async () => {
  server = await startUpgradedServer(RELEASE_SQL);
});

afterAll(() => server.stopServer());

async function queryRows(sql) {
  return (await server.dependencies.pool.query(sql)).rows;
}

test('an existing company in Mexico keeps its units, currency and week', async () => {
  expect(
    await queryRows(
      'SELECT DISTINCT unit_system, currency, first_weekday FROM companies',
    ),
  ).toEqual([{unit_system: 'imperial', currency: 'USD', first_weekday: 1}]);
});

test('a stored abbreviation becomes a region name', async () => {
  expect(await queryRows('SELECT DISTINCT time_zone FROM companies')).toEqual([
    {time_zone: 'America/Puerto_Rico'},
  ]);
});

test("a draft's adjustment gets its currency", async () => {
  expect(
    await queryRows(
      "SELECT adjustments FROM settlements WHERE period_from = '2030-01-01'",
    ),
  ).toMatchObject([{adjustments: [{amount: '25.00', currency: 'USD'}]}]);
});
