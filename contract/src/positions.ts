import type { LatLng } from './geometry';
import { LIMITS } from './limits';
import type { IsoTime } from './time';

export const FIX_SOURCES = ['gps', 'wifi', 'cell'] as const;
export type FixSource = (typeof FIX_SOURCES)[number];

/** What a watch measures. */
export interface Fix extends LatLng {
  accuracyM: number;
  source: FixSource;
  recordedAt: IsoTime;
}

export interface Position extends Fix {
  id: string;
  watchId: string;
  receivedAt: IsoTime;
}

/** Only usable fixes count for zones and stops. */
export const isUsable = (fix: { accuracyM: number }) =>
  fix.accuracyM <= LIMITS.usableAccuracyM;

/** Freshness comes from when the fix was recorded, never from when it arrived. */
export const isFresh = (recordedAtMs: number, nowMs: number) =>
  nowMs - recordedAtMs <= LIMITS.freshFixMs;
