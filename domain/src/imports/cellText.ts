import {foldText} from '../common/text.ts';
import type {Cell} from './importFields.ts';
import {MAX_CELL_LENGTH} from './importLimits.ts';

/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

const PLAIN_TEXT = /^[!-~]*$/;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uD800-\uDFFF]/gu;
/** Normalizing a run of combining marks takes quadratic time. Unicode's stream-safe format allows 30. */
const EXCESS_MARKS = /(\p{M}{30})\p{M}+/gu;
const SPACING = /[\s\p{Cc}]+/gu;

/** Composes accents, removes invisible characters, and reduces each run of spacing to one space or line break. */
export function cleanCellText(text: string): string {
  return PLAIN_TEXT.test(text)
    ? text
    : text
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(EXCESS_MARKS, '$1')
        .normalize('NFC')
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

/** Bounds a file's cell before any parser reads it. A truncated cell is too long for every field, so its row gets an error. */
export function readCellText(text: string): string {
  return truncateText(cleanCellText(text), MAX_CELL_LENGTH);
}
