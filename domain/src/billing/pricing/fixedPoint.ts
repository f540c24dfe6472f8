import Big from 'big.js';

/**
 * A decimal as a count of 10^-8. Quantities and rates have at most four decimals, so their products are exact.
 * Pricing does arithmetic for every shipment, for which big.js is too slow.
 */
export type FixedPoint = bigint;

const ONE: FixedPoint = 100_000_000n;

/** `value` must have at most four decimals. */
export function parseFixedPoint(value: number | string): FixedPoint {
  return BigInt(Math.round(Number(value) * 10_000)) * 10_000n;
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

export function sumFixedPoint<Item>(
  items: readonly Item[],
  getValue: (item: Item) => FixedPoint,
): FixedPoint {
  return items.reduce((sum, item) => sum + getValue(item), 0n);
}

/** Returns the part of `value` above `threshold`. */
export function getExcess(
  value: FixedPoint,
  threshold: FixedPoint,
): FixedPoint {
  return value > threshold ? value - threshold : 0n;
}
