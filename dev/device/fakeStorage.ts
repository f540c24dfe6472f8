import type {KeyValueStorage, TokenStorage} from '@/shared/device/storage';

const KEYCHAIN_KEY = 'keychain:session';

export function createFakeStorage(disk: Map<string, string>): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(disk.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void disk.set(key, value)),
    removeItem: key => Promise.resolve(void disk.delete(key)),
    listKeys: prefix =>
      Promise.resolve([...disk.keys()].filter(key => key.startsWith(prefix))),
  };
}

export function createFakeTokenStorage(
  disk: Map<string, string>,
): TokenStorage {
  const storage = createFakeStorage(disk);
  return {
    readValue: () => storage.getItem(KEYCHAIN_KEY),
    writeValue: value => storage.setItem(KEYCHAIN_KEY, value),
    deleteValue: () => storage.removeItem(KEYCHAIN_KEY),
  };
}
