import { SECOND, type Fix } from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import type { WatchLink } from '../link';
import type { Outcome } from '../outbox';
import type { TrackingSlice } from '../slices/tracking';
import type { Battery } from './battery';
import type { Movement } from './movement';

/** The receiver is off while the watch is unpaired, and takes this long to find its satellites. */
const COLD_START_MS = 30 * SECOND;

export class Tracking implements Feature<'tracking'> {
  readonly commands: CommandHandlers = { locate: () => this.reportNow() };

  private lastFix: Fix | null = null;
  private dueInMs = 0;
  private replays = 0;

  constructor(
    private readonly link: WatchLink,
    private readonly movement: Movement,
    private readonly battery: Battery,
  ) {}

  state(): TrackingSlice['state'] {
    return { lastFix: this.lastFix, replaying: this.replays > 0 };
  }

  act(): void {
    this.reportNow();
  }

  tick(elapsedMs: number): void {
    if (!this.link.paired || this.replays > 0) return;
    // Setting off brings the next fix forward. Arriving does not put it back.
    this.dueInMs =
      Math.min(this.dueInMs, this.movement.reportEveryMs) - elapsedMs;
    if (this.dueInMs <= 0) this.reportNow();
  }

  wipe(): void {
    this.lastFix = null;
    this.dueInMs = COLD_START_MS;
  }

  /** Silences the watch's own fixes until the returned function is called. */
  beginReplay(): () => void {
    this.replays += 1;
    return () => {
      this.replays -= 1;
    };
  }

  /** Sends a fix as the watch's present position. */
  report(fix: Fix): Promise<Outcome> {
    this.lastFix = fix;
    this.dueInMs = this.movement.reportEveryMs;
    return this.link.send('position', {
      ...fix,
      battery: this.battery.percent,
    });
  }

  private reportNow(): void {
    if (!this.link.paired) return;
    const own = this.movement.fix();
    const replayed = this.replays > 0 ? this.lastFix : null;
    void this.report({ ...(replayed ?? own), recordedAt: own.recordedAt });
  }
}
