import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECURE_KEYS } from '../../config/storage';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async key => void keychain.delete(key),
  };
});

test('a sign-in outlives a restart, but not a new install', async () => {
  const { signIn } = SECURE_KEYS;
  expect(await secureStorage.read(signIn)).toBeNull();
  await secureStorage.write(signIn, 'token');
  expect(await secureStorage.read(signIn)).toBe('token');

  await AsyncStorage.clear();
  expect(await secureStorage.read(signIn)).toBeNull();
});
