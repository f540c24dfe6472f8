import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '@/shared/device/files';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: Android providers report CSV under many types. The server detects the format.
      const [{uri, name, type}] = await pick();
      return {
        uri,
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
