import {parseArgs} from 'node:util';
import type pg from 'pg';
import {z} from 'zod';
import {regionalCodesSchema} from '../../accounts/companies/regionalCodes.ts';
import {importAddressFile} from '../../geocoding/importAddressFile.ts';
import {relocateDoubtfulShipments} from '../../operations/pins/relocateDoubtfulShipments.ts';
import {createLogger} from '../../platform/createLogger.ts';
import {createChangePublisher} from '../../platform/db/createChangePublisher.ts';
import {
  describeError,
  parseSettings,
  runScript,
  runWithDatabase,
} from './script.ts';

const USAGE = 'Usage: npm run addresses:import -- --country US FILE...';
const POINTS_PER_PROGRESS_LINE = 50_000;

const optionsSchema = z.object({country: regionalCodesSchema.shape.country});

async function importWithProgress(
  pool: pg.Pool,
  country: string,
  filePath: string,
): Promise<void> {
  console.log(`Loading ${filePath}`);
  let reportedCount = 0;
  const totals = await importAddressFile(
    pool,
    country,
    filePath,
    pointCount => {
      if (pointCount - reportedCount >= POINTS_PER_PROGRESS_LINE) {
        reportedCount = pointCount;
        console.log(`  ${pointCount} address points so far`);
      }
    },
  );
  console.log(`Address points loaded: ${totals.pointCount}`);
  if (totals.skippedRowCount > 0) {
    console.log(
      `Rows skipped for invalid coordinates, house number or street: ${totals.skippedRowCount}`,
    );
  }
}

async function relocateShipments(
  pool: pg.Pool,
  country: string,
): Promise<void> {
  const changePublisher = createChangePublisher(pool, createLogger('warn'));
  const {doubtfulCount, preciseCount} = await relocateDoubtfulShipments(
    pool,
    changePublisher,
    country,
  );
  console.log(
    `Doubtful pins of open shipments that are now precise: ${preciseCount} of ${doubtfulCount}`,
  );
}

runScript(async () => {
  const {values, positionals: filePaths} = parseArgs({
    options: {country: {type: 'string'}},
    allowPositionals: true,
  });
  if (!values.country || filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const {country} = parseSettings(optionsSchema, values, '--');

  await runWithDatabase(async pool => {
    for (const filePath of filePaths) {
      try {
        await importWithProgress(pool, country, filePath);
      } catch (error) {
        throw new Error(
          `Nothing was loaded from ${filePath}: ${describeError(error)}`,
          {cause: error},
        );
      }
      await relocateShipments(pool, country);
    }
  });
});
