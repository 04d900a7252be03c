import { AsyncResource } from 'node:async_hooks';
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 100;
const GATHER_AT_MOST_MS = 10;

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Lets what already lies on the sockets join, for as long as each reading of them brings more. */
async function gather(batch: unknown[]): Promise<void> {
  const deadline = performance.now() + GATHER_AT_MOST_MS;
  await setImmediate();
  for (let seen = 0; seen < batch.length && performance.now() < deadline;) {
    seen = batch.length;
    await setImmediate();
  }
}

/**
 * Writes whatever is waiting in one go, one batch at a time and in order. It
 * waits for nothing: an item that comes alone is written at once.
 */
export class Batcher<Item, Result = void> {
  private readonly batches: Waiting<Item, Result>[][] = [];
  private draining?: Promise<void>;

  /** Bound, so that a batch never joins the transaction of whoever happened to start it. */
  private readonly drain = AsyncResource.bind(async () => {
    for (let batch; (batch = this.batches[0]);) {
      await gather(batch);
      this.batches.shift();
      await this.settle(batch);
    }
    this.draining = undefined;
  });

  /** `write` is all or nothing, and answers each item's result in the items' order, or the error that refuses it. */
  constructor(
    private readonly write: (
      items: Item[],
    ) => Promise<(Result | Error)[] | void>,
    private readonly size = BATCH_SIZE,
  ) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = { item, resolve, reject };
      const last = this.batches.at(-1);
      if (last && last.length < this.size) last.push(waiting);
      else this.batches.push([waiting]);
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async settle(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await this.write(batch.map(({ item }) => item));
      batch.forEach(({ resolve, reject }, index) => {
        const result = results?.[index];
        if (result instanceof Error) reject(result);
        else resolve(result as Result);
      });
    } catch (error) {
      if (batch.length === 1) return batch[0]?.reject(error);
      // One bad item must not take the others with it.
      for (const waiting of batch) await this.settle([waiting]);
    }
  }
}
