import { randomBytes } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { dropDatabase, ensureDatabase, queryOnce } from '../database';
import { openDemoDatabase } from './demo-database';

const name = `mitaine_test_demo_${randomBytes(6).toString('hex')}`;

const addTable = url => queryOnce(url, 'CREATE TABLE notes ()');
const hasTable = async url =>
  (await queryOnce(url, "SELECT FROM pg_tables WHERE tablename = 'notes'"))
    .length === 1;

afterEach(() => dropDatabase(name));

test('a seed that was cut short starts over, and a finished one is kept until a reset', async () => {
  const { url } = await openDemoDatabase(name);
  await addTable(url);

  const second = await openDemoDatabase(name);
  expect([second.seeded, await hasTable(url)]).toEqual([false, false]);
  await addTable(url);
  await second.markSeeded();

  const third = await openDemoDatabase(name);
  expect([third.seeded, await hasTable(url)]).toEqual([true, true]);

  const reset = await openDemoDatabase(name, { reset: true });
  expect([reset.seeded, await hasTable(url)]).toEqual([false, false]);
});

test("someone else's database is refused, even with a reset", async () => {
  const { url } = await ensureDatabase(name);
  await addTable(url);

  await expect(openDemoDatabase(name, { reset: true })).rejects.toThrow(
    'tables that the demo did not make',
  );
  expect(await hasTable(url)).toBe(true);
});
