import { name } from '@mitaine/contract';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// Android gives its model. Since iOS 16 an app is told only "iPhone", so the version sets two apart.
const fullName = [
  Constants.deviceName,
  Platform.OS === 'ios' && `iOS ${Platform.Version}`,
]
  .filter(Boolean)
  .join(' · ');

/** How this phone is listed among the account's. A name that the server would refuse is left out. */
export const PHONE_NAME = name.check(fullName) ? undefined : fullName;

export const APP_VERSION = Constants.expoConfig?.version;
