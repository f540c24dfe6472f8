import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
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

export const files: FileSystem = {
  getUri: (directory, fileName) =>
    encodeURI(`file://${DIRECTORY_PATHS[directory]}/${fileName}`),
  hasFile: uri => exists(convertUriToPath(uri)),
  getSize: async uri => (await stat(convertUriToPath(uri))).size,
  readFile: async uri =>
    toByteArray(await readFile(convertUriToPath(uri), 'base64')),
  async writeFile(uri, bytes) {
    const path = convertUriToPath(uri);
    // Without this attribute, iOS would copy queued photos and signatures to iCloud.
    await mkdir(path.slice(0, path.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await writeFile(path, fromByteArray(bytes), 'base64');
  },
  deleteFile: uri => deletePath(convertUriToPath(uri)),
  clearCache: () => deletePath(DIRECTORY_PATHS.cache),
  // React Native's FormData streams a file from this descriptor.
  createUploadPart: ({uri, name, mediaType}) =>
    ({uri, name, type: mediaType}) as unknown as Blob,
};
