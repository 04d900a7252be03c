import type { Fix, IsoTime } from '@mitaine/contract';

export interface TrackingSlice {
  state: {
    lastFix: Fix | null;
    /** A recorded day stands in for the watch's own walk. */
    replaying: boolean;
    followedUntil: IsoTime | null;
  };
  /** Sends a fix now. */
  action: { type: 'report' };
}
