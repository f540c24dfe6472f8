import type pg from 'pg';
import {applyMigrations} from '../platform/db/applyMigrations.ts';
import {createJobQueues} from '../platform/jobs/jobQueries.ts';
import {upgradeLocationCorrections} from '../shipments/upgradeLocationCorrections.ts';
import {jobs} from './jobs.ts';

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await applyMigrations(pool);
  await upgradeLocationCorrections(pool);
  await createJobQueues(pool, jobs);
}
