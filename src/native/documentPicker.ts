import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '@/shared/device/files';
import {moveToCache} from './files';

/** React Native cannot measure a `content://` stream from a cloud drive, so uploading one fails. */
async function copyToCache(uri: string): Promise<string> {
  const fileName = `document-${Date.now()}`;
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveToCache(copy.localUri, fileName);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: Android providers report CSV under many types. The server detects the format.
      const [{uri, name, type}] = await pick();
      return {
        uri: await copyToCache(uri),
        name: name ?? 'file',
        mediaType: type ?? 'application/octet-stream',
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
