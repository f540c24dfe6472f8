import {listWorkSubtotals, sumDayTotals, type WorkDayKey} from '@tramo/domain';
import type pg from 'pg';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import type {Job} from '../../platform/jobs/job.ts';
import {enqueueJobs} from '../../platform/jobs/jobQueries.ts';
import {listLedgerDays} from './dayEntryQueries.ts';
import {priceDays} from './priceDays.ts';
import {
  listCompaniesWithUnpricedDays,
  listUnpricedBatches,
  updateDayTotals,
} from './workDayQueries.ts';
import {
  deleteOpenSubtotals,
  insertOpenSubtotals,
} from './workSubtotalQueries.ts';

/** Call it under the company's lock, so that no entry or price changes between the read and the write. */
async function storeDayPrices(
  scope: CompanyScope,
  batch: WorkDayKey[],
): Promise<void> {
  const days = await priceDays(scope, await listLedgerDays(scope, batch));
  await updateDayTotals(
    scope,
    days.map(day => ({
      partyId: day.partyId,
      date: day.date,
      totals: sumDayTotals(day),
    })),
  );
  await deleteOpenSubtotals(scope, days);
  await insertOpenSubtotals(scope, days.flatMap(listWorkSubtotals));
}

export async function storePartyPrices(
  context: CommandContext,
  partyId: string,
): Promise<void> {
  for (const batch of await listUnpricedBatches(context, {
    partyIds: [partyId],
  })) {
    await storeDayPrices(context, batch);
  }
}

/** Takes a company's lock once per batch, so that its commands run in between. */
export async function storeCompanyPrices(
  pool: pg.Pool,
  companyId: string,
): Promise<void> {
  for (const batch of await listUnpricedBatches({db: pool, companyId}, {})) {
    await runTransaction(
      pool,
      db => storeDayPrices({db, companyId}, batch),
      companyId,
    );
  }
}

/** Only saves time: a read prices the days that this job has not reached. */
export const storePricesJob: Job<{companyId: string}> = {
  name: 'store-prices',
  isCoalesced: true,
  run: ({pool}, {companyId}) => storeCompanyPrices(pool, companyId),
};

/** Proofs are too frequent to enqueue a run each, as a price change does. */
export const enqueuePricingJob: Job = {
  name: 'enqueue-pricing',
  intervalSeconds: 300,
  run: async ({pool}) =>
    enqueueJobs(
      pool,
      storePricesJob,
      await listCompaniesWithUnpricedDays(pool),
    ),
};
