import {requireRecord} from '../errors/DomainError.ts';
import type {PartyTerms} from './partyTerms.ts';
import type {Period} from './period.ts';
import type {Price} from './rate.ts';
import type {ChargeLine, MinimumLine, WorkLine} from './settlementLine.ts';

/** What prices a party's work. A close stores it, for later corrections and reversals. */
export interface PriceList {
  rates: Price[];
  terms: PartyTerms;
}

/** The signed quantity that one rate charges for one kind of work. */
export interface RateTotal extends Pick<
  WorkLine,
  'kind' | 'reversedNumber' | 'dateFrom' | 'dateTo'
> {
  rateId: string;
  quantity: string;
}

/** The sums of some work, after each shipment was matched with its rates. No amount is rounded yet. */
export interface WorkTotals {
  rateTotals: RateTotal[];
  minimumTotals: Pick<MinimumLine, 'reversedNumber' | 'qty' | 'amount'>[];
  chargeTotals: Omit<ChargeLine, 'kind' | 'unit' | 'desc'>[];
  /** The completed stops that no rate matches. */
  unratedStopCount: number;
}

/** The sums of a party's unsettled work of one date. */
export interface DayTotals extends Pick<
  WorkTotals,
  'minimumTotals' | 'unratedStopCount'
> {
  rateTotals: Omit<RateTotal, 'dateFrom' | 'dateTo'>[];
  /** The stops that were completed, not counting changes to settled ones. */
  completedStopCount: number;
  /** False when the work is free, or its entries add up to nothing. */
  hasWork: boolean;
}

/** A date on which a party has something to settle. */
export interface UnsettledWork extends Pick<DayTotals, 'completedStopCount'> {
  partyId: string;
  date: string;
  /** True when a closed period covers `date`. */
  isLate: boolean;
  /** Set when the day has no stored totals. */
  computedTotals?: DayTotals;
}

export interface PartyPriceLists {
  priceList: PriceList;
  /** The price list of each closed settlement whose work is priced. */
  priceListsByNumber: Map<string, PriceList>;
}

/** Everything that the amounts of one draft depend on. */
export type Ledger = WorkTotals & PartyPriceLists;

/** Settled work, and each change to it, is priced as its settlement was, whatever the prices are now. */
export function getPriceList(
  {priceList, priceListsByNumber}: PartyPriceLists,
  settlementNumber: string | null,
): PriceList {
  return settlementNumber === null
    ? priceList
    : requireRecord(
        priceListsByNumber.get(settlementNumber),
        'settlement',
        settlementNumber,
      );
}

/** A draft takes the work of its period, and the late work of the closed periods before it. */
export function isWorkInDraft(
  {date, isLate}: Pick<UnsettledWork, 'date' | 'isLate'>,
  {periodFrom, periodTo}: Period,
): boolean {
  return date < periodFrom ? isLate : date <= periodTo;
}

/** Returns the kind of a settlement's work of `date` that changes no settled work. */
export function getNewWorkKind(
  date: string,
  {periodFrom}: Pick<Period, 'periodFrom'>,
): 'period' | 'prior' {
  return date < periodFrom ? 'prior' : 'period';
}

/** Returns the dates of the work before a draft that no settlement takes unless its period covers them. */
export function getEarlierWorkPeriod(
  work: UnsettledWork[],
  {periodFrom}: Period,
): Period | null {
  const dates = work
    .filter(({date, isLate}) => date < periodFrom && !isLate)
    .map(({date}) => date)
    .sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  return firstDate && lastDate
    ? {periodFrom: firstDate, periodTo: lastDate}
    : null;
}

/** Returns the numbers of the closed settlements whose work `totals` change. */
export function listReversedNumbers(totals: WorkTotals): string[] {
  return [
    ...totals.rateTotals,
    ...totals.minimumTotals,
    ...totals.chargeTotals,
  ].flatMap(total => total.reversedNumber ?? []);
}
