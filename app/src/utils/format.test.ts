import { createFormat } from './format';

const fr = createFormat('fr');
const en = createFormat('en');
const spaced = text => text.replace(/\s/g, ' ');
const JUST_AFTER_MIDNIGHT = new Date(2027, 0, 7, 0, 10);

test.each([
  [new Date(2027, 0, 7, 0, 5), '00:05', '00:05'],
  [new Date(2027, 0, 6, 23, 55), 'yesterday at 23:55', 'hier à 23:55'],
  [new Date(2027, 0, 5, 14, 5), 'Jan 5 at 14:05', '5 janv. à 14:05'],
])('a moment names its day unless it is today: %s', (at, english, french) => {
  expect(en.moment(at, JUST_AFTER_MIDNIGHT)).toBe(english);
  expect(fr.moment(at, JUST_AFTER_MIDNIGHT)).toBe(french);
});

test('numbers follow the language', () => {
  expect(
    [fr.distance(1840), en.distance(1840), fr.percent(72), en.percent(72)].map(
      spaced,
    ),
  ).toEqual(['1,8 km', '1.8 km', '72 %', '72%']);
});

test('rounding carries into the larger unit', () => {
  expect([0, 23, 59.6, 800].map(en.duration).map(spaced)).toEqual([
    '0 min',
    '23 min',
    '1 h',
    '13 h 20 min',
  ]);
  expect(spaced(en.distance(999.6))).toBe('1 km');
});

test('an age is brief under an hour, and never in the future', () => {
  const at = '2027-01-07T12:00:00.000Z';
  const after = seconds => spaced(fr.ago(at, Date.parse(at) + seconds * 1000));
  expect([-5, 59, 60, 3599, 3600, 200_000].map(after)).toEqual([
    'il y a 1 s',
    'il y a 59 s',
    'il y a 1 min',
    'il y a 59 min',
    'il y a 1 heure',
    'il y a 2 jours',
  ]);
});

test('weekday 1 is Monday', () => {
  expect([fr.weekday(1), en.weekday(7)]).toEqual(['lundi', 'Sunday']);
});
