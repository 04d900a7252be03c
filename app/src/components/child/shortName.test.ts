import { shortName } from './shortName';

test.each([
  ['Léa', 'Léa'],
  ['Anne Sophie Tremblay', 'Anne Sophie Tremblay'],
  ['Anne Sophie Tremblay Roy', 'Anne Sophie Tremblay'],
  ['Marie-Alexandrine Éléonore Tremblay', 'Marie-Alexandrine'],
  ['Marie-Alexandrine-Éléonore Roy', 'Marie-Alexandrine-Éléonore'],
])('%s is called %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});
