import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '@/shared/device/storage';

export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  async listEntries(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(
      keys.filter(key => key.startsWith(prefix)),
    );
    return entries.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
  },
};
