import {
  createRecord,
  DomainError,
  foldText,
  IMPORT_FIELDS,
  MAX_IMPORT_ROW_COUNT,
  type ImportCells,
} from '@tramo/domain';
import {decodeBuffer} from 'encoding-sniffer';
import {chardet} from 'jschardet';
import Papa from 'papaparse';

function decodeText(bytes: Buffer): string {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252'],
    maxBytes: bytes.length,
  });
  return decodeBuffer(bytes, {defaultEncoding: encoding ?? undefined});
}

function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^a-z0-9]/g, '');
}

/** Returns the data rows of a CSV file whose headers are the field names. */
export function readManifest(bytes: Buffer): ImportCells[] {
  if (bytes.length === 0) {
    throw new DomainError('file_empty', 'The file has byteCount=0');
  }
  const {data, errors} = Papa.parse<string[]>(decodeText(bytes), {
    skipEmptyLines: 'greedy',
  });
  const [headers = [], ...rows] = data;

  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new DomainError(
      'file_unclosed_quote',
      `A quoted cell is not closed: row=${quoteError.row}`,
      {row: quoteError.row},
    );
  }
  if (rows.length === 0) {
    throw new DomainError('file_empty', 'The file has rowCount=0');
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new DomainError(
      'too_many_rows',
      `rowCount=${rows.length} exceeds limit=${MAX_IMPORT_ROW_COUNT}`,
      {limit: MAX_IMPORT_ROW_COUNT},
    );
  }

  const columnIndices = createRecord(IMPORT_FIELDS, field =>
    headers.map(normalizeHeader).indexOf(normalizeHeader(field)),
  );
  return rows.map(row =>
    createRecord(IMPORT_FIELDS, field => row[columnIndices[field]] ?? ''),
  );
}
