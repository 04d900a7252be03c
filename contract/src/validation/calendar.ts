import { isISO8601 } from 'class-validator';
import type { FieldCode } from '../errors';
import { rule, stringRule, type Rule } from './rules';

/** 1 is Monday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 7];
export const SCHOOL_WEEK = WEEK.slice(0, 5);

export const localHour = stringRule({ example: '08:00' }, value =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(value) ? undefined : 'invalid_time',
);

export const localDate = stringRule({ format: 'date' }, value =>
  /^2\d{3}-\d\d-\d\d$/.test(value) && isISO8601(value, { strict: true })
    ? undefined
    : 'invalid_date',
);

const areWeekdays = (value: unknown): value is number[] =>
  Array.isArray(value) && value.every(day => WEEK.includes(day));

export const weekdays = rule(
  { type: 'array', minItems: 1, items: { type: 'integer', enum: WEEK } },
  value =>
    areWeekdays(value) && value.length > 0 ? undefined : 'invalid_weekdays',
  value =>
    areWeekdays(value) ? WEEK.filter(day => value.includes(day)) : value,
);

/** The end of a range whose start is another field. A missing or bad start has its own error. */
export const endOfRange = (
  inner: Rule,
  startField: string,
  check: (start: string, end: string) => FieldCode | undefined,
): Rule => ({
  ...inner,
  check(end, siblings) {
    const start = siblings?.[startField];
    const fault = inner.check(end);
    return fault || inner.check(start) ? fault : check(`${start}`, `${end}`);
  },
});
