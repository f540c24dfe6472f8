import {inflateSync} from 'node:zlib';
import {renderPdf} from '../../../platform/documents/renderPdf.ts';
import type {StoredImage} from '../../media/readMediaFile.ts';

const MAX_PNG_PIXEL_COUNT = 16_000_000;
const MAX_PNG_INFLATED_BYTES = 5 * MAX_PNG_PIXEL_COUNT;
const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;

/** The PDF library decodes a PNG without a limit, and a small file can expand to gigabytes. */
function assertPngIsBounded(png: Buffer): void {
  const compressedChunks: Buffer[] = [];
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= png.length) {
    const length = png.readUInt32BE(offset);
    const type = png.toString('latin1', offset + 4, offset + 8);
    const data = png.subarray(offset + 8, offset + 8 + length);
    if (type === 'IDAT') {
      compressedChunks.push(data);
    } else if (
      type === 'IHDR' &&
      data.readUInt32BE(0) * data.readUInt32BE(4) > MAX_PNG_PIXEL_COUNT
    ) {
      throw new RangeError(`PNG exceeds pixelCount=${MAX_PNG_PIXEL_COUNT}`);
    }
    offset += length + PNG_CHUNK_OVERHEAD_BYTES;
  }
  inflateSync(Buffer.concat(compressedChunks), {
    maxOutputLength: MAX_PNG_INFLATED_BYTES,
  });
}

/**
 * Returns null for an image that is missing, damaged or too large to decode. An upload is checked only for
 * its type, because refusing it would block the upload of its proof.
 */
export async function createImageDataUrl({
  mediaType,
  bytes,
}: StoredImage): Promise<string | null> {
  if (!bytes) {
    return null;
  }
  const buffer = Buffer.from(bytes);
  const dataUrl = `data:${mediaType};base64,${buffer.toString('base64')}`;
  try {
    if (mediaType === 'image/png') {
      assertPngIsBounded(buffer);
    }
    await renderPdf({content: {image: dataUrl, fit: [1, 1]}});
    return dataUrl;
  } catch {
    return null;
  }
}
