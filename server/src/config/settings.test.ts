import { localEnvironment } from '@mitaine/dev/settings';
import { expect, it } from 'vitest';
import { readSettings } from './settings';

const read = overrides =>
  readSettings(
    localEnvironment({ DATABASE_URL: 'postgres://db', ...overrides }),
  );

it('fills in the defaults', () => {
  expect(read({ PORT: '', PUBLIC_URL: 'https://m.example/' })).toMatchObject({
    PUBLIC_URL: 'https://m.example',
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
  });
});

it('names every bad setting at once, and shows no value', () => {
  const bad = () =>
    read({
      PUBLIC_URL: 'http://m.example',
      JWT_SECRET: 'hunter2',
      DATA_KEYS: 'one:c2hvcnQ=',
      SUPPORT_PHONE: '',
    });
  expect(bad).toThrow(
    /^PUBLIC_URL is malformed.*\nJWT_SECRET is malformed.*\nDATA_KEYS is malformed.*\nSUPPORT_PHONE is missing.*$/,
  );
  expect(bad).not.toThrow('hunter2');
});
