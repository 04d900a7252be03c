import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { afterEach, expect, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../database';
import { openDemoDatabase } from './demo-database';

const name = `mitaine_test_demo_${randomBytes(6).toString('hex')}`;

async function run(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}
const addTable = url => run(url, 'CREATE TABLE notes ()');
const hasTable = async url =>
  (await run(url, "SELECT FROM pg_tables WHERE tablename = 'notes'"))
    .rowCount === 1;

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
