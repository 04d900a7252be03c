import { isRecord, LIMITS } from '@mitaine/contract';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Android writes a row of over 2 MB but cannot read it back, and a character takes up to 3 bytes. */
const MAX_CHARACTERS = 600_000;

const withQueries = (client: PersistedClient, queries: SavedQuery[]) => ({
  ...client,
  clientState: { mutations: [], queries },
});

/** Whatever became of the last refetch, the data is worth showing and due for another. */
const asStale = (query: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/** A replacer and a reviver for JSON. */
function withoutExpiredFixes(now: number) {
  const isExpiredFix = (value: unknown) =>
    isRecord(value) &&
    typeof value.recordedAt === 'string' &&
    now - Date.parse(value.recordedAt) > LIMITS.historyMs;

  return function (this: unknown, _key: string, value: unknown) {
    if (Array.isArray(value)) return value.filter(item => !isExpiredFix(item));
    return isExpiredFix(value) && !Array.isArray(this) ? null : value;
  };
}

/** The cache as one row. If it does not fit, the largest queries are left out. */
export function writeSnapshot(client: PersistedClient, now: number): string {
  let room = MAX_CHARACTERS;
  const fitting = client.clientState.queries
    .map(asStale)
    .map(query => ({ query, size: JSON.stringify(query).length }))
    .sort((a, b) => a.size - b.size)
    .filter(({ size }) => (room -= size) >= 0)
    .map(({ query }) => query);
  return JSON.stringify(withQueries(client, fitting), withoutExpiredFixes(now));
}

/** The saved cache, less the queries and the fixes that have grown too old since. */
export function readSnapshot(row: string, now: number): PersistedClient {
  const oldest = now - LIMITS.historyMs;
  const client = JSON.parse(row, withoutExpiredFixes(now)) as PersistedClient;
  const { queries } = client.clientState;
  return withQueries(
    client,
    queries.filter(query => query.state.dataUpdatedAt >= oldest),
  );
}
