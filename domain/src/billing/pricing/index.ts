export {sumDayTotals} from './dayTotals.ts';
export type {LedgerEntry} from './ledgerEntry.ts';
export * from './priceDay.ts';
export * from './pricedStops.ts';
export * from './workSubtotals.ts';
