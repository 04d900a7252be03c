import {
  LIMITS,
  SECOND,
  type AckFrame,
  type ErrorFrame,
} from '@mitaine/contract';

export const RESEND_AFTER_MS = 2 * SECOND;

export interface OutgoingFrame {
  id: string;
  type: string;
}

/** How a frame ended. It is dropped when the watch is wiped or switched off first. */
export type Outcome = AckFrame | ErrorFrame | { type: 'dropped' };

/** Why a frame had no effect, or null if it was acknowledged. */
export function refusalOf(outcome: Outcome): string | null {
  if (outcome.type === 'ack') return null;
  return outcome.type === 'error' ? outcome.code : outcome.type;
}

interface Entry {
  frame: OutgoingFrame;
  settle: (outcome: Outcome) => void;
  state: 'due' | 'sent' | 'toRetry';
}

/** Keeps each frame, across connections, until the server acknowledges it or refuses it for good. */
export class Outbox {
  private readonly urgent = new Map<string, Entry>();
  private readonly backlog = new Map<string, Entry>();
  private transmit?: (frame: OutgoingFrame) => void;
  private retrying?: NodeJS.Timeout;

  get size(): number {
    return this.urgent.size + this.backlog.size;
  }

  get holdsSos(): boolean {
    return [...this.urgent.values()].some(({ frame }) => frame.type === 'sos');
  }

  add(frame: OutgoingFrame, { urgent = false } = {}): Promise<Outcome> {
    return new Promise(settle => {
      const queue = urgent ? this.urgent : this.backlog;
      queue.set(frame.id, { frame, settle, state: 'due' });
      this.flush();
    });
  }

  resume(transmit: (frame: OutgoingFrame) => void): void {
    this.transmit = transmit;
    this.flush();
  }

  /** The connection is gone, so whatever it left unanswered will go again. */
  pause(): void {
    this.transmit = undefined;
    clearTimeout(this.retrying);
    this.retrying = undefined;
    for (const entry of this.entries()) entry.state = 'due';
  }

  answer(answer: AckFrame | ErrorFrame): void {
    if (answer.id === null) return;
    const entry = this.urgent.get(answer.id) ?? this.backlog.get(answer.id);
    if (!entry) return;

    if (answer.type === 'error' && answer.retry) {
      entry.state = 'toRetry';
      this.retrying ??= setTimeout(() => this.retry(), RESEND_AFTER_MS);
    } else {
      this.finish(entry, answer);
      this.flush();
    }
  }

  wipe(): void {
    for (const entry of this.entries()) this.finish(entry, { type: 'dropped' });
  }

  private entries(): Entry[] {
    return [...this.urgent.values(), ...this.backlog.values()];
  }

  private finish(entry: Entry, outcome: Outcome): void {
    this.urgent.delete(entry.frame.id);
    this.backlog.delete(entry.frame.id);
    entry.settle(outcome);
  }

  private retry(): void {
    this.retrying = undefined;
    for (const entry of this.entries()) {
      if (entry.state === 'toRetry') entry.state = 'due';
    }
    this.flush();
  }

  private flush(): void {
    this.sendOldest(this.urgent, Infinity);
    // The backlog waits behind a frame that must go again, to stay in order.
    if (!this.retrying) this.sendOldest(this.backlog, LIMITS.framesUnanswered);
  }

  private sendOldest(queue: Map<string, Entry>, count: number): void {
    if (!this.transmit) return;
    let room = count;
    for (const entry of queue.values()) {
      if (room-- === 0) return;
      if (entry.state !== 'due') continue;
      entry.state = 'sent';
      this.transmit(entry.frame);
    }
  }
}
