import { DAY } from '@mitaine/contract';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { readSnapshot, writeSnapshot } from './snapshot';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const fixOf = daysAgo => ({
  recordedAt: new Date(NOW - daysAgo * DAY).toISOString(),
});

function save(entries, now = NOW - 3 * DAY) {
  const client = new QueryClient();
  for (const [key, data, daysAgo = 0] of entries) {
    client.setQueryData([key], data, { updatedAt: NOW - daysAgo * DAY });
  }
  return writeSnapshot(
    {
      buster: '',
      timestamp: NOW,
      clientState: dehydrate(client),
    },
    now,
  );
}

const restore = row =>
  Object.fromEntries(
    readSnapshot(row, NOW).clientState.queries.map(query => [
      query.queryKey[0],
      query.state.data,
    ]),
  );

test('nothing older than seven days comes back, even inside a recent answer', () => {
  const row = save([
    ['old', ['anything'], 8],
    ['watches', [{ lastPosition: fixOf(8) }, { lastPosition: fixOf(6) }], 3],
    ['route', [fixOf(7.1), fixOf(6.9)], 3],
  ]);
  expect(restore(row)).toEqual({
    watches: [{ lastPosition: null }, { lastPosition: fixOf(6) }],
    route: [fixOf(6.9)],
  });
});

test('a fix that grows too old while the app runs leaves the disk at the next save', () => {
  const row = save([['route', [fixOf(7.1), fixOf(6.9)]]], NOW);
  expect(row.match(/recordedAt/g)).toHaveLength(1);
});

test('a cache too large for one Android row loses its largest queries', () => {
  const row = save([
    ['largest', '€'.repeat(500_000)],
    ['large', '€'.repeat(400_000)],
    ['me', { id: 'camille' }],
  ]);
  expect(new TextEncoder().encode(row).length).toBeLessThan(2_000_000);
  expect(Object.keys(restore(row))).toEqual(['me', 'large']);
});
