import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';

interface IncrementalHash {
  update(data: Buffer): unknown;
  digest(encoding: 'hex'): string;
}

/** Feeds the file to `hash` in chunks, so that it is never in memory whole. */
export async function computeFileDigest(
  filePath: string,
  hash: IncrementalHash = createHash('sha256'),
): Promise<string> {
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
}
