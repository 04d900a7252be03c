import { LIMITS } from './limits';
import { localHour, weekdays } from './validation/calendar';
import { Field, partialOf } from './validation/dto';
import { flag, line, oneOf, optional } from './validation/rules';
import {
  dayAfter,
  instantOn,
  readClock,
  weekdayOf,
  type LocalDay,
  type LocalHour,
  type WatchClock,
} from './watch-clock';

export const ALARM_CATEGORIES = ['meal', 'homework', 'activity'] as const;
export type AlarmCategory = (typeof ALARM_CATEGORIES)[number];

export class AlarmDto {
  @Field(line(LIMITS.alarmLabelLength, 'label_too_long')) label!: string;
  @Field(localHour) time!: LocalHour;
  @Field(weekdays) weekdays!: number[];
  @Field(oneOf(ALARM_CATEGORIES)) category!: AlarmCategory;
  @Field(optional(flag)) enabled?: boolean;
}

export class AlarmChangesDto extends partialOf(AlarmDto) {}

/** An alarm as the watch keeps it. */
export type AlarmEntry = Required<AlarmDto> & { id: string };

/** What comes back at a local time on some days of the week. */
export type Weekly = Pick<AlarmEntry, 'time' | 'weekdays' | 'enabled'>;

export interface Ringing<Entry = AlarmEntry> {
  alarm: Entry;
  day: LocalDay;
  at: number;
}

/** The first alarm to ring after an instant. */
export function nextAlarm<Entry extends Weekly>(
  alarms: Entry[],
  clock: WatchClock,
  after: number,
): Ringing<Entry> | undefined {
  const byTime = alarms
    .filter(alarm => alarm.enabled)
    .sort((a, b) => a.time.localeCompare(b.time));
  const today = readClock(clock, after).day;
  for (let days = 0; days <= 7; days++) {
    const day = dayAfter(today, days);
    const next = byTime
      .filter(alarm => alarm.weekdays.includes(weekdayOf(day)))
      .map(alarm => ({ alarm, day, at: instantOn(clock, day, alarm.time) }))
      .find(({ at }) => at > after);
    if (next) return next;
  }
  return undefined;
}
