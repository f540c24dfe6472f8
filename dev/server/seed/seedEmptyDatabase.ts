import {queryRow} from '@tramo/server/platform/db/query.ts';
import {TEST_LOGINS} from '../../sample/testLogins.ts';
import {hasDatabase, runWithPool} from '../databaseAdmin.ts';
import type {DevSettings} from '../devSettings.ts';
import {startLocalServer} from '../startLocalServer.ts';
import {seedAddressPoints} from './seedAddressPoints.ts';
import {seedAdministration} from './seedAdministration.ts';
import {seedCompany} from './seedCompany.ts';
import {seedCustody} from './seedCustody.ts';
import {seedDoorstep} from './seedDoorstep.ts';
import {seedExceptions} from './seedExceptions.ts';
import {seedImports} from './seedImports.ts';
import {seedIntegrations} from './seedIntegrations.ts';
import {seedMorning} from './seedMorning.ts';
import {seedPastWork} from './seedPastWork.ts';
import {seedPickups} from './seedPickups.ts';
import {seedPortal} from './seedPortal.ts';
import {seedPrices} from './seedPrices.ts';
import {seedRouteChanges} from './seedRouteChanges.ts';
import {seedWarehouse} from './seedWarehouse.ts';

/** A `foreign` database holds other users' data, so it gets no test logins and is never dropped. */
export async function inspectDatabase(
  databaseUrl: string,
): Promise<'empty' | 'sample' | 'foreign'> {
  if (!(await hasDatabase(databaseUrl))) {
    return 'empty';
  }
  return runWithPool(databaseUrl, async pool => {
    const {tableNames} = await queryRow<{tableNames: string[]}>(
      pool,
      "SELECT ARRAY(SELECT tablename::text FROM pg_tables WHERE schemaname = 'public') AS table_names",
      [],
    );
    if (!tableNames.includes('users')) {
      return tableNames.every(name => name === 'migrations')
        ? 'empty'
        : 'foreign';
    }
    const {hasSampleAdmin} = await queryRow<{hasSampleAdmin: boolean | null}>(
      pool,
      'SELECT bool_or(email = $1) AS has_sample_admin FROM users',
      [TEST_LOGINS.admin.email],
    );
    if (hasSampleAdmin === null) {
      return 'empty';
    }
    return hasSampleAdmin ? 'sample' : 'foreign';
  });
}

/** Creates the sample company in a migrated database, unless it has users. */
export async function seedEmptyDatabase({
  DATABASE_URL,
  MEDIA_DIRECTORY,
}: DevSettings): Promise<void> {
  if ((await inspectDatabase(DATABASE_URL)) !== 'empty') {
    return;
  }

  console.log('Creating the sample company...');
  const server = await startLocalServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
  });
  try {
    await seedAddressPoints(server.dependencies.pool);
    const company = await seedCompany(server);
    await seedPastWork(company);
    await seedIntegrations(company);
    await seedPrices(company);
    await seedAdministration(company);
    await seedWarehouse(company);
    await seedExceptions(company);
    await seedMorning(company);
    await seedPickups(company);
    await seedDoorstep(company);
    await seedRouteChanges(company);
    await seedCustody(company);
    await seedImports(company);
    await seedPortal(company, server.url);
  } finally {
    await server.stopServer();
  }
}
