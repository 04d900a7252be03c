import * as en from './en';
import * as fr from './fr';
import { i18n } from '.';

const placeholders = texts =>
  typeof texts === 'string'
    ? new Set(texts.match(/(?<={{)\w+/g))
    : Object.fromEntries(
        Object.entries(texts).map(([key, text]) => [key, placeholders(text)]),
      );

test('each text takes the same values in both languages', () => {
  expect(placeholders(en)).toEqual(placeholders(fr));
});

test('French elides « de » before a vowel', () => {
  const t = i18n.getFixedT('fr');
  expect(t('watch.name', { name: 'Léa' })).toBe('Montre de Léa');
  expect(t('watch.name', { name: 'Émile' })).toBe('Montre d’Émile');
});

test('a name stays as it was typed', () => {
  const name = '<b>$t(tabs.map) {{name}} $&';
  expect(i18n.getFixedT('en')('watch.name', { name })).toBe(`${name}’s watch`);
});
