import fc from 'fast-check';
import { expect, it } from 'vitest';
import { displaced, distanceM } from './geometry';

const montreal = { lat: 45.5019, lng: -73.5674 };

it('puts Québec 233 km from Montréal', () => {
  const quebec = { lat: 46.8131, lng: -71.2075 };
  expect(distanceM(montreal, quebec) / 1000).toBeCloseTo(233, 0);
});

it('measures a displacement to within half a metre', () => {
  const metres = fc.integer({ min: -1500, max: 1500 });
  fc.assert(
    fc.property(metres, metres, (north, east) => {
      const there = displaced(montreal, north, east);
      expect(distanceM(montreal, there)).toBeCloseTo(
        Math.hypot(north, east),
        0,
      );
    }),
  );
});
