import type {ServerDependencies} from '../context.ts';
import type {Database} from './query.ts';
import {analyzeChangedTables} from './refreshStatistics.ts';

const MAINTENANCE_INTERVAL_MS = 1000;

async function runMaintenance(db: Database): Promise<void> {
  await analyzeChangedTables(db);
  // Every search reads the whole list of entries that are not yet in the index.
  await db.query("SELECT gin_clean_pending_list('shipment_search_text_index')");
}

/** Does the part of autovacuum's work that cannot wait a minute. Returns a function that stops it. */
export function scheduleMaintenance({
  pool,
  logger,
}: ServerDependencies): () => void {
  const timer = setTimeout(() => {
    void runMaintenance(pool)
      .catch((error: unknown) =>
        logger.warn({err: error}, 'Database maintenance failed'),
      )
      .finally(() => timer.refresh());
  }, MAINTENANCE_INTERVAL_MS);
  return () => clearTimeout(timer);
}
