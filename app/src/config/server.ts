import Constants from 'expo-constants';

/** Set when the app is built, by `app.config.ts`. */
export const SERVER_URL = String(Constants.expoConfig?.extra?.serverUrl);
