import Big from 'big.js';
import {z} from 'zod';
import {formatNumber} from '../common/formatNumber.ts';

const MONEY_DECIMALS = 2;

export const moneySchema = z.string().regex(/^-?\d{1,30}(\.\d{1,2})?$/);
export const priceAmountSchema = z.string().regex(/^\d{1,9}(\.\d{1,2})?$/);
export const rateAmountSchema = z.string().regex(/^\d{1,9}(\.\d{1,4})?$/);

function roundMoney(value: Big): string {
  // big.js rounds "half up" away from zero.
  return value.round(MONEY_DECIMALS, Big.roundHalfUp).toFixed(MONEY_DECIMALS);
}

export function sumDecimals(values: readonly (string | number)[]): string {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();
}

export function sumAmounts(lines: readonly {amount: string}[]): string {
  return roundMoney(new Big(sumDecimals(lines.map(line => line.amount))));
}

export function computeLineAmount(quantity: string, rate: string): string {
  return roundMoney(new Big(quantity).times(rate));
}

export function computePercentage(base: string, percent: string): string {
  return roundMoney(new Big(base).times(percent).div(100));
}

export function isSameAmount(first: string, second: string): boolean {
  return new Big(first).eq(second);
}

/** Formats `amount` with the decimals that it has. Intl on Hermes takes a float, which is exact up to 15 digits. */
export function formatMoney(
  amount: string,
  currency: string,
  localeTag: string,
): string {
  const decimalCount = amount.split('.')[1]?.length ?? 0;
  return formatNumber(Number(amount), localeTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}
