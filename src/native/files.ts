import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FileSystem} from '@/shared/device/files';

export const files: FileSystem = {
  getUri: (directory, fileName) =>
    `file://${directory === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath}/${fileName}`,
  hasFile: exists,
  readFile: async uri => toByteArray(await readFile(uri, 'base64')),
  writeFile: (uri, bytes) => writeFile(uri, fromByteArray(bytes), 'base64'),
  async deleteFile(uri) {
    if (await exists(uri)) {
      await unlink(uri);
    }
  },
  // React Native's FormData streams a file from this descriptor.
  createUploadPart: ({uri, name, mediaType}) =>
    ({uri, name, type: mediaType}) as unknown as Blob,
};
