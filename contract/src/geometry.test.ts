import fc from 'fast-check';
import { expect, it } from 'vitest';
import { displaced, distanceM, northSouthM } from './geometry';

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

it('never finds more metres from north to south than in all', () => {
  const degrees = max => fc.double({ min: -max, max, noNaN: true });
  const place = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(place, place, (a, b) => {
      for (const other of [b, { ...b, lng: a.lng }]) {
        expect(northSouthM(a, other)).toBeLessThanOrEqual(distanceM(a, other));
      }
    }),
  );
});
