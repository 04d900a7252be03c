import { afterEach, expect, it, vi } from 'vitest';
import { SingleFile } from './single-file';

afterEach(() => vi.useRealTimers());

it('goes on after work that fails, and after work that hangs', async () => {
  vi.useFakeTimers();
  const line = new SingleFile(1000);
  const last = vi.fn(async () => 'done');
  const failed = line.run(() => Promise.reject(new Error('refused')));
  void line.run(() => new Promise(() => undefined));
  const result = line.run(last);

  await expect(failed).rejects.toThrow('refused');
  await vi.advanceTimersByTimeAsync(999);
  expect(last).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(await result).toBe('done');
});
