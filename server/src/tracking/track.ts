import type { IsoTime, Position } from '@mitaine/contract';
import type { RuleMemory } from './rule-memory';

export interface NewFix {
  position: Position;
  /** Older than a fix that came before it: it joins the history and moves nothing else. */
  isLate: boolean;
}

/** What a watch's row holds from one batch to the next. */
export interface TrackState {
  watchId: string;
  familyId: string;
  /** When the watch's newest fix was recorded. */
  newestAt: IsoTime | null;
  lastSosAt: Date | null;
  battery: number | null;
  /** Steps change it in place, and the batch saves it. */
  memory: RuleMemory;
}

/** One watch, locked for the length of a batch, with what the batch brought it. */
export interface Track extends TrackState {
  /** In order of arrival, without duplicates. */
  fixes: NewFix[];
  /** Each battery level that counts, in order, with the time of the fix that bore it. */
  batteryLevels: { percent: number; recordedAt?: string }[];
}

/** Something that follows from fixes. It runs in their transaction. */
export interface TrackStep {
  follow(tracks: Track[]): Promise<void> | void;
}

/** The track that the watch's next batch starts from. */
export const emptyTrack = (state: TrackState): Track => ({
  watchId: state.watchId,
  familyId: state.familyId,
  newestAt: state.newestAt,
  lastSosAt: state.lastSosAt,
  battery: state.battery,
  memory: state.memory,
  fixes: [],
  batteryLevels: [],
});

/** Adds a fix, a battery level or both to a watch's track. */
export function extend(
  track: Track,
  position: Position | undefined,
  battery: number | undefined,
): void {
  if (position) {
    const isLate = position.recordedAt < (track.newestAt ?? '');
    track.fixes.push({ position, isLate });
    if (isLate) return;
    track.newestAt = position.recordedAt;
  }
  if (battery !== undefined) {
    track.battery = battery;
    track.batteryLevels.push({
      percent: battery,
      recordedAt: position?.recordedAt,
    });
  }
}
