import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as contract from '..';

const { FIELD_CODES, parseDto, partialOf, rulesOf, SignUpDto } = contract;
const dtos = Object.entries(contract).filter(([name]) =>
  /^[A-Z]\w+Dto$/.test(name),
);

it.each(dtos)('%s answers any input with known codes', (_, Dto) => {
  const anyFields = fc.dictionary(
    fc.constantFrom(...rulesOf(Dto).keys(), '__proto__', 'constructor'),
    fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.string({ unit: 'binary' })),
  );
  fc.assert(
    fc.property(anyFields, input => {
      for (const code of Object.values(parseDto(Dto, input).fields ?? {})) {
        expect(FIELD_CODES).toContain(code);
      }
    }),
  );
});

it('lets a partial edit leave a field out, but not empty it', () => {
  const Changes = partialOf(SignUpDto);
  expect(parseDto(Changes, { displayName: ' Marie\n Ève ' })).toStrictEqual({
    value: { displayName: 'Marie Ève' },
  });
  expect(parseDto(Changes, { displayName: null }).fields).toEqual({
    displayName: 'required',
  });
});

it('counts an emoji as one character, and refuses half of one', () => {
  expect(contract.name.check('🧤'.repeat(60))).toBeUndefined();
  expect(contract.name.check('🧤'.slice(1))).toBe('invalid');
});

it.each([
  ['2028-02-29T23:59:59.999Z', undefined],
  ['2027-01-31T23:30-05:00', undefined],
  ['2027-02-29T12:00:00Z', 'invalid'],
  ['2027-04-31T12:00:00Z', 'invalid'],
  ['2027-13-01T12:00:00Z', 'invalid'],
  ['2027-01-00T12:00:00Z', 'invalid'],
  ['2027-01-07T25:00:00Z', 'invalid'],
  ['2027-01-07T12:60:00Z', 'invalid'],
  ['2027-01-07T12:00:00+25:00', 'invalid'],
  ['2027-01-07T12:00:00', 'invalid'],
])('checks the instant %s against the calendar and the clock', (time, code) => {
  expect(contract.instant.check(time)).toBe(code);
});
