import { LIMITS } from '@mitaine/contract';

/** Between the two thresholds the battery stays as it was, so a wavering reading alerts once. */
export const isLow = (wasLow: boolean, percent: number) =>
  percent <= (wasLow ? LIMITS.rechargedAbovePercent : LIMITS.lowBatteryPercent);
