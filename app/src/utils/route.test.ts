import { displaced, MINUTE } from '@mitaine/contract';
import { lengthM, routeOf } from './route';

const START = { lat: 45.53, lng: -73.58 };
const at = minute => new Date(minute * MINUTE).toISOString();
const fix = (minute, north, east, accuracyM = 10) => ({
  ...displaced(START, north, east),
  accuracyM,
  recordedAt: at(minute),
});

test('jitter at a stop, a stray and a rough fix add nothing to the route', () => {
  const route = routeOf({
    stops: [{ ...START, arrivedAt: at(0), lastFixAt: at(6) }],
    positions: [
      fix(0, 40, 0),
      fix(3, -40, 30),
      fix(6, 30, -40),
      fix(7, 0, 100),
      fix(8, 700, 150),
      fix(9, 0, 200),
      fix(10, 900, 0, 800),
      fix(11, 0, 300),
    ],
  });
  expect(route).toHaveLength(1);
  expect(lengthM(route)).toBeCloseTo(300, 0);
});

test('a move during a silence is a leg of its own', () => {
  const positions = [
    fix(0, 0, 0),
    fix(1, 0, 80),
    fix(45, 0, 900),
    fix(46, 0, 980),
  ];
  expect(routeOf({ stops: [], positions }).map(({ silent }) => silent)).toEqual(
    [false, true, false],
  );
});
