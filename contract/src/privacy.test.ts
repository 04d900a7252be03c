import { expect, it } from 'vitest';
import { isSameName } from './privacy';

it.each([
  ['lea', 'Léa', true],
  ['Marie Eve', 'Marie-Ève', true],
  ['D’Arcy', "D'Arcy", true],
  ['Léo', 'Léa', false],
  ['Lé', 'Léa', false],
  ['ᐊᓂ', 'ᓯᓚ', false],
  ['🐻', '🦊', false],
])('takes %s for %s: %s', (typed, known, same) => {
  expect(isSameName(typed, known)).toBe(same);
});
