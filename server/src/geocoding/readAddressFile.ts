import {createReadStream} from 'node:fs';
import {pipeline, Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {latitudeSchema, longitudeSchema, parseDecimal} from '@tramo/domain';
import Papa from 'papaparse';
import {z} from 'zod';
import type {AddressPoint} from './addressPointQueries.ts';

const CHUNK_BYTES = 256 * 1024;
const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];

const cellSchema = z.string().max(200);
const addressPointSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    houseNumber: cellSchema,
    street: cellSchema,
    postalCode: cellSchema,
    city: cellSchema,
    district: cellSchema,
    region: cellSchema,
  })
  // Some sources write 0, 0 for an unknown position.
  .refine(({lat, lng}) => lat !== 0 || lng !== 0);

function openTextStream(filePath: string): Readable {
  const file = createReadStream(filePath, {highWaterMark: CHUNK_BYTES});
  // `pipeline` destroys the returned stream with any error, so its callback has nothing to report.
  const bytes = filePath.toLowerCase().endsWith('.gz')
    ? pipeline(file, createGunzip({chunkSize: CHUNK_BYTES}), () => undefined)
    : file;
  return bytes.setEncoding('utf8');
}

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
      `expected an OpenAddresses .csv or .csv.gz file, but the header lacks ${missingColumns.join(', ')}`,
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

/** Streams an OpenAddresses file in batches. `rowCount` includes the invalid rows, which `points` omits. */
export async function* readAddressFile(
  filePath: string,
): AsyncGenerator<{points: AddressPoint[]; rowCount: number}> {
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
