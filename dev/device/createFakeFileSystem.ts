import {fromByteArray, toByteArray} from 'base64-js';
import type {FileSystem} from '@/shared/device/files';

/** Keeps each file on `disk` as base64 under its URI. A `data:` URI is readable too, like a temporary file. */
export function createFakeFileSystem(disk: Map<string, string>): FileSystem {
  function readBytes(uri: string): Uint8Array {
    const base64 = uri.startsWith('data:')
      ? uri.slice(uri.indexOf(',') + 1)
      : disk.get(uri);
    if (base64 === undefined) {
      throw new Error(`No file at uri=${uri}`);
    }
    return toByteArray(base64);
  }

  function readFile(uri: string): Promise<Uint8Array> {
    return Promise.resolve(uri).then(readBytes);
  }

  function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    return Promise.resolve(void disk.set(uri, fromByteArray(bytes)));
  }

  return {
    getUri: (directory, fileName) => `file:///${directory}/${fileName}`,
    hasFile: uri => Promise.resolve(uri.startsWith('data:') || disk.has(uri)),
    getSize: async uri => (await readFile(uri)).length,
    readFile,
    writeFile,
    deleteFile: uri => Promise.resolve(void disk.delete(uri)),
    clearCache() {
      [...disk.keys()]
        .filter(uri => uri.startsWith('file:///cache/'))
        .forEach(uri => disk.delete(uri));
      return Promise.resolve();
    },
    createUploadPart: ({uri, name, mediaType}) =>
      new File([new Uint8Array(readBytes(uri))], name, {type: mediaType}),
  };
}
