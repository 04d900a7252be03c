import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Libraries whose native half is missing under Jest. The app's own parts come in through `Device`.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// The cache's seven-day timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

configure({ asyncUtilTimeout: 6_000 });

beforeEach(async () => {
  // Updates come from real sockets at any moment, so no `act` could enclose them all.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
