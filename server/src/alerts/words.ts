import type { Language } from '@mitaine/contract';
import { localTime } from '../watches/local-time';
import type { AlertRow } from './alerts.tables';
import type { AlertWords } from './alerts.texts';

const dayFormat = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

const CONVENTIONS = {
  fr: { at: 'à', on: 'le', day: dayFormat('fr-CA') },
  en: { at: 'at', on: 'on', day: dayFormat('en-CA') },
};

/** The time is always the real one, since a push can be read long after. */
export function wordsOf(
  { childName, details, occurredAt, resolvedAt, timeZone }: AlertRow,
  language: Language,
  now: Date,
): AlertWords {
  const { at, on, day } = CONVENTIONS[language];
  const local = localTime(resolvedAt ?? occurredAt, timeZone);
  const time = `${at} ${local.format('HH:mm')}`;
  const when = local.isSame(now, 'day')
    ? time
    : `${on} ${day.format(local.utc(true).toDate())} ${time}`;
  return { ...details, childName, when };
}
