import {assertImportLimit, DomainError, hasCodeColumn} from '@tramo/domain';
import {decodeBuffer} from 'encoding-sniffer';
import {chardet} from 'jschardet';
import {findHeaderField} from '../mapping/matchHeader.ts';
import {extractTable, type HeaderChoice, type Table} from './extractTable.ts';
import {readCsv} from './readCsv.ts';
import {readJson} from './readJson.ts';
import {readWorkbook} from './readWorkbook.ts';
import {assertSheetSize, type Sheet} from './sheet.ts';
import {prepareWorkbookArchive} from './workbookArchive.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const JSON_START = /^\s*(\{|\[\s*[[{\]])/;
const DOCUMENT_START = /^\s*(%PDF|<[?!a-z]|\{\\rtf)/i;
const MAX_CONTROL_CHARACTER_RATIO = 0.05;

export interface ManifestFile {
  name: string;
  bytes: Uint8Array;
  /** Selects a sheet of a file that has several. */
  sheetName?: string | null;
}

function decodeText(bytes: Buffer): string {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252'],
    maxBytes: bytes.length,
  });
  return decodeBuffer(bytes, {defaultEncoding: encoding ?? undefined});
}

function isPlainText(text: string): boolean {
  const sample = text.slice(0, 2000);
  const controlCount = sample.match(/(?!\s)\p{Cc}/gu)?.length ?? 0;
  return (
    !DOCUMENT_START.test(sample) &&
    controlCount <= sample.length * MAX_CONTROL_CHARACTER_RATIO
  );
}

/** The content decides the format, since clients rename files and phones mislabel them. */
async function readSheets(fileName: string, bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) {
    return [];
  }
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readWorkbook(await prepareWorkbookArchive(bytes));
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    return readWorkbook(bytes);
  }

  const text = decodeText(bytes);
  if (
    /\.xlsx$/i.test(fileName) &&
    !(isPlainText(text) && /[,;\t|]/.test(text))
  ) {
    throw new DomainError(
      'file_corrupt',
      `The content is not a workbook: fileName=${fileName}`,
    );
  }
  if (!isPlainText(text)) {
    throw new DomainError(
      'file_unsupported',
      `The content is not .xlsx, CSV or JSON: fileName=${fileName}`,
    );
  }
  return JSON_START.test(text) || /\.json$/i.test(fileName)
    ? readJson(text)
    : [readCsv(text)];
}

function hasShipmentColumn({headers}: Table): boolean {
  const fields = headers.map(header => findHeaderField(header) ?? null);
  return hasCodeColumn(fields) || fields.includes('addressText');
}

/** Returns the file's table of shipments. It refuses to choose among several, since any choice could drop rows. */
export async function readTable(
  {name, bytes, sheetName}: ManifestFile,
  headerChoice: HeaderChoice,
): Promise<Table> {
  const sheets = await readSheets(
    name,
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  const tables = sheets
    .filter(
      sheet =>
        sheet.rows.length > 0 && (!sheetName || sheet.name === sheetName),
    )
    .map(sheet => ({
      ...extractTable(sheet, {knownLayoutKeys: headerChoice.knownLayoutKeys}),
      sheet,
    }));
  const recognizedTables = tables.filter(hasShipmentColumn);
  const candidates = (
    recognizedTables.length > 0 ? recognizedTables : tables
  ).filter(({rows}) => rows.length > 0);

  const [table] = candidates;
  if (!table) {
    throw new DomainError(
      'file_empty',
      `The file has no data rows: fileName=${name}`,
    );
  }
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({sheet}) => sheet.name);
    throw new DomainError(
      'file_several_sheets',
      `Expected sheetName to be one of: ${sheetNames.join(', ')}`,
      {sheetNames},
    );
  }
  // A chosen header row applies only now, so that it cannot change which sheet is read.
  const chosenTable =
    headerChoice.headerRow === undefined ||
    headerChoice.headerRow === table.headerRow
      ? table
      : extractTable(table.sheet, headerChoice);
  assertSheetSize(table.sheet.rows.length, chosenTable.headers.length);
  assertImportLimit('rowCount', chosenTable.rows.length);
  return chosenTable;
}
