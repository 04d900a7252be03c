import { expect, test } from 'vitest';
import { onDate } from './date-trace';
import { parseTrace } from './read-trace';

const point = (t, changes = {}) => ({
  t,
  lat: 45.54,
  lng: -73.58,
  accuracyM: 0,
  source: 'gps',
  ...changes,
});
const line = (t, changes?) => JSON.stringify(point(t, changes));

test('a byte order mark, CRLF, empty lines, extra fields and disorder change nothing', () => {
  const text = `\uFEFF${line(40)}\r\n\r\n${line(10, { speed: 3 })}\r\n`;
  expect(parseTrace(text, 'day.jsonl')).toEqual([point(0), point(30)]);
});

test.each([
  ['{"t":', /^day.jsonl, line 2: .*JSON/],
  ['[]', 'day.jsonl, line 2: not a JSON object'],
  [line('noon'), 'day.jsonl, line 2: t is not a number of seconds'],
  [line(1, { lat: 91 }), 'day.jsonl, line 2: lat is out of range'],
  [line(1, { source: undefined }), 'day.jsonl, line 2: source is required'],
])('%s is named with its cause', (bad, message) => {
  expect(() => parseTrace(`${line(0)}\n${bad}`, 'day.jsonl')).toThrow(message);
});

test('an empty file is refused', () => {
  expect(() => parseTrace('\n', 'day.jsonl')).toThrow(
    'day.jsonl holds no fix.',
  );
});

test.each([
  [2, '2026-03-08T11:00:00.000Z', '2026-03-08T13:00:00.000Z'],
  [20, '2026-03-08T07:59:59.999Z', '2026-03-09T03:59:59.999Z'],
])('%i hours fit in the day on which the clocks change', (hours, ...times) => {
  const fixes = onDate(
    [point(0), point(hours * 3600)],
    '2026-03-08',
    'America/Toronto',
  );
  expect(fixes.map(fix => fix.recordedAt)).toEqual(times);
});
