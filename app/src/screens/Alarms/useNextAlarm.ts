import { nextAlarm, readClock, SECOND } from '@mitaine/contract';
import { useCalendarWords } from '../../hooks/useCalendarWords';
import { useNow } from '../../hooks/useNow';
import type { Child } from '../../hooks/useWatches';
import { useAlarms } from '../../hooks/useWatchLists';

/** A watch's alarms, and the one that rings next, in words. */
export function useNextAlarm(child: Child) {
  const alarms = useAlarms(child);
  const words = useCalendarWords();
  const now = useNow(5 * SECOND);
  const coming = nextAlarm(alarms.records, child.clock, now);
  const next = coming && {
    label: coming.alarm.label,
    when: words.upcoming(
      coming.day,
      coming.alarm.time,
      readClock(child.clock, now).day,
    ),
  };
  return { alarms, next };
}
