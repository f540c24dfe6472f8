import {
  listDayStops,
  summarizeDayStops,
  type DescribedEntry,
  type Page,
  type PageQuery,
  type PricedDay,
  type SettlementDay,
  type SettlementStop,
  type SettlementStopFilter,
  type SettlementSelector,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {createPage} from '../../platform/db/query.ts';
import {findSourceDate, getDescribedDay} from '../pricing/dayEntryQueries.ts';
import {priceDays} from '../pricing/priceDays.ts';
import {listSettlementDates} from './listSettlementDates.ts';

/** Prices one day at a time, so that a page reads no further than it needs. */
async function* readPricedDays(
  scope: CompanyScope,
  settlement: SettlementSelector,
  isDateIncluded: (date: string) => boolean = () => true,
): AsyncGenerator<PricedDay<DescribedEntry>> {
  const {partyId} = settlement;
  for (const date of await listSettlementDates(scope, settlement)) {
    if (isDateIncluded(date)) {
      yield* await priceDays(scope, [
        await getDescribedDay(scope, {partyId, date}),
      ]);
    }
  }
}

/** Applies `formatStop` to a day's stops at a time, so that a long settlement does not pause the event loop. */
export async function mapSettlementStops<Row>(
  scope: CompanyScope,
  settlement: SettlementSelector,
  formatStop: (stop: SettlementStop) => Row,
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const day of readPricedDays(scope, settlement)) {
    for (const stop of listDayStops(day, settlement, {})) {
      rows.push(formatStop(stop));
    }
  }
  return rows;
}

export async function getSettlementStopPage(
  scope: CompanyScope,
  settlement: SettlementSelector,
  {cursor, limit, ...filter}: SettlementStopFilter & PageQuery,
): Promise<Page<SettlementStop>> {
  const cursorDate =
    cursor && (await findSourceDate(scope, settlement.partyId, cursor));

  function isDateIncluded(date: string): boolean {
    return (
      (cursorDate ?? date) <= date &&
      (filter.dateFrom ?? date) <= date &&
      date <= (filter.dateTo ?? date)
    );
  }

  const stops: SettlementStop[] = [];
  let isPastCursor = !cursor;
  for await (const day of readPricedDays(scope, settlement, isDateIncluded)) {
    for (const stop of listDayStops(day, settlement, filter)) {
      if (isPastCursor) {
        stops.push(stop);
      }
      isPastCursor ||= stop.id === cursor;
    }
    if (stops.length > limit) {
      break;
    }
  }
  return createPage(stops, limit);
}

export async function listSettlementDays(
  scope: CompanyScope,
  settlement: SettlementSelector,
): Promise<SettlementDay[]> {
  const days: SettlementDay[] = [];
  for await (const day of readPricedDays(scope, settlement)) {
    days.push(...summarizeDayStops(day, settlement));
  }
  return days;
}
