import { PASSWORD } from '@mitaine/dev/canned/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { STORAGE_KEYS } from '../src/config/storage';
import { fill, press } from './phone';

/** From Welcome, whichever language it is in. */
export async function signInAs({ email }, password = PASSWORD) {
  await press('English', 'radio');
  await press('Get started');
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
}

export const savedCache = async user =>
  (await AsyncStorage.getItem(STORAGE_KEYS.cache(user.id))) ?? '';

export const untilCached = (user, text) =>
  waitFor(async () => expect(await savedCache(user)).toContain(text));
