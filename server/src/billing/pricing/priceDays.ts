import {
  getPriceNumber,
  priceDay,
  type LedgerEntry,
  type PricedDay,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {loadPriceLists} from '../rates/loadPriceLists.ts';
import {getPriceListsByNumber} from '../settlements/settlementQueries.ts';
import {listLedgerDays, type LedgerDay} from './dayEntryQueries.ts';
import {listUnpricedBatches, type WorkDayFilter} from './workDayQueries.ts';

export async function priceDays<Entry extends LedgerEntry>(
  scope: CompanyScope,
  days: LedgerDay<Entry>[],
): Promise<PricedDay<Entry>[]> {
  const priceNumbers = new Set(
    days.flatMap(day => day.entries.map(getPriceNumber)),
  );
  const priceListsByNumber = await getPriceListsByNumber(
    scope,
    [...priceNumbers].filter(number => number !== null),
  );
  const getPartyPriceList = await loadPriceLists(scope, days);
  return days.map(day =>
    priceDay(day, day.entries, {
      priceList: getPartyPriceList(day.partyId),
      priceListsByNumber,
    }),
  );
}

/** Prices the days that have no stored totals, a batch at a time, and keeps only what `summarizeDay` returns. */
export async function summarizeUnpricedDays<Summary>(
  scope: CompanyScope,
  filter: WorkDayFilter,
  summarizeDay: (day: PricedDay) => Summary,
): Promise<Summary[]> {
  const summaries: Summary[] = [];
  for (const batch of await listUnpricedBatches(scope, filter)) {
    const days = await priceDays(scope, await listLedgerDays(scope, batch));
    summaries.push(...days.map(summarizeDay));
  }
  return summaries;
}
