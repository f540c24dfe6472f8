import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '@/shared/device/storage';

export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  listKeys: async prefix =>
    (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)),
};
