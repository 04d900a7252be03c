import {
  HOUR,
  MINUTE,
  SECOND,
  type IsoTime,
  type Language,
  type LatLng,
} from '@mitaine/contract';
// By path: Metro would bundle every function and locale behind an index.
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { setISODay } from 'date-fns/setISODay';
import { subDays } from 'date-fns/subDays';
import { i18n } from '../locales';

type Instant = IsoTime | number | Date;

const CONVENTIONS = {
  fr: {
    locale: frCA,
    shortDay: 'd MMM',
    longDay: 'EEEE d MMMM',
    percentSign: '\u00A0%',
  },
  en: {
    locale: enCA,
    shortDay: 'MMM d',
    longDay: 'EEEE, MMMM d',
    percentSign: '%',
  },
};

const unbroken = (...words: (string | number)[]) => words.join('\u00A0');

/** Writes times and numbers for a language. Instants are shown on the phone's clock. */
export function createFormat(language: Language) {
  const { locale, shortDay, longDay, percentSign } = CONVENTIONS[language];
  const t = i18n.getFixedT(language);
  const toTenth = (value: number) =>
    value.toLocaleString(locale.code, { maximumFractionDigits: 1 });
  const time = (at: Instant) => format(at, 'HH:mm');
  const dated = (at: Instant) =>
    t('common.dayAt', {
      day: format(at, shortDay, { locale }),
      time: time(at),
    });

  return {
    time,

    /** "14:05", "yesterday at 14:05" or "Jan 5 at 14:05". */
    moment(at: Instant, now: Instant): string {
      if (isSameDay(at, now)) return time(at);
      return isSameDay(at, subDays(now, 1))
        ? t('common.yesterdayAt', { time: time(at) })
        : dated(at);
    },

    /** "at 14:05" on the same day as the other instant, or else "Jan 5 at 14:05". */
    beside: (at: Instant, other: Instant) =>
      isSameDay(at, other) ? t('common.at', { time: time(at) }) : dated(at),

    /** "20 s ago", "5 min ago" or "3 hours ago". A clock that is ahead never puts it in the future. */
    ago(at: IsoTime, nowMs: number): string {
      const ms = Math.max(SECOND, nowMs - Date.parse(at));
      const brief =
        ms < MINUTE
          ? unbroken(Math.floor(ms / SECOND), 's')
          : unbroken(Math.floor(ms / MINUTE), 'min');
      const span =
        ms < HOUR
          ? brief
          : formatDistanceStrict(0, ms, { locale, roundingMethod: 'floor' });
      return t('common.ago', { span });
    },

    /** "14:05", "Yesterday" or "Jan 5". */
    timeOrDay(at: Instant, now: Instant): string {
      if (isSameDay(at, now)) return time(at);
      return isSameDay(at, subDays(now, 1))
        ? t('common.yesterday')
        : format(at, shortDay, { locale });
    },

    /** "Today", "Yesterday" or "Tuesday, January 5". */
    day(at: Instant, now: Instant): string {
      if (isSameDay(at, now)) return t('common.today');
      return isSameDay(at, subDays(now, 1))
        ? t('common.yesterday')
        : format(at, longDay, { locale });
    },

    /** Weekday 1 is Monday. */
    weekday: (weekday: number) =>
      format(setISODay(0, weekday), 'EEEE', { locale }),

    shortWeekday: (weekday: number) =>
      format(setISODay(0, weekday), 'EEE', { locale }),

    /** "23 min" or "13 h 20 min": in French, "13 h 20" is a time of day. */
    duration(minutes: number): string {
      const whole = Math.round(minutes);
      if (whole < 60) return unbroken(whole, 'min');
      const hours = unbroken(Math.floor(whole / 60), 'h');
      return whole % 60 === 0 ? hours : unbroken(hours, whole % 60, 'min');
    },

    /** "12 m" or "1.8 km". */
    distance: (metres: number) =>
      Math.round(metres) < 1000
        ? unbroken(Math.round(metres), 'm')
        : unbroken(toTenth(metres / 1000), 'km'),

    /** Without `Intl`, whose slow first use would hold up the map. */
    percent: (value: number) => Math.round(value) + percentSign,

    /** With a decimal point in both languages, as map apps and 911 expect. */
    coordinates: ({ lat, lng }: LatLng) =>
      `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  };
}
export type Format = ReturnType<typeof createFormat>;
