import { getMetadataStorage, ValidateBy, validateSync } from 'class-validator';
import type { FieldCode, FieldErrors } from '../errors';
import { optional, type Rule } from './rules';

export type DtoClass<T extends object = object> = new () => T;
export type Parsed<T> =
  { value: T; fields?: undefined } | { value?: undefined; fields: FieldErrors };

/** Declares a DTO's field. Its class-validator message is the rule's code. */
export function Field(rule: Rule): PropertyDecorator {
  return ValidateBy({
    name: 'field',
    constraints: [rule],
    validator: {
      validate: (value, args) => !rule.check(value, { ...args?.object }),
      defaultMessage: args =>
        rule.check(args?.value, { ...args?.object }) ?? 'invalid',
    },
  });
}

export function rulesOf(Dto: DtoClass): Map<string, Rule> {
  return new Map(
    getMetadataStorage()
      .getTargetValidationMetadatas(Dto, '', false, false)
      .map(field => [field.propertyName, field.constraints[0] as Rule]),
  );
}

/** The base of a PATCH body: the same rules, with every field optional. */
export function partialOf<T extends object>(
  Dto: DtoClass<T>,
): DtoClass<Partial<T>> {
  class PartialDto {}
  for (const [name, rule] of rulesOf(Dto)) {
    Field(optional(rule))(PartialDto.prototype, name);
  }
  return PartialDto;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Cleans and checks a form, a body or an event against its DTO. It never
 * descends into a value, so nesting costs nothing. Absent fields stay absent.
 */
export function parseDto<T extends object>(
  Dto: DtoClass<T>,
  input: unknown,
  { ignoreUnknown = false } = {},
): Parsed<T> {
  if (!isRecord(input)) return { fields: { body: 'invalid' } };

  const rules = rulesOf(Dto);
  const value: Record<string, unknown> = {};
  const faults: [string, FieldCode][] = [];
  for (const [name, given] of Object.entries(input)) {
    if (given === undefined) continue;
    const rule = rules.get(name);
    if (rule) value[name] = rule.clean(given);
    else if (!ignoreUnknown) faults.push([name, 'unknown_field']);
  }
  for (const error of validateSync(Object.assign(new Dto(), value))) {
    faults.push([error.property, error.constraints?.field as FieldCode]);
  }
  return faults.length > 0
    ? { fields: Object.fromEntries(faults) }
    : { value: value as T };
}
