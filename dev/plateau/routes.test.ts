import { distanceM } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, toGrid, toLatLng } from './grid';
import { PLACES } from './places';
import { routeBetween } from './routes';
import { STREETS } from './streets';

const metres = fc.integer({ min: -2000, max: 2000 });
const point = fc.record({ u: metres, v: metres });
const place = fc.constantFrom(...Object.values(PLACES));

test('the grid keeps distances, and converts back', () => {
  fc.assert(
    fc.property(point, point, (a, b) => {
      const onEarth = distanceM(toLatLng(a), toLatLng(b));
      expect(Math.abs(onEarth - metresBetween(a, b))).toBeLessThan(2);
      expect(metresBetween(toGrid(toLatLng(a)), a)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

test('a route between two places keeps to the streets, and ends there', () => {
  fc.assert(
    fc.property(place, place, fc.nat(1500), (from, to, walkedM) => {
      const route = routeBetween(from, to);
      const { u, v } = route.pointAt(walkedM);
      expect(
        STREETS.some(({ along, at }) => at === (along === 'u' ? v : u)),
      ).toBe(true);
      expect(metresBetween(route.pointAt(route.lengthM), to)).toBe(0);
    }),
    { seed: 1 },
  );
});
