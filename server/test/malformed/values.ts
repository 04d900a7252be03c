import * as contract from '@mitaine/contract';
import fc from 'fast-check';

/** Tries for each route, event and frame. `MALFORMED_RUNS` asks for a longer search. */
export const RUNS = Number(process.env.MALFORMED_RUNS ?? 12);

/** The same values at each run, and others for each target. */
export const samples = (target, arbitrary, numRuns = RUNS) =>
  fc.sample(arbitrary, { seed: fc.hash(target), numRuns });

/** What passes for a value of some field, and then trips a parser or PostgreSQL. */
const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\uD800', '💥', 'a\r\nBcc: b@example.ca'],
  ...["'", '"', '\\', '%', '{}', '__proto__', 'constructor', 'x'.repeat(3000)],
  ...['-1', '1e999', 'NaN', '99999999999999999999', '91,181', '90,180', '0,0'],
  ...['24:00', '00:00', '23:59', '2027-02-30', '0000-01-01', '9999-12-31'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1970-01-01T00:00Z'],
  ...['+05:00', 'america/toronto', 'Factory', 'UTC', 'PST', 'SystemV/EST5'],
  ...['00000000-0000-0000-0000-000000000000', '0'.repeat(32)],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-320, 90, 2 ** 31, 2 ** 53 - 1, 1e308];

export const anyText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  fc.string({ unit: 'binary' }),
);

export const anyValue = fc.oneof(
  { weight: 3, arbitrary: anyText },
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(undefined, null, true, false, [], [null], [1, 1], {
    toString: 1,
  }),
  fc.jsonValue({ maxDepth: 2 }),
);

const DTO_FIELDS = Object.entries(contract)
  .filter(([name]) => /^[A-Z]\w+Dto$/.test(name))
  .map(([, Dto]) => [...contract.rulesOf(Dto).keys()]);

/** Its own fields, and those that any DTO takes beside them. */
export function fieldsAround(valid) {
  const own = Object.keys(valid);
  const fitting = DTO_FIELDS.filter(fields =>
    own.every(field => fields.includes(field)),
  );
  return [...new Set([...own, ...fitting.flat()])];
}

/** Mostly spoils a single field of a valid body, so that it gets as far as it can. */
export const spoilers = fields =>
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .tuple(
          fields.length > 0 ? fc.constantFrom(...fields) : anyText,
          anyValue,
        )
        .map(([field, value]) => valid => ({ ...valid, [field]: value })),
    },
    fc
      .tuple(anyText, anyValue)
      .map(([field, value]) => valid => ({ ...valid, [field]: value })),
    anyValue.map(value => () => value),
  );

export const brief = sent => fc.stringify(sent).slice(0, 300);
