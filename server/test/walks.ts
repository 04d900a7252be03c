import { displaced, SECOND } from '@mitaine/contract';
import fc from 'fast-check';
import { HOME } from './watch-client';

const metres = max => fc.integer({ min: -max, max });

/** Fixes in time order, from time 0: mostly lingering with noise, with some moves and strays. */
export const anyWalk = fc
  .array(
    fc.record({
      seconds: fc.integer({ min: 20, max: 150 }),
      move: fc.constantFrom(...Array(14).fill(0), 60, -60, 400),
      stray: fc.constantFrom(...Array(14).fill(0), 130, 300),
      north: metres(35),
      east: metres(35),
      accuracyM: fc.constantFrom(5, 30, 200),
    }),
    { minLength: 40, maxLength: 90 },
  )
  .map(steps => {
    let [atMs, base] = [0, 0];
    return steps.map(({ seconds, move, stray, north, east, accuracyM }) => ({
      ...displaced(HOME, north + stray, (base += move) + east),
      accuracyM,
      atMs: (atMs += seconds * SECOND),
    }));
  });
