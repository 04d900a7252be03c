import { readClock } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useCalendarWords } from '../../hooks/useCalendarWords';
import { useClassMode } from '../../hooks/useClassMode';
import type { Child } from '../../hooks/useWatches';

/** Where class mode stands, in a few words. Undefined until that is known. */
export function useClassSummary(child: Child): string | undefined {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const { now, today, inClass, coming, schedules, daysOff } =
    useClassMode(child);

  if (!child.classModeEnabled) return t('classMode.off');
  if (!schedules.isLoaded || !daysOff.isLoaded) return undefined;
  if (inClass) return t('classMode.until', { time: inClass.end });
  if (!coming) return t('classMode.noneActive');
  if (coming.startsAt <= now && child.classLiftedUntil) {
    const { time } = readClock(child.clock, Date.parse(child.classLiftedUntil));
    return t('classMode.lifted', { time });
  }
  return t('classMode.next', {
    when: words.upcoming(coming.day, coming.start, today),
  });
}
