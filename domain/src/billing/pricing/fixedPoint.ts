import Big from 'big.js';

// Pricing does arithmetic for every shipment, for which big.js is too slow.

/** A quantity as a count of 10^-4. A shipment has at most 10^9 of them, so sums stay safe integers. */
export type FixedQuantity = number;

/** An amount or a factor as a count of 10^-8. Quantities and rates have at most four decimals, so their products are exact. */
export type FixedPoint = bigint;

export const QUANTITY_ONE: FixedQuantity = 10_000;
const ONE: FixedPoint = 100_000_000n;

/** `value` must have at most four decimals. */
export function parseQuantity(value: number | string): FixedQuantity {
  return Math.round(Number(value) * QUANTITY_ONE);
}

export function formatQuantity(quantity: FixedQuantity): string {
  return new Big(`${quantity}e-4`).toFixed();
}

/** `value` must have at most four decimals. */
export function parseFixedPoint(value: number | string): FixedPoint {
  return BigInt(parseQuantity(value)) * 10_000n;
}

export function formatFixedPoint(value: FixedPoint): string {
  return new Big(`${value}e-8`).toFixed();
}

export function multiplyFixedPoint(
  first: FixedPoint,
  second: FixedPoint,
): FixedPoint {
  return (first * second) / ONE;
}

export function multiplyByQuantity(
  amount: FixedPoint,
  quantity: FixedQuantity,
): FixedPoint {
  return (amount * BigInt(quantity)) / 10_000n;
}

export function sumFixedPoint<Item>(
  items: readonly Item[],
  getValue: (item: Item) => FixedPoint,
): FixedPoint {
  return items.reduce((sum, item) => sum + getValue(item), 0n);
}
