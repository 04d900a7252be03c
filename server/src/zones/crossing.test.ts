import { displaced, HOUR } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOME } from '../../test/watch-client';
import { judge, unknownSides } from './crossing';

const zoneAt = (id, northM) => ({
  id,
  ...displaced(HOME, northM, 0),
  radiusM: 200,
});

/** Each step is metres north of home, or that and an accuracy. They come an hour apart. */
function walk(steps, zones = [zoneAt('home', 0)]) {
  const sides = unknownSides(zones);
  const judgements = steps.map((step, index) => {
    const [northM, accuracyM = 10] = [step].flat();
    return judge(sides, zones, {
      ...displaced(HOME, northM, 0),
      accuracyM,
      source: 'gps',
      recordedAt: new Date(index * HOUR).toISOString(),
    });
  });
  const crossings = judgements
    .flatMap(judgement => judgement?.crossings ?? [])
    .map(({ zone, inside }) => `${inside ? 'enter' : 'exit'} ${zone.id}`);
  return { sides, crossings, last: judgements.at(-1) };
}

it.each([
  ['the first fix only settles', [0, 0], []],
  ['two fixes outside', [0, 400, 400, 400], ['exit home']],
  ['wavering at the edge', [0, 210, 190, 210, 190], []],
  ['a passing bus', [900, 500, 0, 500], []],
  ['noisy fixes', [0, [400, 201], [400, 500]], []],
  ['an accuracy of 200 m, or of 0', [0, [400, 200], [400, 0]], ['exit home']],
  ['a noisy fix between two good ones', [0, 400, [0, 500], 400], ['exit home']],
])('%s', (_, steps, crossings) => {
  expect(walk(steps).crossings).toEqual(crossings);
});

it('wants a confirming fix only when one is across by more than its accuracy', () => {
  const wants = steps => walk(steps).last.worthConfirming;
  expect(wants([0, [230, 40]])).toBe(false);
  expect(wants([0, [230, 20]])).toBe(true);
  expect(wants([900, [170, 20]])).toBe(true);
  expect(wants([0, 400, 400])).toBe(false);
});

it('remembers only the latest exits', () => {
  const zones = [0, 1, 2].map(index => zoneAt(`zone${index}`, index * 1000));
  const { sides } = walk([0, 1000, 1000, 2000, 2000, 3000, 3000], zones);
  expect(sides.left).toEqual({ zone1: 4 * HOUR, zone2: 6 * HOUR });
});

it('alternates entries and exits, which unusable fixes never change', () => {
  const step = fc.tuple(fc.nat(400), fc.nat(400));
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), steps => {
      const { crossings } = walk(steps);
      const usable = steps.filter(([, accuracyM]) => accuracyM <= 200);
      expect(crossings).toEqual(walk(usable).crossings);
      expect(crossings.some((one, at) => one === crossings[at - 1])).toBe(
        false,
      );
      expect(2 * crossings.length).toBeLessThanOrEqual(usable.length);
    }),
  );
});
