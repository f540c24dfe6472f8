export {sumDayTotals} from './dayTotals.ts';
export {getPriceNumber, type LedgerEntry} from './ledgerEntry.ts';
export * from './priceDay.ts';
export * from './pricedStops.ts';
export * from './workSubtotals.ts';
