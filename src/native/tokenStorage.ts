import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '@/shared/device/storage';
import {storage} from './storage';

const service = 'com.tramo.dispatch.session';
const INSTALLATION_KEY = 'installation';

/** iOS keeps keychain items after the app is deleted, so a reinstalled app would start signed in. */
async function deletePreviousInstallationValue(): Promise<void> {
  if ((await storage.getItem(INSTALLATION_KEY)) === null) {
    await resetGenericPassword({service});
    await storage.setItem(INSTALLATION_KEY, 'true');
  }
}

export const tokenStorage: TokenStorage = {
  async readValue() {
    await deletePreviousInstallationValue();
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
