import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { authorizationOf } from './identity';
import type { WatchLink } from './link';
import { RESEND_AFTER_MS } from './outbox';

/** The watch's HTTP requests. They share its link's coverage, and end with its pairing. */
export class MediaLine {
  readonly authorization: string;
  private pairings = 0;

  constructor(private readonly link: WatchLink) {
    this.authorization = authorizationOf(link.identity);
    link.on('pairingChanged', () => this.pairings++);
  }

  /** Tries until the server answers. Null if it refuses for good. */
  async request(path: string, form?: FormData): Promise<Buffer | null> {
    const { pairings } = this;
    for (;;) {
      if (!this.link.connected) await once(this.link, 'connected');
      if (pairings !== this.pairings) return null;
      try {
        return await this.attempt(path, form);
      } catch {
        await sleep(RESEND_AFTER_MS, undefined, { ref: false });
      }
    }
  }

  private async attempt(path: string, form?: FormData) {
    const response = await fetch(new URL(path, this.link.serverUrl), {
      method: form ? 'POST' : 'GET',
      headers: { Authorization: this.authorization },
      body: form,
    });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.status === 429 || response.status >= 500) {
      throw new Error(`${path} answered ${response.status}.`);
    }
    return response.ok ? content : null;
  }
}
