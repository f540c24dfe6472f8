import {setImmediate} from 'node:timers/promises';
import {
  priceDay,
  type LedgerEntry,
  type PartyPriceLists,
  type PricedDay,
  type PriceList,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {loadPriceLists} from '../rates/loadPriceLists.ts';
import {getPriceListsByNumber} from '../settlements/settlementQueries.ts';
import {listLedgerDays, type LedgerDay} from './dayEntryQueries.ts';
import {listUnpricedBatches, type WorkDayFilter} from './workDayQueries.ts';

interface LoadedDay<Entry = LedgerEntry> extends LedgerDay<Entry> {
  priceLists: PartyPriceLists;
}

async function addPriceLists<Entry extends LedgerEntry>(
  scope: CompanyScope,
  days: LedgerDay<Entry>[],
  getPartyPriceList: (partyId: string) => PriceList,
): Promise<LoadedDay<Entry>[]> {
  const priceListsByNumber = await getPriceListsByNumber(
    scope,
    days.flatMap(day => day.settlementNumbers),
  );
  return days.map(day => ({
    ...day,
    priceLists: {priceList: getPartyPriceList(day.partyId), priceListsByNumber},
  }));
}

function priceLoadedDay<Entry extends LedgerEntry>(
  day: LoadedDay<Entry>,
): PricedDay<Entry> {
  return priceDay(day, day.decodeEntries(), day.priceLists);
}

export async function priceDays<Entry extends LedgerEntry>(
  scope: CompanyScope,
  days: LedgerDay<Entry>[],
): Promise<PricedDay<Entry>[]> {
  const getPartyPriceList = await loadPriceLists(scope, days);
  const loadedDays = await addPriceLists(scope, days, getPartyPriceList);
  return loadedDays.map(priceLoadedDay);
}

/** Prices the days that have no stored totals, a batch at a time, and keeps only what `summarizeDay` returns. */
export async function summarizeUnpricedDays<Summary>(
  scope: CompanyScope,
  filter: WorkDayFilter,
  summarizeDay: (day: PricedDay) => Summary,
): Promise<Summary[]> {
  const batches = await listUnpricedBatches(scope, filter);
  if (batches.length === 0) {
    return [];
  }
  const getPartyPriceList = await loadPriceLists(scope, batches.flat());
  const summaries: Summary[] = [];

  async function summarizeDays(days: LoadedDay[]): Promise<void> {
    for (const day of days) {
      // Other requests run between two days.
      await setImmediate();
      summaries.push(summarizeDay(priceLoadedDay(day)));
    }
  }

  let loadedDays: LoadedDay[] = [];
  for (const batch of batches) {
    // PostgreSQL reads this batch while the previous one is priced.
    const [days] = await Promise.all([
      listLedgerDays(scope, batch),
      summarizeDays(loadedDays),
    ]);
    loadedDays = await addPriceLists(scope, days, getPartyPriceList);
  }
  await summarizeDays(loadedDays);
  return summaries;
}
