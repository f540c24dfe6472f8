import {DomainError, IMPORT_LIMITS, readCellText} from '@tramo/domain';
import Papa from 'papaparse';
import {countRecognizedFields} from '../mapping/matchHeader.ts';
import {
  assertSheetSize,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
} from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;
/** Excel's declaration of the delimiter. */
const SEPARATOR_LINE = /^"?sep=([,;\t|]).*/i;

/** Prefers the delimiter that reveals a header, since titles and decimal commas mislead a count of delimiters. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const fieldCounts = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    return Math.max(
      ...data
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .map(row =>
          countRecognizedFields(row.slice(0, IMPORT_LIMITS.columnCount.limit)),
        ),
    );
  });
  return (
    DELIMITERS[fieldCounts.indexOf(Math.max(2, ...fieldCounts))] ??
    Papa.parse(sample, {
      delimitersToGuess: DELIMITERS,
      skipEmptyLines: 'greedy',
    }).meta.delimiter
  );
}

/**
 * Rewrites the cells that Papa Parse misreads: it takes a quotation mark that follows a space as text,
 * and refuses an unquoted cell that begins with one, such as `"Pepe" Rivera`.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const quotedCell = `("[^"]*(?:""[^"]*){0,1000}") *(?=[${delimiter}]|$)`;
  // Tab-separated exports quote nothing. Elsewhere, a mark that is never closed can hide a delimiter.
  const quotedWords = delimiter === '\t' ? '"' : `"[^"\n]*[^"\n${delimiter}]"`;
  const cellPattern = new RegExp(
    `(^|[${delimiter}]) *(?:${quotedCell}|(${quotedWords}[^\n${delimiter}]*))`,
    'gm',
  );
  return text.replace(
    cellPattern,
    (_match, start: string, quoted: string | undefined, unquoted: string) =>
      start + (quoted ?? `"${unquoted.replaceAll('"', '""')}"`),
  );
}

/** A person types a space after a comma, whereas a program spaces all of its delimiters or none. */
function hasUnquotedDelimiter([, ...cells]: string[]): boolean {
  return (
    cells.some(cell => /^ \S/.test(cell)) &&
    cells.some(cell => /^\S/.test(cell))
  );
}

export function readCsv(fileText: string): Sheet {
  const lines = fileText.replace(/\r\n?/g, '\n');
  const delimiter = SEPARATOR_LINE.exec(lines)?.[1] ?? detectDelimiter(lines);
  const text = normalizeQuotes(lines.replace(SEPARATOR_LINE, ''), delimiter);

  const rows: string[][] = [];
  const rowNumbers: number[] = [];
  let rowNumber = 0;
  let splitRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, and Excel can export a million blank rows.
    fastMode: false,
    step({data, errors: [error]}) {
      if (error) {
        const line = text.slice(0, error.index).split('\n').length;
        throw new DomainError(
          'file_unclosed_quote',
          `A quoted cell does not end with a quotation mark: line=${line}`,
          {line},
        );
      }
      rowNumber++;
      if (data.every(cell => cell.trim() === '')) {
        return;
      }
      assertSheetSize(rows.length, data.length);
      const row = data.map(readCellText);
      if (hasContent(row)) {
        rows.push(row);
        rowNumbers.push(rowNumber);
        splitRowCount += hasUnquotedDelimiter(data) ? 1 : 0;
      }
    },
  });
  return {
    name: '',
    rows,
    rowNumbers,
    hasUnquotedDelimiters: splitRowCount > rows.length / 2,
  };
}
