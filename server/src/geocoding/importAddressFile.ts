import type pg from 'pg';
import {runTransaction} from '../platform/db/runTransaction.ts';
import {
  analyzeAddressTables,
  disableSequentialScans,
  insertAddressPoints,
} from './addressPointQueries.ts';
import {readAddressFile} from './readAddressFile.ts';

interface AddressImportTotals {
  pointCount: number;
  skippedRowCount: number;
}

/** Loads an OpenAddresses file in one transaction, so that a damaged file changes nothing. */
export function importAddressFile(
  pool: pg.Pool,
  country: string,
  filePath: string,
  onProgress?: (pointCount: number) => void,
): Promise<AddressImportTotals> {
  return runTransaction(pool, async db => {
    await disableSequentialScans(db);
    const totals = {pointCount: 0, skippedRowCount: 0};
    for await (const {points, rowCount} of readAddressFile(filePath)) {
      const pointCount = await insertAddressPoints(db, country, points);
      totals.pointCount += pointCount;
      totals.skippedRowCount += rowCount - pointCount;
      onProgress?.(totals.pointCount);
    }
    if (totals.pointCount === 0) {
      throw new Error('no row has coordinates, a house number and a street');
    }
    await analyzeAddressTables(db);
    return totals;
  });
}
