import type { GeoName } from './geo.tables';
import {
  ENGLISH_TYPES,
  FRENCH_TYPES,
  PARTICLES,
  PROVINCES,
} from './vocabulary';

/** The text's words in bare letters and digits, which mean nothing to any query language. */
export function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    // John's is typed Johns too, and O'Connor, OConnor.
    .replace(/['’‘ʼ`](?=s\b)|(?<=\bo)['’‘ʼ`]/g, '');
  return plain.match(/[a-z\d]+/g) ?? [];
}

export const plainText = (text: string) => plainWords(text).join(' ');

const TYPES = [...FRENCH_TYPES, ...ENGLISH_TYPES].map(type =>
  type.map(plainText),
);

/** Words that people leave out or get wrong without meaning another street. */
const GENERIC_SPELLINGS = [
  ...TYPES,
  // `St` is both, so a saint and a street are one word.
  ['street', 'saint', 'sainte', 'ste'],
  ['north', 'nord', 'n'],
  ['south', 'sud', 's'],
  ['east', 'est', 'e'],
  ['west', 'ouest', 'o', 'w'],
];

const STANDARD_SPELLING = new Map(
  [...GENERIC_SPELLINGS, ['mount', 'mont', 'mt'], ['fort', 'ft']].flatMap(
    spellings => spellings.map(word => [word, spellings[0] ?? word] as const),
  ),
);
const GENERIC = new Set(GENERIC_SPELLINGS.flat());
const STREET_TYPES = new Set(TYPES.flat());

export const isGeneric = (word: string) =>
  GENERIC.has(word) || PARTICLES.has(word);
export const isStreetType = (word: string) => STREET_TYPES.has(word);

/** Whether this may be the start of `rue`, `boulevard` or another word that opens a French name. */
export const opensName = (start: string) =>
  FRENCH_TYPES.some(([type]) => plainText(type).startsWith(standard(start)));

/** The one spelling under which a word is indexed: `boul` is `boulevard`, and `5e` is `5`. */
export const standard = (word: string) =>
  STANDARD_SPELLING.get(word) ??
  word.replace(/^(\d+)(e|er|re|i?ere|i?eme|st|nd|rd|th)$/, '$1');

/** The standard spellings of the abbreviable words that begin so: `oue` gives `west`. */
export const standardsBeginning = (start: string) =>
  [...STANDARD_SPELLING].flatMap(([word, standardWord]) =>
    word.startsWith(start) ? [standardWord] : [],
  );

export const indexWords = (text: string) =>
  plainWords(text)
    .filter(word => !PARTICLES.has(word))
    .map(standard);

/** Sets a word of the name itself apart from those of its city. */
export const OWN = '_';

const PROVINCE_WORDS = new Map<string, string[]>(
  PROVINCES.map(([code, , ...names]) => [
    code,
    indexWords([code, ...names].join(' ')).filter(word => !isGeneric(word)),
  ]),
);

/** Every term by which a name is found. */
export function termsOf({ name, city, district, province }: GeoName): string[] {
  const own = indexWords(name);
  return [
    ...own,
    ...own.map(word => OWN + word),
    ...indexWords(`${city} ${district}`),
    ...(PROVINCE_WORDS.get(province) ?? []),
  ];
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling one slip away: a letter dropped, added, changed, or swapped with the next. */
export function oneSlipFrom(word: string): string[] {
  return [...word, ''].flatMap((letter, index) => {
    const [before, after] = [word.slice(0, index), word.slice(index + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.map(other => before + other + after),
      ...LETTERS.map(other => before + other + letter + after),
    ];
  });
}
