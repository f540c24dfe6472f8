import {createReadStream} from 'node:fs';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {latitudeSchema, longitudeSchema} from '@tramo/domain';
import {z} from 'zod';
import type {AddressPoint} from './addressPointQueries.ts';

const CHUNK_BYTES = 256 * 1024;

/** `rowCount` includes the invalid rows, which `points` omits. */
export interface AddressBatch {
  points: AddressPoint[];
  rowCount: number;
}

const cellSchema = z.string().max(200);
export const addressPointSchema = z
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

export function openTextStream(filePath: string): Readable {
  const file = createReadStream(filePath, {highWaterMark: CHUNK_BYTES});
  // `pipeline` destroys the returned stream with any error, so its callback has nothing to report.
  const bytes = filePath.toLowerCase().endsWith('.gz')
    ? pipeline(file, createGunzip({chunkSize: CHUNK_BYTES}), () => undefined)
    : file;
  return bytes.setEncoding('utf8');
}
