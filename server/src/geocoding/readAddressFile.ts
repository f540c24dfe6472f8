import {Readable} from 'node:stream';
import {parseDecimal} from '@tramo/domain';
import Papa from 'papaparse';
import {
  addressPointSchema,
  openTextStream,
  type AddressBatch,
} from './addressFileFormat.ts';
import type {AddressPoint} from './addressPointQueries.ts';
import {readGeoJsonFile} from './readGeoJsonFile.ts';

const GEOJSON_FILE_PATTERN = /\.(geojson(l|\.ld)?|(nd)?jsonl?)(\.gz)?$/i;
const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];

/** Yields the rows of each chunk of the file. Reading pauses while the consumer is busy. */
function readCsvChunks(
  filePath: string,
): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = openTextStream(filePath);
  const chunks = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  });
  chunks.on('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    delimiter: ',',
    beforeFirstChunk: chunk => chunk.replace(Papa.BYTE_ORDER_MARK, ''),
    chunk(result) {
      if (!chunks.push(result)) {
        text.pause();
      }
    },
    complete: () => chunks.push(null),
    error: error => chunks.destroy(error),
  });
  return chunks;
}

function parseHeader(row: string[]): string[] {
  const columns = row.map(cell => cell.trim().toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter(
    name => !columns.includes(name),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `expected an OpenAddresses .geojson or .csv file, plain or .gz, but the header lacks ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseRows(rows: string[][], columns: string[]): AddressPoint[] {
  function getCell(row: string[], name: string): string {
    return row[columns.indexOf(name)] ?? '';
  }

  return rows.flatMap(
    row =>
      addressPointSchema.safeParse({
        lat: parseDecimal(getCell(row, 'LAT')),
        lng: parseDecimal(getCell(row, 'LON')),
        houseNumber: getCell(row, 'NUMBER'),
        street: getCell(row, 'STREET'),
        postalCode: getCell(row, 'POSTCODE'),
        city: getCell(row, 'CITY'),
        district: getCell(row, 'DISTRICT'),
        region: getCell(row, 'REGION'),
      }).data ?? [],
  );
}

async function* readCsvFile(filePath: string): AsyncGenerator<AddressBatch> {
  let columns: string[] | undefined;
  let previousRowCount = 0;
  for await (const {data, errors} of readCsvChunks(filePath)) {
    // An error past the last row concerns an incomplete row, which the next chunk parses again.
    const error = errors.find(({row = 0}) => row < data.length);
    const rows = data.filter(row => row.some(Boolean));
    columns ??= parseHeader(rows.shift() ?? []);
    if (error) {
      throw new Error(
        `row ${previousRowCount + (error.row ?? 0) + 1}: ${error.message}`,
      );
    }
    previousRowCount += data.length;
    yield {points: parseRows(rows, columns), rowCount: rows.length};
  }
}

/** Streams an OpenAddresses file in batches. Its extension names its format. */
export function readAddressFile(
  filePath: string,
): AsyncGenerator<AddressBatch> {
  return GEOJSON_FILE_PATTERN.test(filePath)
    ? readGeoJsonFile(filePath)
    : readCsvFile(filePath);
}
