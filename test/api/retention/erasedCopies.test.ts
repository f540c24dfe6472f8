import {removeExpiredRecords} from '@tramo/server/app/removeExpiredRecords.ts';
import {applyRetentionJob} from '@tramo/server/retention/applyRetention.ts';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {eraseRecipients, setRetention} from '../../support/builders.ts';
import {runQueuedJobs} from '../../support/runQueuedJobs.ts';
import {startIsolatedServer} from '../../support/startIsolatedServer.ts';
import {DAY_MS} from '../../support/testClock.ts';
import {createTestCompany} from '../../support/testCompany.ts';
import {
  listColumnsWithValues,
  createRecipientCopies,
} from './recipientCopies.ts';

/** A new table is either listed here, or filled by `createRecipientCopies`. */
const TABLES_WITHOUT_RECIPIENT_DATA = [
  'activity_entries',
  'address_points',
  'api_keys',
  'boxes',
  'cash_balances',
  'cash_entries',
  'clients',
  'companies',
  'failure_reasons',
  'import_column_mappings',
  // Its rows exist only while their import is open, which blocks an erasure.
  'import_rows',
  'instructions',
  'localities',
  'media',
  'migrations',
  'open_work_days',
  'party_terms',
  'rates',
  'refresh_tokens',
  'removed_stops',
  'route_plans',
  'routes',
  'scan_aliases',
  'settlement_counters',
  'sign_in_failures',
  'streets',
  'users',
  'webhook_deliveries',
  'webhooks',
  'work_subtotals',
  'zones',
];

// These tests read every row, so they have a database of their own.
let server;

beforeAll(async () => {
  server = await startIsolatedServer();
});

afterAll(() => server.stopServer());

test("the scenario reaches every table that can hold a recipient's data", async () => {
  const {values} = await createRecipientCopies(await createTestCompany(server));

  const columns = await listColumnsWithValues(server, values);

  const {rows} = await server.dependencies.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [columns.map(column => column.split('.')[0])],
  );
  expect(rows.map(row => row.tablename).sort()).toEqual(
    TABLES_WITHOUT_RECIPIENT_DATA.toSorted(),
  );
});

test('Erase recipient leaves their data in no column', async () => {
  const company = await createTestCompany(server);
  const {shipments, values} = await createRecipientCopies(company);

  await eraseRecipients(company, ...shipments);

  expect(await listColumnsWithValues(server, values)).toEqual([]);
});

test('retention leaves their data in no column', async () => {
  const company = await createTestCompany(server);
  const {values} = await createRecipientCopies(company);
  await setRetention(company, {recipientRetentionMonths: 1});
  server.advanceTime(33 * DAY_MS);
  onTestFinished(server.resetTime);

  await removeExpiredRecords(server.dependencies);
  await runQueuedJobs(server, company, applyRetentionJob);

  expect(await listColumnsWithValues(server, values)).toEqual([]);
});
