import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** Stores files by company and content hash, so that a write never changes an existing file's bytes. */
export interface MediaStore {
  writeMedia(
    companyId: string,
    sha256: string,
    bytes: Uint8Array,
  ): Promise<void>;
  readMedia(companyId: string, sha256: string): Promise<Buffer>;
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  function getFilePath(companyId: string, sha256: string): string {
    return path.join(mediaDirectory, companyId, sha256.slice(0, 2), sha256);
  }

  return {
    async writeMedia(companyId, sha256, bytes) {
      const filePath = getFilePath(companyId, sha256);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(temporaryPath, bytes, {flush: true});
      await rename(temporaryPath, filePath);
    },
    readMedia: (companyId, sha256) => readFile(getFilePath(companyId, sha256)),
  };
}
