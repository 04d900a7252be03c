import type { Fix } from '@mitaine/contract';

export interface TrackingSlice {
  state: {
    lastFix: Fix | null;
    /** A recorded day stands in for the watch's own walk. */
    replaying: boolean;
  };
  /** Sends a fix now. */
  action: { type: 'report' };
}
