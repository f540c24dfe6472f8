import AsyncStorage from '@react-native-async-storage/async-storage';
import {tokenStorage} from './tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) =>
      (credentials = {username, password}),
    resetGenericPassword: async () => (credentials = false),
  };
});

beforeEach(async () => {
  await tokenStorage.readValue();
  await tokenStorage.writeValue('session');
});

test('the next launch reads the stored session', async () => {
  expect(await tokenStorage.readValue()).toBe('session');
});

test('a reinstalled app discards the session that the keychain kept', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.readValue()).toBeNull();
});
