import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';

const CONNECTIONS_IN_A_ROW = 1024;
const HANDSHAKES_IN_A_ROW = 8;
const GIVE_WAY_AT_MOST_MS = 1000;

/**
 * Lets a crowd of watches in fast, since any of them may hold an SOS, yet a few
 * at each turn of the event loop, so that those already in are still heard.
 * The newest go first, as the oldest are the likeliest to have given up.
 */
@Injectable()
export class Handshakes {
  private readonly waiting: (() => void)[] = [];
  private hasNewConnection = false;
  private rush?: Promise<void>;

  noteConnection(): void {
    this.hasNewConnection = true;
  }

  add(handshake: () => void): void {
    this.waiting.push(handshake);
    this.rush ??= this.letIn();
  }

  /** Work that can wait calls this first. */
  async giveWay(): Promise<void> {
    if (this.rush) await Promise.race([this.rush, sleep(GIVE_WAY_AT_MOST_MS)]);
  }

  private async letIn(): Promise<void> {
    while (this.hasNewConnection || this.waiting.length > 0) {
      await this.takeConnections();
      for (const handshake of this.waiting.splice(-HANDSHAKES_IN_A_ROW)) {
        handshake();
      }
      await setImmediate();
    }
    this.rush = undefined;
  }

  /** Node takes one connection a turn, so these turns are left empty. */
  private async takeConnections(): Promise<void> {
    for (let taken = 0; taken < CONNECTIONS_IN_A_ROW; taken++) {
      if (!this.hasNewConnection) return;
      this.hasNewConnection = false;
      await setImmediate();
    }
  }
}
