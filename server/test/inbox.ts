import { EventEmitter, once } from 'node:events';

/** What a socket has received, and a way to wait for more. */
export class Inbox {
  all = [];
  #unread = [];
  #arrivals = new EventEmitter().setMaxListeners(0);

  add(item) {
    this.all.push(item);
    this.#unread.push(item);
    this.#arrivals.emit('item');
  }

  /** The oldest match that no call has taken yet, now or when it comes. */
  async next(matches) {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const index = this.#unread.findIndex(matches);
      if (index >= 0) return this.#unread.splice(index, 1)[0];
      await once(this.#arrivals, 'item', { signal });
    }
  }
}
