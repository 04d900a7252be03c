import { LIMITS, type Fix, type FrameErrorCode } from '@mitaine/contract';

/** Why a well-formed fix cannot be true, if it cannot. */
export function implausibility(
  fix: Fix,
  nowMs: number,
): FrameErrorCode | undefined {
  // What a receiver reports before it has found any satellite.
  if (fix.lat === 0 && fix.lng === 0) return 'null_island';
  const ageMs = nowMs - Date.parse(fix.recordedAt);
  if (ageMs < -LIMITS.fixAheadMs) return 'fix_in_future';
  return ageMs > LIMITS.historyMs ? 'fix_too_old' : undefined;
}
