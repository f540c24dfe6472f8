import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FileDirectory, FileSystem} from '@/shared/device/files';
import {convertUriToPath} from './convertUriToPath';

const DIRECTORY_PATHS: Record<FileDirectory, string> = {
  documents: `${DocumentDirectoryPath}/tramo`,
  cache: `${CachesDirectoryPath}/tramo`,
};

/** Deletes a file, or a directory with its content. */
async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function createParentDirectory(path: string): Promise<void> {
  // Without this attribute, iOS would copy queued photos and signatures to iCloud.
  await mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** Moves a library's file into the directory that `clearCache` empties, and returns its new URI. */
export async function moveToCache(
  uri: string,
  fileName: string,
): Promise<string> {
  const cacheUri = files.getUri('cache', fileName);
  const cachePath = convertUriToPath(cacheUri);
  await createParentDirectory(cachePath);
  await moveFile(convertUriToPath(uri), cachePath);
  return cacheUri;
}

export const files: FileSystem = {
  getUri: (directory, fileName) =>
    encodeURI(`file://${DIRECTORY_PATHS[directory]}/${fileName}`),
  hasFile: uri => exists(convertUriToPath(uri)),
  getSize: async uri => (await stat(convertUriToPath(uri))).size,
  readFile: async uri =>
    toByteArray(await readFile(convertUriToPath(uri), 'base64')),
  async writeFile(uri, bytes) {
    const path = convertUriToPath(uri);
    await createParentDirectory(path);
    await writeFile(path, fromByteArray(bytes), 'base64');
  },
  deleteFile: uri => deletePath(convertUriToPath(uri)),
  clearCache: () => deletePath(DIRECTORY_PATHS.cache),
  // React Native's FormData streams a file from this descriptor.
  createUploadPart: ({uri, name, mediaType}) =>
    ({uri, name, type: mediaType}) as unknown as Blob,
};
