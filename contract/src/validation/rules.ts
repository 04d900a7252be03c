import { isUUID } from 'class-validator';
import type { FieldCode } from '../errors';
import { LIMITS } from '../limits';

/** What one field accepts: how it is tidied, how it is checked, and how OpenAPI describes it. */
export interface Rule {
  clean: (value: unknown) => unknown;
  check: (
    value: unknown,
    siblings?: Record<string, unknown>,
  ) => FieldCode | undefined;
  schema: Record<string, unknown>;
}

/** A required field. */
export function rule(
  schema: Rule['schema'],
  check: Rule['check'],
  clean: Rule['clean'] = value => value,
): Rule {
  return {
    schema,
    clean,
    check: (value, siblings) =>
      value === undefined || value === null || value === ''
        ? 'required'
        : check(value, siblings),
  };
}

export const optional = (inner: Rule): Rule => ({
  ...inner,
  check: (value, siblings) =>
    value === undefined ? undefined : inner.check(value, siblings),
});

export const nullable = (inner: Rule): Rule => ({
  ...inner,
  schema: { ...inner.schema, nullable: true },
  check: (value, siblings) =>
    value === null ? undefined : inner.check(value, siblings),
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** A required string, trimmed unless `clean` says otherwise. */
export function stringRule(
  schema: Rule['schema'],
  check: (
    value: string,
    siblings?: Record<string, unknown>,
  ) => FieldCode | undefined,
  clean: (value: string) => string = value => value.trim(),
): Rule {
  return rule(
    { type: 'string', ...schema },
    (value, siblings) =>
      typeof value !== 'string' || UNSTORABLE.test(value)
        ? 'invalid'
        : check(value, siblings),
    value => (typeof value === 'string' ? clean(value) : value),
  );
}

/** Counts as people do, and as PostgreSQL does: an emoji is not two characters. */
export const characterCount = (value: string) => [...value].length;

export const text = (maxLength: number, tooLong: FieldCode = 'too_long') =>
  stringRule({ maxLength }, value =>
    value.length > maxLength && characterCount(value) > maxLength
      ? tooLong
      : undefined,
  );

/** Text that is shown on one line: breaks and runs of spaces become one space. */
export const line = (maxLength: number, tooLong?: FieldCode): Rule => ({
  ...text(maxLength, tooLong),
  clean: value =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : value,
});

export const name = line(LIMITS.nameLength, 'name_too_long');

export const flag = rule({ type: 'boolean' }, value =>
  typeof value === 'boolean' ? undefined : 'invalid',
);

export const oneOf = (choices: readonly string[]) =>
  stringRule({ enum: choices }, value =>
    choices.includes(value) ? undefined : 'invalid',
  );

const bounded =
  (type: string, isOfType: (value: unknown) => boolean) =>
  (minimum: number, maximum: number) =>
    rule({ type, minimum, maximum }, value => {
      if (typeof value !== 'number' || !isOfType(value)) return 'invalid';
      return value < minimum || value > maximum ? 'out_of_range' : undefined;
    });

export const decimal = bounded('number', Number.isFinite);
export const integer = bounded('integer', Number.isInteger);

/** Also takes the number as digits, the way a text field or a query string holds it. */
export const spelled = (inner: Rule): Rule => ({
  ...inner,
  clean: value =>
    typeof value === 'string' && /^\d+$/.test(value.trim())
      ? Number(value)
      : value,
});

export const uuid = stringRule(
  { format: 'uuid' },
  value => (isUUID(value, 'loose') ? undefined : 'invalid'),
  value => value.toLowerCase(),
);

// Without an offset, a time would be read in the server's zone.
const WITH_OFFSET =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** `Date.parse` would read February 30 as a day in March. */
function isOnCalendar(time: string): boolean {
  const day = Number(time.slice(8, 10));
  return day <= 28 || new Date(time.slice(0, 10)).getUTCDate() === day;
}

export const instant = stringRule({ format: 'date-time' }, value =>
  WITH_OFFSET.test(value) && Date.parse(value) >= 0 && isOnCalendar(value)
    ? undefined
    : 'invalid',
);
