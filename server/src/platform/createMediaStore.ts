import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** Stores files by company and content hash, so that a write never changes an existing file's bytes. */
export interface MediaStore {
  /** Resolves once the file is on disk. */
  writeMedia(
    companyId: string,
    sha256: string,
    bytes: Uint8Array,
  ): Promise<void>;
  readMedia(companyId: string, sha256: string): Promise<Buffer>;
}

/** A new directory entry survives a power failure only after its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  function getFilePath(companyId: string, sha256: string): string {
    return path.join(mediaDirectory, companyId, sha256.slice(0, 2), sha256);
  }

  return {
    async writeMedia(companyId, sha256, bytes) {
      const filePath = getFilePath(companyId, sha256);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      const directory = path.dirname(filePath);
      await mkdir(directory, {recursive: true});
      await writeFile(temporaryPath, bytes, {flush: true});
      await rename(temporaryPath, filePath);
      // Windows cannot flush a directory.
      if (process.platform !== 'win32') {
        await Promise.all(
          [directory, path.dirname(directory), mediaDirectory].map(
            flushDirectory,
          ),
        );
      }
    },
    readMedia: (companyId, sha256) => readFile(getFilePath(companyId, sha256)),
  };
}
