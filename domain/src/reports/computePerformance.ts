import Big from 'big.js';
import type {Locale} from '../accounts/company.ts';
import {sumAmounts} from '../billing/money.ts';
import type {PartyType} from '../billing/party.ts';
import type {StopCounts} from '../billing/pricing/workSubtotals.ts';
import {getElement, groupBy, sumBy} from '../common/collections.ts';
import {translateFailureReason} from '../settings/failureReason.ts';
import type {
  PerformanceFigures,
  PerformanceItem,
  PerformanceReport,
} from './performanceReport.ts';

const ITEM_ORDER: PerformanceItem['kind'][] = [
  'group',
  'unassigned',
  'adjustments',
];

/** What the parties of one type and currency add to an item. Several subtotals can have the same keys. */
export interface ItemSubtotal
  extends Pick<PerformanceItem, 'kind' | 'id' | 'name'>, Partial<StopCounts> {
  partyType: PartyType;
  currency: string;
  amount: string;
}

function computeRate(part: number, whole: number): number | null {
  return whole > 0 ? part / whole : null;
}

function computeFigures(
  subtotals: ItemSubtotal[],
  currency: string,
): PerformanceFigures {
  function sumCount(name: keyof StopCounts): number {
    return sumBy(subtotals, subtotal => subtotal[name] ?? 0);
  }

  function sumAmount(partyType: PartyType): string {
    return sumAmounts(
      subtotals.filter(
        subtotal =>
          subtotal.partyType === partyType && subtotal.currency === currency,
      ),
    );
  }

  const visitCount = sumCount('visitCount');
  const billedAmount = sumAmount('client');
  const driverPayAmount = sumAmount('driver');
  const marginAmount = new Big(billedAmount).minus(driverPayAmount).toFixed(2);
  return {
    completedStopCount: sumCount('completedStopCount'),
    failedStopCount: sumCount('failedStopCount'),
    firstAttemptRate: computeRate(sumCount('firstAttemptCount'), visitCount),
    onTimeRate: computeRate(sumCount('onTimeCount'), visitCount),
    billedAmount,
    driverPayAmount,
    marginAmount,
    marginRate: computeRate(Number(marginAmount), Number(billedAmount)),
  };
}

/** False for an item whose work was all voided. */
function hasFigures(item: PerformanceItem): boolean {
  return [
    item.completedStopCount,
    item.failedStopCount,
    item.billedAmount,
    item.driverPayAmount,
  ].some(figure => Number(figure) !== 0);
}

function compareItems(first: PerformanceItem, second: PerformanceItem): number {
  return (
    ITEM_ORDER.indexOf(first.kind) - ITEM_ORDER.indexOf(second.kind) ||
    new Big(second.marginAmount).cmp(first.marginAmount) ||
    (first.name ?? '').localeCompare(second.name ?? '')
  );
}

/** Currencies are never added to each other. The default is the company's, unless only others have amounts. */
export function computePerformance(
  subtotals: ItemSubtotal[],
  companyCurrency: string,
  requestedCurrency?: string,
): Omit<PerformanceReport, 'days' | 'failureReasons'> {
  const currencies = [
    ...new Set(
      subtotals
        .filter(({amount}) => Number(amount) !== 0)
        .map(subtotal => subtotal.currency),
    ),
  ].sort();
  const defaultCurrency = currencies.includes(companyCurrency)
    ? companyCurrency
    : currencies[0];
  const currency = requestedCurrency ?? defaultCurrency ?? companyCurrency;

  const items = [
    ...groupBy(subtotals, ({id, kind}) => id ?? kind).values(),
  ].map(itemSubtotals => {
    const {kind, id, name} = getElement(itemSubtotals, 0);
    return {kind, id, name, ...computeFigures(itemSubtotals, currency)};
  });
  return {
    currency,
    currencies,
    totals: computeFigures(subtotals, currency),
    items: items.filter(hasFigures).sort(compareItems),
  };
}

/** Merges a default reason's two languages into `locale`, and puts the most frequent reason first. */
export function mergeFailureReasons(
  reasons: PerformanceReport['failureReasons'],
  locale: Locale,
): PerformanceReport['failureReasons'] {
  return [
    ...groupBy(reasons, ({reason}) => translateFailureReason(reason, locale)),
  ]
    .map(([reason, group]) => ({
      reason,
      count: sumBy(group, ({count}) => count),
    }))
    .sort((first, second) => second.count - first.count);
}
