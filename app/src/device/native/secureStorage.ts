import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { SECURE_KEYS, STORAGE_KEYS } from '../../config/storage';
import type { SecureStorage } from '../parts';

// Readable when an alert wakes a locked phone, and never restored onto another.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** An iPhone's keychain outlives the app, and whoever installed it again would be signed in. */
async function forgetEarlierInstall() {
  if (await AsyncStorage.getItem(STORAGE_KEYS.installed)) return;
  await SecureStore.deleteItemAsync(SECURE_KEYS.signIn, options);
  await AsyncStorage.setItem(STORAGE_KEYS.installed, 'yes');
}

export const secureStorage: SecureStorage = {
  async read(key) {
    await forgetEarlierInstall();
    return SecureStore.getItemAsync(key, options);
  },
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: key => SecureStore.deleteItemAsync(key, options),
};
