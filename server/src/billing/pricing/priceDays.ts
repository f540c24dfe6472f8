import {
  getPriceNumber,
  priceDay,
  type LedgerEntry,
  type PartyPriceLists,
  type PricedDay,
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
): Promise<LoadedDay<Entry>[]> {
  const priceNumbers = new Set(
    days.flatMap(day => day.entries.map(getPriceNumber)),
  );
  const priceListsByNumber = await getPriceListsByNumber(
    scope,
    [...priceNumbers].filter(number => number !== null),
  );
  const getPartyPriceList = await loadPriceLists(scope, days);
  return days.map(day => ({
    ...day,
    priceLists: {priceList: getPartyPriceList(day.partyId), priceListsByNumber},
  }));
}

function priceLoadedDay<Entry extends LedgerEntry>(
  day: LoadedDay<Entry>,
): PricedDay<Entry> {
  return priceDay(day, day.entries, day.priceLists);
}

export async function priceDays<Entry extends LedgerEntry>(
  scope: CompanyScope,
  days: LedgerDay<Entry>[],
): Promise<PricedDay<Entry>[]> {
  return (await addPriceLists(scope, days)).map(priceLoadedDay);
}

/** Prices the days that have no stored totals, a batch at a time, and keeps only what `summarizeDay` returns. */
export async function summarizeUnpricedDays<Summary>(
  scope: CompanyScope,
  filter: WorkDayFilter,
  summarizeDay: (day: PricedDay) => Summary,
): Promise<Summary[]> {
  const summaries: Summary[] = [];

  function summarizeDays(days: LoadedDay[]): void {
    summaries.push(...days.map(day => summarizeDay(priceLoadedDay(day))));
  }

  let loadedDays: LoadedDay[] = [];
  for (const batch of await listUnpricedBatches(scope, filter)) {
    // PostgreSQL reads this batch while the previous one is priced.
    const [days] = await Promise.all([
      listLedgerDays(scope, batch),
      Promise.resolve(loadedDays).then(summarizeDays),
    ]);
    loadedDays = await addPriceLists(scope, days);
  }
  summarizeDays(loadedDays);
  return summaries;
}
