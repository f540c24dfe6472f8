import {importEndpoints} from '@tramo/domain';
import {deleteUser} from '@tramo/server/accounts/users/userQueries.ts';
import {saveImportRows} from '@tramo/server/imports/saveImport.ts';
import {getReceivingProgress} from '@tramo/server/operations/warehouse/summarizeReceiving.ts';
import {runTransaction} from '@tramo/server/platform/db/runTransaction.ts';
import {getScanMatch} from '@tramo/server/shipments/scans/scanQueries.ts';
import {listShipments} from '@tramo/server/shipments/search/listShipments.ts';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {buildManifest, uploadFile} from '../../support/builders.ts';
import {createRequestContext} from '../../support/createRequestContext.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// Plans depend on the statistics of the whole database, so each test starts on empty tables.
let server;
let company;

beforeAll(async () => {
  server = await startIsolatedServer();
});

beforeEach(async () => {
  await server.dependencies.pool.query(
    'TRUNCATE companies RESTART IDENTITY CASCADE',
  );
  company = await createTestCompany(server);
});

afterAll(() => server.stopServer());

function uploadRows(owner, codePrefix, rowCount) {
  const codes = Array.from(
    {length: rowCount},
    (_, index) => `${codePrefix}${index}`,
  );
  return uploadFile(owner, buildManifest(...codes));
}

async function importRows(owner, codePrefix, rowCount) {
  const {id} = await uploadRows(owner, codePrefix, rowCount);
  await owner.admin.request(importEndpoints.save, {params: {id}, body: {}});
}

function runInTransaction(operation) {
  return runTransaction(server.dependencies.pool, db =>
    operation({
      ...createRequestContext(server, company),
      db,
      publishChange: () => undefined,
      publishEvent: () => undefined,
    }),
  );
}

/** Returns the number of rows and index entries that `operation` reads in the transaction of `db`. */
async function countRowsRead({db}, operation) {
  const statement = `SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class
                     WHERE relnamespace = 'public'::regnamespace`;
  const before = await db.query(statement);
  await operation();
  const after = await db.query(statement);
  return after.rows[0].sum - before.rows[0].sum;
}

test('a scan reads only a few rows of a company that the statistics have not seen', async () => {
  await importRows(await createTestCompany(server), 'OLD', 1500);
  await server.dependencies.pool.query('ANALYZE');
  await importRows(company, 'NEW', 500);

  const rowCount = await runInTransaction(context =>
    countRowsRead(context, () => getScanMatch(context, {code: 'NEW250'})),
  );

  expect(rowCount).toBeLessThan(20);
});

test("the receiving progress reads only today's manifests", async () => {
  const {pool} = server.dependencies;
  await importRows(company, 'OLD', 3000);
  await pool.query(
    "UPDATE shipments SET created_at = created_at - creation_order * interval '1 day'",
  );
  await pool.query('VACUUM ANALYZE');
  await importRows(company, 'NEW', 10);

  const rowCount = await runInTransaction(context =>
    countRowsRead(context, () => getReceivingProgress(context)),
  );

  expect(rowCount).toBeLessThan(100);
});

test('a large import does not reuse the plans that were made for nearly empty tables', async () => {
  await importRows(company, 'FIRST', 1);
  const smallBatch = await uploadRows(company, 'SMALL', 10);
  const largeBatch = await uploadRows(company, 'LARGE', 1000);
  await server.dependencies.pool.query('ANALYZE');

  const rowCount = await runInTransaction(async context => {
    await saveImportRows(context, smallBatch.id, false);
    return countRowsRead(context, () =>
      saveImportRows(context, largeBatch.id, false),
    );
  });

  expect(rowCount / largeBatch.rows).toBeLessThan(50);
});

test('a large import updates the statistics of its tables', async () => {
  const {pool} = server.dependencies;

  await importRows(company, 'LARGE', 200);

  await expect
    .poll(() =>
      pool.query("SELECT reltuples FROM pg_class WHERE relname = 'boxes'"),
    )
    .toMatchObject({rows: [{reltuples: 200}]});
});

test('deleting an unused user does not read the history', async () => {
  await importRows(company, 'OLD', 1500);
  await server.dependencies.pool.query('ANALYZE');

  const rowCount = await runInTransaction(context =>
    countRowsRead(context, () => deleteUser(context, company.driver.user.id)),
  );

  expect(rowCount).toBeLessThan(100);
});

test("a search does not read another company's shipments", async () => {
  await importRows(company, 'OWN', 10);
  await importRows(await createTestCompany(server), 'OTHER', 1500);
  await server.dependencies.pool.query('VACUUM ANALYZE');

  const rowCount = await runInTransaction(context =>
    countRowsRead(context, () =>
      listShipments(context, {search: 'luna xi', limit: 50}),
    ),
  );

  expect(rowCount).toBeLessThan(200);
});
