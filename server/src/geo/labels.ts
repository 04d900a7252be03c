import type { CivicNumber } from './geo.tables';
import {
  DIRECTIONS,
  ENGLISH_TYPES,
  FRENCH_TYPES,
  PARTICLES,
} from './vocabulary';
import { plainText } from './words';

const inFull = (types: readonly (readonly [string, ...string[]])[]) =>
  new Map(
    types.flatMap(type =>
      type.map(word => [plainText(word), type[0]] as const),
    ),
  );
const FRENCH = inFull(FRENCH_TYPES);
const ENGLISH = inFull(ENGLISH_TYPES);
const FRENCH_ORDINAL = /^\d+(e|er|re)$/i;

/** Registers write some words in capitals. Words in mixed case are left as they are. */
export function properCase(text: string): string {
  return text
    .replaceAll('--', '–')
    .replace(/[\p{L}\d]+/gu, (word, index: number, whole: string) => {
      if (word !== word.toUpperCase()) return word;
      const lower = word.toLowerCase();
      const isPossessive = lower === 's' && /['’]/.test(whole[index - 1] ?? '');
      if (isPossessive || (index > 0 && PARTICLES.has(lower) && word[1])) {
        return lower;
      }
      return /^[IVX]+$/.test(word) ? word : word.charAt(0) + lower.slice(1);
    });
}

const directionOf = (word: string) =>
  DIRECTIONS.find(([short]) => short === plainText(word));

const typeInFull = (type: string) =>
  FRENCH.get(plainText(type)) ?? ENGLISH.get(plainText(type));

/** A street's name from a register that keeps its parts apart. */
export function streetFromParts(
  name: string,
  type: string,
  direction: string,
  province: string,
): string {
  const plainType = plainText(type);
  const isAlsoEnglish = /^(ave|avenue|blvd|boulevard|pl|place)$/.test(
    plainType,
  );
  const isFrench = isAlsoEnglish ? province === 'QC' : FRENCH.has(plainType);
  const parts = [properCase(name), typeInFull(type) ?? properCase(type)];
  const typeLeads = isFrench
    ? !FRENCH_ORDINAL.test(name)
    : plainType === 'hwy' && /^\d+$/.test(name);
  if (typeLeads) parts.reverse();
  parts.push(directionOf(direction)?.[isFrench ? 1 : 2] ?? direction);
  return parts.filter(Boolean).join(' ');
}

/** A street's name from one cell, such as `Argyle ST` or `BOUL SAINT-JOSEPH E`. */
export function streetFromText(text: string, province: string): string {
  const words = text.split(/\s+/);
  const hasDirection = words.length > 2 && directionOf(words.at(-1) ?? '');
  const direction = (hasDirection && words.pop()) || '';
  const [first = '', last = ''] = [words[0], words.at(-1)];
  if (
    words.length > 1 &&
    FRENCH.has(plainText(first)) &&
    !ENGLISH.has(plainText(last))
  ) {
    const parts = [
      typeInFull(first),
      ...words.slice(1),
      directionOf(direction)?.[1],
    ];
    return properCase(parts.filter(Boolean).join(' '));
  }
  const type = (words.length > 1 && typeInFull(last) && words.pop()) || '';
  return streetFromParts(words.join(' '), type, direction, province);
}

/** `505, avenue Laurier Est` or `1841 Argyle Street`, as the street's own language writes it. */
export function addressLabel({ number, suffix }: CivicNumber, street: string) {
  const civic = /^\d/.test(suffix) ? `${number} ${suffix}` : number + suffix;
  const [first = ''] = street.split(' ');
  if (FRENCH.has(plainText(first))) {
    return `${civic}, ${first.toLowerCase()}${street.slice(first.length)}`;
  }
  return /^\d/.test(first) ? `${civic}, ${street}` : `${civic} ${street}`;
}
