import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small things that the app works without, so a full disk is no reason to stop. */
export const preferences = {
  read: (key: string) => AsyncStorage.getItem(key).catch(() => null),
  write: (key: string, value: string) =>
    void AsyncStorage.setItem(key, value).catch(() => undefined),
};
