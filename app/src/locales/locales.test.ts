import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from './en';
import * as fr from './fr';
import { i18n } from '.';

const entriesOf = (texts, path = []) =>
  typeof texts === 'string'
    ? [[path.join('.'), texts]]
    : Object.entries(texts).flatMap(([name, inner]) =>
        entriesOf(inner, [...path, name]),
      );

const FRENCH = entriesOf(fr);
const ENGLISH = entriesOf(en);
const keysWhere = (entries, pattern) =>
  entries.filter(([, text]) => pattern.test(text)).map(([key]) => key);

const SOURCE = readdirSync(join(__dirname, '..'), { recursive: true })
  .filter(
    file => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith('locales'),
  )
  .map(file => readFileSync(join(__dirname, '..', file), 'utf8'))
  .join('\n');

test('both languages have the same texts, and each takes the same values', () => {
  const shapeOf = entries =>
    Object.fromEntries(
      entries.map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
    );
  expect(shapeOf(ENGLISH)).toEqual(shapeOf(FRENCH));
  expect(keysWhere([...FRENCH, ...ENGLISH], /^\s*$/)).toEqual([]);
});

test('every text that the app asks for exists', () => {
  const asked = SOURCE.match(/(?<=\bt\(\s*')[^']+/g);
  expect(asked.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('the app asks for every text', () => {
  // A key is written whole, as its group, or with `${…}` for a part of it.
  const asked = SOURCE.replace(/\${(?!t\()[^}]*}/g, '*')
    .match(/(?<=['`])[\w*]+(\.[\w*-]+)+(?=['`])/g)
    .filter(key => /\w/.test(key))
    .map(key => key.replaceAll('.', '\\.').replaceAll('*', '[^.]+'));
  const isAsked = new RegExp(`^(${asked.join('|')})(_one|_other|\\..+)?$`);
  expect(FRENCH.map(([key]) => key).filter(key => !isAsked.test(key))).toEqual(
    [],
  );
});

test.each([
  ['a straight quote or three dots', /['"]|\.\.\./],
  ['a space before ? ! or ;', /\s[?!;]/],
  [
    'a colon or guillemet without its no-break space',
    /[^\u00A0](:(?!\d)|»)|«[^\u00A0]/,
  ],
  [
    'another word for one of ours',
    /e-?mail(?!})|batterie|paramètre|administr|appair|scann|(^| )(tu|ton|ta|tes) /i,
  ],
])('no French text has %s', (_fault, pattern) => {
  expect(keysWhere(FRENCH, pattern)).toEqual([]);
});

test('the English is Canadian, with curly quotes', () => {
  const foreign =
    /['"]|e-mail|\b(center|color|gray|meters?|canceled|favorite)\b|(ogn|thor|nim)is(e|ing)/i;
  expect(keysWhere(ENGLISH, foreign)).toEqual([]);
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
