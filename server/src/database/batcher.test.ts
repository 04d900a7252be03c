import { expect, it, vi } from 'vitest';
import { Batcher } from './batcher';

it('writes what waits together, in order and 100 at most', async () => {
  const batches = [];
  const batcher = new Batcher(async items => void batches.push(items));
  const items = [...Array(250).keys()];
  await Promise.all(items.map(item => batcher.add(item)));
  expect(batches.map(batch => batch.length)).toEqual([100, 100, 50]);
  expect(batches.flat()).toEqual(items);
});

it('refuses an item whose result is an error, and writes no other again', async () => {
  const write = vi.fn(async () => ['A', new Error('refused')]);
  const batcher = new Batcher(write);
  expect(
    await Promise.allSettled(['a', 'b'].map(item => batcher.add(item))),
  ).toMatchObject([{ value: 'A' }, { reason: { message: 'refused' } }]);
  expect(write).toHaveBeenCalledOnce();
});

it('fails only the item that cannot be written', async () => {
  const batcher = new Batcher(async items => {
    if (items.includes('bad')) throw new Error('refused');
    return items.map(item => item.toUpperCase());
  });
  expect(
    await Promise.allSettled(['a', 'bad', 'c'].map(item => batcher.add(item))),
  ).toMatchObject([{ value: 'A' }, { status: 'rejected' }, { value: 'C' }]);
});
