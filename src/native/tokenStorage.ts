import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '@/shared/device/storage';

const service = 'com.tramo.dispatch.session';

export const tokenStorage: TokenStorage = {
  async readValue() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async writeValue(value) {
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteValue() {
    await resetGenericPassword({service});
  },
};
