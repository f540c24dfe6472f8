import {foldText} from '../common/text.ts';
import type {Cell} from './importFields.ts';

/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

const PLAIN_TEXT = /^[!-~]*$/;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uD800-\uDFFF]/gu;
const SPACING = /[\s\p{Cc}]+/gu;

/** Composes accents, removes invisible characters, and reduces each run of spacing to one space or line break. */
export function cleanCellText(text: string): string {
  return PLAIN_TEXT.test(text)
    ? text
    : text
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(SPACING, spacing => (/[\r\n]/.test(spacing) ? '\n' : ' '))
        .trim();
}

/** A number that has lost digits keeps an exponent, so that it is never taken for a code. */
export function formatCell(cell: Cell = ''): string {
  return typeof cell === 'number' && cell >= MIN_ROUNDED_NUMBER
    ? cell.toExponential(5).toUpperCase()
    : String(cell);
}

/** Returns the form in which headers and names are compared: no case, accents, spaces or punctuation. */
export function getComparisonKey(text: string): string {
  return foldText(text.replace(/[º°]/g, '').normalize('NFKC')).replace(
    /[^\p{L}\d]/gu,
    '',
  );
}

export function truncateText(text: string, maxLength: number): string {
  // Cleaning removes half of a surrogate pair.
  return text.length > maxLength
    ? `${cleanCellText(text.slice(0, maxLength - 1))}…`
    : text;
}
