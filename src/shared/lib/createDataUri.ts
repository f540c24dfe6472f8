import {fromByteArray} from 'base64-js';

export function createDataUri(mediaType: string, bytes: Uint8Array): string {
  return `data:${mediaType};base64,${fromByteArray(bytes)}`;
}
