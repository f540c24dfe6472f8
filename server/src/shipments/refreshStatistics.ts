import type {CompanyScope} from '../platform/context.ts';
import {
  analyzeShipmentTables,
  BULK_INSERT_ROW_COUNT,
  hasMoreShipmentsThan,
} from './shipmentQueries.ts';

/** As in autovacuum, statistics are stale once a tenth of the rows are new. */
const MAX_ROWS_PER_NEW_ROW = 10;

/**
 * Runs ANALYZE when `newShipmentCount` is a large part of the company's shipments.
 * On a long history it would change no plan, take seconds, and make every connection plan its statements again.
 */
export async function refreshStatistics(
  scope: CompanyScope,
  newShipmentCount: number,
): Promise<void> {
  if (
    newShipmentCount >= BULK_INSERT_ROW_COUNT &&
    !(await hasMoreShipmentsThan(
      scope,
      newShipmentCount * MAX_ROWS_PER_NEW_ROW,
    ))
  ) {
    await analyzeShipmentTables(scope.db);
  }
}
