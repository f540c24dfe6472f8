import {readFileSync} from 'node:fs';
import {shipmentEndpoints} from '@tramo/domain';
import {expect, onTestFinished, test} from 'vitest';
import {
  buildManifest,
  createSavedImport,
  createShipment,
  listItems,
} from '../../support/builders.ts';
import {startUpgradedServer} from '../../support/startUpgradedServer.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// The release fixture has no saved import, so the test repeats the migration's backfill on its own database.
const [BACKFILL_STATEMENT] = readFileSync(
  'server/migrations/018_shipment_fields.sql',
  'utf8',
).match(/UPDATE shipments[^;]+/);

test('the migration links each saved import to its shipments, and to no others', async () => {
  const server = await startUpgradedServer();
  onTestFinished(server.stopServer);
  const {pool} = server.dependencies;
  const company = await createTestCompany(server);
  const codes = Array.from({length: 60}, (_, index) => `a${index}`);
  await createShipment(company);
  await createSavedImport(company, buildManifest(...codes));
  await createSavedImport(company, buildManifest('B1'));
  await createShipment(company);
  const expected = await listItems(company, shipmentEndpoints.list);
  await pool.query('UPDATE shipments SET import_id = NULL');

  await pool.query(BACKFILL_STATEMENT);

  expect(await listItems(company, shipmentEndpoints.list)).toEqual(expected);
});
