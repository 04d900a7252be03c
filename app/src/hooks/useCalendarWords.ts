import {
  dayAfter,
  weekdayOf,
  type DayRange,
  type LocalDay,
  type LocalHour,
} from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Words for days on a watch's calendar, which the phone's own time zone must not shift. */
export function useCalendarWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();

  function partsOf(day: LocalDay) {
    const date = new Date(day);
    return {
      day: date.getUTCDate() === 1 ? t('calendar.first') : date.getUTCDate(),
      month: date.toLocaleDateString(`${i18n.language}-CA`, {
        month: 'long',
        timeZone: 'UTC',
      }),
    };
  }
  const date = (day: LocalDay) => t('calendar.date', partsOf(day));

  return {
    /** "17:30", "tomorrow 08:00", "Friday 08:00" or "March 8 at 08:00". */
    upcoming(day: LocalDay, time: LocalHour, today: LocalDay): string {
      if (day === today) return time;
      if (day >= dayAfter(today, 7))
        return t('common.dayAt', { day: date(day), time });
      const name =
        day === dayAfter(today)
          ? t('calendar.tomorrow')
          : format.weekday(weekdayOf(day));
      return `${name} ${time}`;
    },

    /** "March 1", "March 1 to 5" or "December 23 to January 5". */
    range({ firstDay, lastDay }: DayRange): string {
      if (firstDay === lastDay) return date(firstDay);
      return firstDay.slice(0, 7) === lastDay.slice(0, 7)
        ? t('calendar.rangeInMonth', {
            ...partsOf(firstDay),
            last: partsOf(lastDay).day,
          })
        : t('calendar.range', { first: date(firstDay), last: date(lastDay) });
    },
  };
}
