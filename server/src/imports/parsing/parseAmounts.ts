import {
  foldText,
  type Cell,
  type Company,
  type DecimalSeparator,
} from '@tramo/domain';
import {
  detectDecimalSeparator,
  isAmbiguousNumber,
  parseNumber,
} from './parseQuantity.ts';

const CURRENCY_SYMBOL =
  /^([A-Z]{0,3}\p{Sc}|[SB]\/\.?|Bs\.?|Gs\.?|[QL]\.?) ?(?=[\d.-])| ?\p{Sc}$/u;
/** An accounting format shows zero as a dash. */
const NOTHING_TO_COLLECT =
  /^(-|no|none|paid|prepaid|pagad[oa]|prepagad[oa]|no cobrar|sin cobro)$/;

function removeCurrency(cell: Cell, currency: string): Cell {
  return typeof cell === 'number'
    ? cell
    : cell.replace(currency, '').trim().replace(CURRENCY_SYMBOL, '');
}

/** An amount has no third decimal, so `45.000` is thousands in a country that groups digits with a point. */
function inferSeparator(
  cells: Cell[],
  country: string,
): DecimalSeparator | undefined {
  const ambiguousTexts = cells
    .filter(cell => typeof cell === 'string')
    .filter(isAmbiguousNumber);
  if (ambiguousTexts.length === 0) {
    return undefined;
  }
  const separator = (1.5).toLocaleString(`es-${country}`).includes(',')
    ? ','
    : '.';
  return ambiguousTexts.some(text => text.includes(separator))
    ? undefined
    : separator;
}

/** Reads a column of money. Each result is a number, blank for nothing to collect, or the text that has no single reading. */
export function parseAmounts(
  cells: Cell[],
  {country, currency}: Pick<Company, 'country' | 'currency'>,
): Cell[] {
  const amounts = cells.map(cell => removeCurrency(cell, currency));
  const separator =
    detectDecimalSeparator(amounts) ?? inferSeparator(amounts, country);
  return amounts.map(amount => {
    if (typeof amount === 'number') {
      return amount;
    }
    return NOTHING_TO_COLLECT.test(foldText(amount))
      ? ''
      : (parseNumber(amount, separator) ?? amount);
  });
}
