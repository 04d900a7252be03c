import Constants from 'expo-constants';
import { readServerUrl } from './server';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
afterEach(() => jest.restoreAllMocks());

function build(kind, serverUrl) {
  jest.replaceProperty(globalThis, '__DEV__', kind === 'development');
  Constants.expoConfig.extra = { serverUrl };
}

test.each([
  'http://api.mitaine.example',
  'http://localhost:3000',
  'http://a.example/https://',
  'api.mitaine.example',
  undefined,
])('a release refuses the address %s', url => {
  build('release', url);
  expect(readServerUrl).toThrow('https://');
});

test.each([
  ['release', 'https://api.mitaine.example'],
  ['development', 'http://localhost:3000'],
])('a %s build takes %s', (kind, url) => {
  build(kind, url);
  expect(readServerUrl()).toBe(url);
});
