import { expect, test } from 'vitest';
import { parseDatabaseUrl } from './database-advice';

const withPassword = password =>
  parseDatabaseUrl(`postgres://alex:${password}@127.0.0.1:5432/postgres`);

test.each(['tu#que', 'tu?que', '12/34', 't@u/que', 't@u#que'])(
  'the password %s gets advice, and works once encoded',
  password => {
    expect(() => withPassword(password)).toThrow('write # as %23');
    expect(withPassword(encodeURIComponent(password)).host).toBe(
      '127.0.0.1:5432',
    );
  },
);
