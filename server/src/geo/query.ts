import type { CivicNumber } from './geo.tables';
import { PARTICLES } from './vocabulary';
import {
  isGeneric,
  isStreetType,
  opensName,
  OWN,
  plainWords,
  standard,
  standardsBeginning,
} from './words';

const MAX_WORDS = 12;
const POSTAL_CODE = /\b([a-z]\d[a-z])(?:[ -]?(\d[a-z]\d)\b|[ -]?\d[a-z]?$|\b)/i;
const UNIT =
  /(#|\b(app|apt|unit|unité|suite|bureau)\.?) ?\d+[a-z]?\b|^\d+[a-z]? ?- ?(?=\d)/gi;

/** One typed word, and what it may stand for. */
export interface Term {
  typed: string;
  spellings: string[];
  /** The last word may be only the start of one. */
  unfinished: boolean;
}

/** One way to understand what was typed. */
export interface Reading {
  civic?: CivicNumber;
  terms: Term[];
}

export interface PlaceQuery {
  /** In capitals with no space: three characters, or all six. */
  postalCode?: string;
  civic?: CivicNumber;
  readings: Reading[];
}

function termsFrom(words: string[]): Term[] {
  return words.flatMap((typed, index): Term[] => {
    const unfinished = index === words.length - 1 && !/^\d/.test(typed);
    if (!unfinished && PARTICLES.has(typed)) return [];
    const completions = unfinished ? standardsBeginning(typed) : [];
    const spellings = [...new Set([standard(typed), ...completions])];
    return [{ typed, spellings, unfinished }];
  });
}

export const isTelling = ({ typed, unfinished }: Term) =>
  !isGeneric(typed) && !(unfinished && typed.length === 1);

/** `505 rue d` fits half the streets in Quebec, and is not worth a search yet. */
export function isPremature({ civic, terms }: Reading): boolean {
  const [first, ...others] = terms.filter(
    ({ typed, unfinished }) =>
      !PARTICLES.has(typed) && !(unfinished && typed.length === 1),
  );
  return !first || (!!civic && others.length === 0 && opensName(first.typed));
}

export function parseQuery(text: string): PlaceQuery {
  const [, area, unit = ''] = POSTAL_CODE.exec(text) ?? [];
  const postalCode = area && (area + unit).toUpperCase();
  const half = /(?<=^\d+) ?(½| 1\/2)/;
  const words = plainWords(
    text.replace(POSTAL_CODE, ' ').replace(UNIT, ' ').replace(half, ' '),
  )
    .filter(
      (word, index, all) =>
        word !== 'canada' || index < all.length - 1 || index < 3,
    )
    .slice(0, MAX_WORDS);

  const [first = '', ...rest] = words;
  const [, digits, letter = ''] = /^(\d{1,7})([a-z]?)$/.exec(first) ?? [];
  const asName = { terms: termsFrom(words) };
  if (!digits) return { postalCode, readings: first ? [asName] : [] };

  const suffix = half.test(text) ? '1/2' : letter.toUpperCase();
  const civic = { number: Number(digits), suffix };
  const asAddress = { civic, terms: termsFrom(rest) };
  // In `5e Avenue` and `105 Highway`, the number is the street's name.
  const mayBeName = isStreetType(rest[0] ?? '');
  const mayBeAddress = rest.length > 0;
  return {
    postalCode,
    civic,
    readings: [
      ...(mayBeAddress ? [asAddress] : []),
      ...(mayBeName ? [asName] : []),
    ],
  };
}

/** Finds names that have every term, one at least in the name itself and not only in its city. */
export function tsquery(terms: Term[]): string {
  const choices = ({ typed, spellings, unfinished }: Term, mark = '') =>
    [...spellings, ...(unfinished ? [`${typed}:*`] : [])]
      .map(word => mark + word)
      .join(' | ');
  const telling = terms.filter(isTelling);
  // A lone `Street` would match half the city, but `North Street` is a name.
  const naming =
    telling.length > 0 && terms.length - telling.length < 2 ? telling : terms;
  return [
    ...terms.map(term => choices(term)),
    naming.map(term => choices(term, OWN)).join(' | '),
  ]
    .map(group => `(${group})`)
    .join(' & ');
}
