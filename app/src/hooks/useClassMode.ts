import {
  comingClass,
  currentClass,
  mergeWindows,
  readClock,
  SECOND,
} from '@mitaine/contract';
import { useNow } from './useNow';
import type { Child } from './useWatches';
import { useClassSchedules, useDaysOff } from './useWatchLists';

/** Whether the child is in class, and when next. It follows the clock without any event. */
export function useClassMode(child: Child) {
  const now = useNow(5 * SECOND);
  const schedules = useClassSchedules(child);
  const daysOff = useDaysOff(child);
  const plan = {
    enabled: child.classModeEnabled,
    windows: mergeWindows(schedules.records),
    daysOff: daysOff.records,
  };
  // Without the days off, a holiday would pass for a school day.
  const known = daysOff.isLoaded ? plan : { ...plan, windows: [] };
  return {
    now,
    today: readClock(child.clock, now).day,
    schedules,
    daysOff,
    /** Its `end` is the `HH:mm` to show. */
    inClass: currentClass(known, child.clock, now, child.classLiftedUntil),
    coming: comingClass(known, child.clock, now),
  };
}
export type ClassModeNow = ReturnType<typeof useClassMode>;
