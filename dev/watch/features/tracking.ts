import { SECOND, type Fix, type FollowOrder } from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import type { WatchLink } from '../link';
import type { Outcome } from '../outbox';
import type { TrackingSlice } from '../slices/tracking';
import type { Battery } from './battery';
import type { Movement } from './movement';

/** The receiver is off while the watch is unpaired, and takes this long to find its satellites. */
const COLD_START_MS = 30 * SECOND;

export class Tracking implements Feature<'tracking'> {
  readonly commands: CommandHandlers = {
    locate: () => this.reportNow(),
    follow: order => {
      if (this.order && order.askedAt < this.order.askedAt) return;
      const wasFollowing = this.following;
      this.order = order;
      if (this.following && !wasFollowing) this.reportNow();
    },
  };

  private lastFix: Fix | null = null;
  private dueInMs = 0;
  private order?: FollowOrder;
  private replays = 0;

  constructor(
    private readonly link: WatchLink,
    private readonly movement: Movement,
    private readonly battery: Battery,
  ) {}

  state(): TrackingSlice['state'] {
    return {
      lastFix: this.lastFix,
      replaying: this.replays > 0,
      followedUntil: this.following?.until ?? null,
    };
  }

  act(): void {
    this.reportNow();
  }

  tick(elapsedMs: number): void {
    if (!this.link.paired || this.replays > 0) return;
    // Setting off brings the next fix forward. Arriving does not put it back.
    this.dueInMs = Math.min(this.dueInMs, this.reportEveryMs) - elapsedMs;
    if (this.dueInMs <= 0) this.reportNow();
  }

  wipe(): void {
    this.lastFix = null;
    this.order = undefined;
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
    this.dueInMs = this.reportEveryMs;
    return this.link.send('position', {
      ...fix,
      battery: this.battery.percent,
    });
  }

  /** The order in force. It runs out by the watch's own clock, link or no link. */
  private get following(): FollowOrder | undefined {
    const { order } = this;
    return order && Date.now() < Date.parse(order.until) ? order : undefined;
  }

  private get reportEveryMs(): number {
    const { following } = this;
    return following ? following.everyS * SECOND : this.movement.reportEveryMs;
  }

  private reportNow(): void {
    if (!this.link.paired) return;
    const own = this.movement.fix();
    const replayed = this.replays > 0 ? this.lastFix : null;
    void this.report({ ...(replayed ?? own), recordedAt: own.recordedAt });
  }
}
