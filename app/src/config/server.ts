import Constants from 'expo-constants';

/** Set when the app is built, by `app.config.ts`. A release stops here rather than speak in clear. */
export function readServerUrl(): string {
  const url = String(Constants.expoConfig?.extra?.serverUrl);
  if (__DEV__ || /^https:\/\//i.test(url)) return url;
  throw new Error(`A release build needs an https:// PUBLIC_URL, not ${url}.`);
}
