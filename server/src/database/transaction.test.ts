import { scratchDatabase } from '@mitaine/dev/database';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { Database } from './database';

const scratch = await scratchDatabase('test');
const db = new Database(scratch.url);
const run = statement => statement.execute(db.query);
const add = number => run(sql`insert into numbers values (${number})`);
const stored = async () =>
  (await run(sql`select * from numbers order by 1`)).rows.map(row => row.value);

await run(sql`create table numbers (value integer primary key)`);
beforeEach(() => run(sql`delete from numbers`));
afterAll(async () => {
  await db.close();
  await scratch.drop();
});

it('commits statements that leave together, or none of them', async () => {
  await db.atomically(() => Promise.all([1, 2].map(add)));
  await expect(
    db.atomically(() => Promise.all([3, 1, 4].map(add))),
  ).rejects.toThrow('duplicate key');
  expect(await stored()).toEqual([1, 2]);
});

it('does not pass for committed after a failure that the work ignored', async () => {
  const effect = vi.fn();
  const work = async () => {
    db.afterCommit(effect);
    await Promise.allSettled([1, 1].map(add));
  };
  await expect(db.atomically(work)).rejects.toThrow('aborted');
  expect(effect).not.toHaveBeenCalled();
  expect(await stored()).toEqual([]);
});

it('writes nothing more once its connection is cut', async () => {
  const work = async () => {
    await Promise.allSettled([
      run(sql`select pg_terminate_backend(pg_backend_pid())`),
    ]);
    await add(1);
  };
  await expect(db.atomically(work)).rejects.toThrow();
  expect(await stored()).toEqual([]);
});

it('takes no statement once it is over', async () => {
  const over = await db.atomically(async () => db.query);
  await expect(sql`select`.execute(over)).rejects.toThrow('over');
});

it('commits what runs alongside, once that has ended', async () => {
  await db.atomically(async () => {
    db.alongside(add(1).then(() => db.alongside(add(2).then(() => add(3)))));
  });
  expect(await stored()).toEqual([1, 2, 3]);
});

it('fails with what runs alongside', async () => {
  const work = async () => {
    db.alongside(Promise.reject(new Error('No zone')));
    await add(1);
  };
  await expect(db.atomically(work)).rejects.toThrow('No zone');
  expect(await stored()).toEqual([]);
});

it('keeps nothing of what still ran alongside when it failed', async () => {
  let slower;
  const work = async () => {
    slower = [1, 2, 3].reduce(
      (before, number) => before.then(() => add(number)).catch(() => {}),
      Promise.resolve(),
    );
    db.alongside(slower);
    throw new Error('No zone');
  };
  await expect(db.atomically(work)).rejects.toThrow('No zone');
  await slower;
  expect(await stored()).toEqual([]);
});
