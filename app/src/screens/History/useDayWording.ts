import {
  dayAfter,
  isFresh,
  MINUTE,
  readClock,
  SECOND,
  weekdayOf,
  type IsoTime,
  type LocalDay,
  type Silence,
  type Stop,
  type WatchClock,
} from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

/** Words a day's stops and silences, on the watch's clock. */
export function useDayWording(clock: WatchClock, shownDay: LocalDay) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const read = (at: IsoTime) => readClock(clock, Date.parse(at));

  function when(at: IsoTime) {
    const { day, time } = read(at);
    return day === shownDay
      ? time
      : `${format.shortWeekday(weekdayOf(day))}\u00A0${time}`;
  }

  function arrival({ arrivedAt }: Stop) {
    const { day, time } = read(arrivedAt);
    if (day === shownDay) return t('history.arrived', { time });
    return dayAfter(day) === shownDay
      ? t('history.sinceEve')
      : t('history.since', { day: format.weekday(weekdayOf(day)) });
  }

  return {
    stop(stop: Stop) {
      const lastFixMs = Date.parse(stop.lastFixAt);
      // Judged here and not by the server, so that a cached day never says "still there".
      const ongoing = !stop.leftAt && isFresh(lastFixMs, now);
      const end = stop.leftAt
        ? t('history.left', { when: when(stop.leftAt) })
        : t(ongoing ? 'history.stillThere' : 'history.silentSince', {
            when: when(stop.lastFixAt),
          });
      const stayedMs =
        (ongoing ? Math.max(now, lastFixMs) : lastFixMs) -
        Date.parse(stop.arrivedAt);
      return {
        ongoing,
        times: `${arrival(stop)} · ${end}`,
        duration: format.duration(stayedMs / MINUTE),
      };
    },

    silence: ({ from, to }: Silence) =>
      to
        ? t('history.silent', { from: when(from), to: when(to) })
        : t('history.silentSince', { when: when(from) }),
  };
}
export type DayWording = ReturnType<typeof useDayWording>;
