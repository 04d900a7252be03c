import type { WatchItem } from './sync';
import {
  endOfRange,
  localDate,
  localHour,
  weekdays,
} from './validation/calendar';
import { Field, partialOf } from './validation/dto';
import { flag, name, nullable, optional, type Rule } from './validation/rules';
import {
  dayAfter,
  instantOn,
  readClock,
  weekdayOf,
  type LocalDay,
  type LocalHour,
  type WatchClock,
} from './watch-clock';

const endHour = endOfRange(localHour, 'start', (start, end) =>
  end > start ? undefined : 'end_not_after_start',
);

export class ClassScheduleDto {
  @Field(weekdays) weekdays!: number[];
  @Field(localHour) start!: LocalHour;
  @Field(endHour) end!: LocalHour;
  @Field(optional(flag)) enabled?: boolean;
}

export class ClassScheduleChangesDto extends partialOf(ClassScheduleDto) {}

const lastDay = endOfRange(localDate, 'firstDay', (first, last) =>
  last >= first ? undefined : 'last_day_before_first',
);

const nameOrNone: Rule = {
  ...nullable(name),
  clean: value => (name.clean(value) === '' ? null : name.clean(value)),
};

/** Days with no school, both ends included. */
export class DaysOffDto {
  @Field(optional(nameOrNone)) label?: string | null;
  @Field(localDate) firstDay!: LocalDay;
  @Field(lastDay) lastDay!: LocalDay;
}

export class DaysOffChangesDto extends partialOf(DaysOffDto) {}

export type DaysOff = WatchItem & Required<DaysOffDto>;
export type DayRange = Pick<DaysOffDto, 'firstDay' | 'lastDay'>;

export interface ClassWindow {
  weekday: number;
  start: LocalHour;
  end: LocalHour;
}

/** All that decides when a watch is in class, an SOS aside. */
export interface ClassPlan {
  enabled: boolean;
  windows: ClassWindow[];
  daysOff: DayRange[];
}

/** The enabled schedules in order, with those that overlap or touch made one. */
export function mergeWindows(schedules: ClassScheduleDto[]): ClassWindow[] {
  const windows = schedules
    .filter(schedule => schedule.enabled)
    .flatMap(({ weekdays: days, start, end }) =>
      days.map(weekday => ({ weekday, start, end })),
    )
    .sort((a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start));

  const merged: ClassWindow[] = [];
  for (const next of windows) {
    const last = merged.at(-1);
    if (last?.weekday !== next.weekday || next.start > last.end)
      merged.push(next);
    else if (next.end > last.end) last.end = next.end;
  }
  return merged;
}

export const isDayOff = (ranges: DayRange[], day: LocalDay) =>
  ranges.some(range => range.firstDay <= day && day <= range.lastDay);

export interface ClassPeriod extends ClassWindow {
  day: LocalDay;
  startsAt: number;
  endsAt: number;
}

const DAYS_SEARCHED = 366;

/** The class under way at an instant, or else the first in the year that follows. */
export function comingClass(
  { enabled, windows, daysOff }: ClassPlan,
  clock: WatchClock,
  now: number,
): ClassPeriod | undefined {
  if (!enabled || windows.length === 0) return undefined;
  const today = readClock(clock, now).day;
  for (let days = 0; days <= DAYS_SEARCHED; days++) {
    const day = dayAfter(today, days);
    if (isDayOff(daysOff, day)) continue;
    const period = windows
      .filter(({ weekday }) => weekday === weekdayOf(day))
      .map(window => ({
        ...window,
        day,
        startsAt: instantOn(clock, day, window.start),
        endsAt: instantOn(clock, day, window.end),
      }))
      .find(({ endsAt }) => endsAt > now);
    if (period) return period;
  }
  return undefined;
}

/** The class that silences the watch now. An SOS lifts it until `liftedUntil`. */
export function currentClass(
  plan: ClassPlan,
  clock: WatchClock,
  now: number,
  liftedUntil: string | null,
): ClassPeriod | undefined {
  if (liftedUntil && now < Date.parse(liftedUntil)) return undefined;
  const period = comingClass(plan, clock, now);
  return period && period.startsAt <= now ? period : undefined;
}
