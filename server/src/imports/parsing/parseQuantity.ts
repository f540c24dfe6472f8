import {
  hasTwoReadings,
  listPossibleSeparators,
  parseNumberText,
  sumBy,
  type Cell,
  type DecimalSeparator,
} from '@tramo/domain';
import {findUnitFactor, isUnitName, type QuantityField} from './units.ts';

export interface QuantityFormat {
  /** Decides a value such as `1,234`. */
  decimalSeparator?: DecimalSeparator;
  /** Applies to a value that names no unit. */
  unitName?: string;
}

/** Removes only the floating-point error of a sum. */
const SUM_DECIMAL_COUNT = 9;
const MAX_QUANTITY_LENGTH = 50;
const QUANTITY = /^([-+]?[\d., ]*\d[.,]?(?:e[-+]?\d+)?) ?([a-z].*)?$/i;
const POUNDS_AND_OUNCES = /^(\d+ ?lbs?\.?),? ?([\d.]+ ?oz\.?)$/i;

function splitQuantity(text: string): {digits?: string; unitName?: string} {
  const match =
    text.length > MAX_QUANTITY_LENGTH
      ? null
      : QUANTITY.exec(text.normalize('NFKC').replace('−', '-'));
  return {digits: match?.[1], unitName: match?.[2]};
}

export function isQuantityText(text: string): boolean {
  const {digits, unitName} = splitQuantity(text);
  return digits !== undefined && (!unitName || isUnitName(unitName));
}

export function isAmbiguousNumber(text: string): boolean {
  return hasTwoReadings(splitQuantity(text).digits ?? '');
}

/** Returns the separator that the unambiguous values of `cells` agree on. */
export function detectDecimalSeparator(
  cells: Cell[],
): DecimalSeparator | undefined {
  const separators = new Set(
    cells.flatMap(cell => {
      const candidates =
        typeof cell === 'string'
          ? listPossibleSeparators(splitQuantity(cell).digits ?? '')
          : [];
      return candidates.length === 1 ? candidates : [];
    }),
  );
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** Returns undefined for text that is not a number, or that needs `knownSeparator` when there is none. */
export function parseNumber(
  digits: string,
  knownSeparator?: DecimalSeparator,
): number | undefined {
  const decimal = parseNumberText(digits, knownSeparator);
  return decimal === undefined ? undefined : Number(decimal);
}

/** Returns the sum of the filled cells, or else the first one that is not a number. */
export function addQuantities(cells: Cell[]): Cell {
  const unreadText = cells.find(
    cell => typeof cell === 'string' && cell !== '',
  );
  const numbers = cells.filter(cell => typeof cell === 'number');
  return (
    unreadText ??
    (numbers.length > 0
      ? Number(sumBy(numbers, Number).toFixed(SUM_DECIMAL_COUNT))
      : '')
  );
}

/**
 * Returns the number that `cell` holds, in the unit of `field`. A cell without one certain value is
 * returned as text that includes its unit, so that a correction of the digits keeps the unit.
 */
export function parseQuantity(
  field: QuantityField,
  cell: Cell,
  format: QuantityFormat = {},
): Cell {
  const parts = POUNDS_AND_OUNCES.exec(String(cell))?.slice(1);
  if (parts) {
    return addQuantities(parts.map(part => parseQuantity(field, part)));
  }
  const {digits, unitName = format.unitName} = splitQuantity(String(cell));
  if (digits === undefined) {
    return cell;
  }
  const number = parseNumber(
    digits,
    typeof cell === 'number' ? '.' : format.decimalSeparator,
  );
  const factor = unitName ? findUnitFactor(field, unitName) : 1;
  if (factor === undefined) {
    return `${digits} (${unitName})`;
  }
  if (number === undefined) {
    return unitName ? `${digits} ${unitName}` : digits;
  }
  return number * factor;
}
