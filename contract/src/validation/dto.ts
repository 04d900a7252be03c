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

const knownRules = new WeakMap<DtoClass, ReadonlyMap<string, Rule>>();

export function rulesOf(Dto: DtoClass): ReadonlyMap<string, Rule> {
  const known = knownRules.get(Dto);
  if (known) return known;
  const rules = new Map(
    getMetadataStorage()
      .getTargetValidationMetadatas(Dto, '', false, false)
      .map(field => [field.propertyName, field.constraints[0] as Rule]),
  );
  knownRules.set(Dto, rules);
  return rules;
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

/** class-validator searches every DTO's metadata at each call, so it is asked only once a rule fails. */
function faultsIn(
  Dto: DtoClass,
  value: Record<string, unknown>,
): [string, FieldCode][] {
  for (const [name, rule] of rulesOf(Dto)) {
    if (!rule.check(value[name], value)) continue;
    return validateSync(Object.assign(new Dto(), value)).map(error => [
      error.property,
      error.constraints?.field as FieldCode,
    ]);
  }
  return [];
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
  for (const name of Object.keys(input)) {
    const given = input[name];
    if (given === undefined) continue;
    const rule = rules.get(name);
    if (rule) value[name] = rule.clean(given);
    else if (!ignoreUnknown) faults.push([name, 'unknown_field']);
  }
  faults.push(...faultsIn(Dto, value));
  return faults.length > 0
    ? { fields: Object.fromEntries(faults) }
    : { value: value as T };
}
