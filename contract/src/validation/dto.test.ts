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
