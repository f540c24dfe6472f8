import {randomUUID} from 'node:crypto';
import {
  access,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

const TEMPORARY_FILE_NAME = /^upload-[\da-f-]{36}\.tmp$/;
/** Far longer than any request lasts. */
const MAX_TEMPORARY_FILE_AGE_MS = 60 * 60 * 1000;
/** A nearly full disk accepts an empty file, and no photo. */
const PROBE_BYTE_COUNT = 1024 * 1024;

/** Stores files by company and content hash, so that a write never changes an existing file's bytes. */
export interface MediaStore {
  /** Returns a new path to which an upload can be streamed. */
  createTemporaryPath(): string;
  /** Never rejects, because `removeAbandonedFiles` removes what it cannot. */
  discardTemporaryFile(temporaryPath: string): Promise<void>;
  /** Removes the temporary files of processes that were killed. */
  removeAbandonedFiles(): Promise<void>;
  assertDirectoryIsWritable(): Promise<void>;
  /** Moves a temporary file into the store, and resolves once it is on disk. */
  saveMedia(
    companyId: string,
    sha256: string,
    temporaryPath: string,
  ): Promise<void>;
  /** Resolves with null for a lost file, and rejects when the whole directory is absent. */
  readMedia(companyId: string, sha256: string): Promise<Buffer | null>;
  /** Like `readMedia`, it accepts a lost file and rejects an absent directory. */
  deleteMedia(companyId: string, sha256: string): Promise<void>;
}

async function flushToDisk(
  entryPath: string,
  flags: 'r' | 'r+',
): Promise<void> {
  const handle = await open(entryPath, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function ignoreAbsentFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** It never creates `mediaDirectory`, whose absence can mean a volume that is no longer mounted. */
export function createMediaStore(mediaDirectory: string): MediaStore {
  function getFilePath(companyId: string, sha256: string): string {
    return path.join(mediaDirectory, companyId, sha256.slice(0, 2), sha256);
  }

  function createTemporaryPath(): string {
    return path.join(mediaDirectory, `upload-${randomUUID()}.tmp`);
  }

  function discardTemporaryFile(temporaryPath: string): Promise<void> {
    return rm(temporaryPath, {force: true}).catch(() => undefined);
  }

  return {
    createTemporaryPath,
    discardTemporaryFile,
    async removeAbandonedFiles() {
      const temporaryPaths = (await readdir(mediaDirectory))
        .filter(name => TEMPORARY_FILE_NAME.test(name))
        .map(name => path.join(mediaDirectory, name));
      for (const temporaryPath of temporaryPaths) {
        const stats = await stat(temporaryPath).catch(ignoreAbsentFile);
        if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_FILE_AGE_MS) {
          await rm(temporaryPath, {force: true});
        }
      }
    },
    async assertDirectoryIsWritable() {
      const temporaryPath = createTemporaryPath();
      try {
        await writeFile(temporaryPath, Buffer.alloc(PROBE_BYTE_COUNT));
      } finally {
        await discardTemporaryFile(temporaryPath);
      }
    },
    async saveMedia(companyId, sha256, temporaryPath) {
      const filePath = getFilePath(companyId, sha256);
      const directory = path.dirname(filePath);
      await flushToDisk(temporaryPath, 'r+');
      await mkdir(directory, {recursive: true});
      await rename(temporaryPath, filePath);
      // A new entry survives a power failure only after its directory is flushed, which Windows cannot do.
      if (process.platform !== 'win32') {
        await Promise.all(
          [directory, path.dirname(directory), mediaDirectory].map(parentPath =>
            flushToDisk(parentPath, 'r'),
          ),
        );
      }
    },
    async readMedia(companyId, sha256) {
      await access(mediaDirectory);
      return readFile(getFilePath(companyId, sha256)).catch(ignoreAbsentFile);
    },
    async deleteMedia(companyId, sha256) {
      await access(mediaDirectory);
      await rm(getFilePath(companyId, sha256), {force: true});
    },
  };
}
