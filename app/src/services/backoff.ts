import { TIMING } from '../config/timing';

/** Runs an attempt again, after a wait that doubles with each failure. */
export class Backoff {
  private timer?: ReturnType<typeof setTimeout>;
  private waitMs: number = TIMING.firstRetryMs;

  constructor(private readonly attempt: () => void) {}

  schedule() {
    this.cancel();
    // Spread out, so that every phone does not return to a restarted server at once.
    const spread = 0.5 + Math.random() / 2;
    this.timer = setTimeout(() => this.hurry(), this.waitMs * spread);
    this.waitMs = Math.min(2 * this.waitMs, TIMING.longestRetryMs);
  }

  /** Makes the scheduled attempt now, if there is one. */
  hurry() {
    if (this.timer === undefined) return;
    this.cancel();
    this.attempt();
  }

  cancel() {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** After a success, the next wait is the shortest again. */
  reset() {
    this.waitMs = TIMING.firstRetryMs;
  }
}
