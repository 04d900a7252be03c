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

/** The cache as one row. If it does not fit, the largest queries are left out. */
export function writeSnapshot(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const fitting = client.clientState.queries
    .map(asStale)
    .map(query => ({ query, size: JSON.stringify(query).length }))
    .sort((a, b) => a.size - b.size)
    .filter(({ size }) => (room -= size) >= 0)
    .map(({ query }) => query);
  return JSON.stringify(withQueries(client, fitting));
}

/** The saved cache, less the queries and the places that are too old to keep. */
export function readSnapshot(row: string, now: number): PersistedClient {
  const oldest = now - LIMITS.historyMs;
  // Whatever holds coordinates is cached with a `recordedAt`: see `asKnown` and `fetchDay`.
  const isOld = (value: unknown) =>
    isRecord(value) && Date.parse(String(value.recordedAt)) < oldest;

  const client = JSON.parse(
    row,
    function (this: unknown, _key, value: unknown) {
      if (Array.isArray(value)) return value.filter(item => !isOld(item));
      return isOld(value) && !Array.isArray(this) ? null : value;
    },
  ) as PersistedClient;

  const { queries } = client.clientState;
  return withQueries(
    client,
    queries.filter(query => query.state.dataUpdatedAt >= oldest),
  );
}
