import { distanceM, type LatLng } from '@mitaine/contract';
import type { CivicNumber, GeoName } from './geo.tables';
import type { Reading, Term } from './query';
import { indexWords, isGeneric, isStreetType, standard } from './words';

/** A city or a street; with `civic`, the address on it, which `lat` and `lng` then locate. */
export interface Candidate extends GeoName {
  id: number;
  civic?: CivicNumber;
}

/** What each flaw costs. Being ten times farther from the child costs 1. */
const COST = {
  unfinishedWord: 0.4,
  wordOfTheCity: 0.1,
  untypedGenericWord: 0.05,
  untypedWord: 1,
  otherSuffix: 0.5,
  unmatchedGenericWord: 2,
  mendedWord: 2.8,
  missingNumber: 3,
  streetRatherThanCity: 3,
};

const completes = (term: Term, word: string) =>
  term.spellings.includes(word) ||
  (term.unfinished && word.startsWith(term.typed));

/** How poorly a candidate answers what was typed. The lowest comes first. */
export function costOf(
  candidate: Candidate,
  { civic, terms }: Reading,
  near?: LatLng,
): number {
  const untyped = indexWords(candidate.name);
  const cityWords = indexWords(`${candidate.city} ${candidate.district}`);
  let cost = 0;

  for (const term of terms) {
    const exact = untyped.indexOf(standard(term.typed));
    const index =
      exact >= 0 ? exact : untyped.findIndex(word => completes(term, word));
    if (index >= 0) {
      untyped.splice(index, 1);
      if (exact < 0) cost += COST.unfinishedWord;
    } else if (cityWords.some(word => completes(term, word))) {
      cost += COST.wordOfTheCity;
    } else {
      cost += isGeneric(term.typed)
        ? COST.unmatchedGenericWord
        : COST.mendedWord;
    }
  }
  for (const word of untyped) {
    cost += isGeneric(word) ? COST.untypedGenericWord : COST.untypedWord;
  }

  if (civic && !candidate.civic) cost += COST.missingNumber;
  else if (civic?.suffix !== candidate.civic?.suffix) cost += COST.otherSuffix;
  const isTheCity =
    candidate.kind === 'city' &&
    !civic &&
    untyped.length === 0 &&
    !terms.some(({ typed }) => isStreetType(typed) && typed !== 'st');
  if (!isTheCity) cost += COST.streetRatherThanCity;
  return cost + (near ? Math.log10(1 + distanceM(near, candidate) / 1000) : 0);
}
