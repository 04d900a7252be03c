import { LIMITS } from '@mitaine/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  notifyManager,
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { STORAGE_KEYS } from '../../config/storage';
import { TIMING } from '../../config/timing';
import type { Files } from '../../device/parts';
import { isPassing } from '../api/failure';
import type { ServerClock } from '../serverClock';
import { keys } from './keys';
import { readSnapshot, writeSnapshot } from './snapshot';

/** Spread into a query's options to keep it off the disk. */
export const MEMORY_ONLY = { meta: { memoryOnly: true } };

const belongsOnDisk = ({ state, meta }: Query) =>
  state.data !== undefined && !meta?.memoryOnly;

/**
 * A save writes the whole cache, too much to do whenever a screen opens and asks for something.
 * A failure counts, or old fixes would never leave the disk of a phone that stays offline.
 */
const callsForSave = (event: QueryCacheNotifyEvent) =>
  event.type === 'updated'
    ? ['success', 'error', 'setState'].includes(event.action.type)
    : event.type === 'removed';

function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      // 'always': a request made offline fails and says so, where a paused one would spin.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        staleTime: TIMING.staleAfterMs,
        gcTime: LIMITS.historyMs,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failures, error) => failures < 1 && isPassing(error),
        retryDelay: TIMING.firstRetryMs,
        refetchInterval: ({ state }) =>
          !!state.error && isPassing(state.error) && TIMING.longestRetryMs,
      },
    },
  });
  client.setQueryDefaults(keys.commands, MEMORY_ONLY);
  return client;
}

/** What one user's phone knows of the server: React Query's cache, with its copy on disk. */
export class ServerCache {
  readonly client = createQueryClient();
  private readonly persister: Persister;
  private readonly confirmed = new Set<string>();
  private stopSaving?: () => void;

  constructor(
    userId: string,
    clock: ServerClock,
    private readonly files: Files,
  ) {
    this.persister = createAsyncStoragePersister({
      key: STORAGE_KEYS.cache(userId),
      serialize: client => writeSnapshot(client, clock.now()),
      deserialize: row => readSnapshot(row, clock.now()),
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        removeItem: key => AsyncStorage.removeItem(key),
        // Saves are throttled, and a late one must not undo a wipe.
        setItem: (key, row) =>
          this.stopSaving && AsyncStorage.setItem(key, row),
      },
    });
    this.client.getQueryCache().subscribe(event => {
      if (event.type !== 'updated') return;
      const { action, query } = event;
      if (action.type === 'success' && !action.manual) {
        this.confirmed.add(query.queryHash);
      } else if (query.state.status !== 'success') {
        this.confirmed.delete(query.queryHash);
      }
    });
  }

  async open() {
    const options = { queryClient: this.client, persister: this.persister };
    // The library deletes a row that it cannot read, and the server refills it.
    await persistQueryClientRestore({
      ...options,
      maxAge: LIMITS.historyMs,
    }).catch(() => undefined);
    this.stopSaving = this.client.getQueryCache().subscribe(event => {
      if (event.query.meta?.memoryOnly || !callsForSave(event)) return;
      void persistQueryClientSave({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: belongsOnDisk },
      });
    });
  }

  /**
   * Changes cached data. A fetch under way may bring back what was true before,
   * so `change` runs again on its answer, and must be harmless to repeat.
   */
  patch<T>(queryKey: QueryKey, change: (data: T) => T) {
    const apply = () =>
      this.client.setQueryData<T>(queryKey, data => data && change(data));
    const query = this.client.getQueryCache().find({ queryKey });
    if (!query) return;

    const { isInvalidated, fetchStatus } = query.state;
    apply();
    // One patch does not make up for the events that a stale query missed.
    if (isInvalidated) query.invalidate();
    if (fetchStatus !== 'idle') query.promise?.then(apply, () => undefined);
  }

  /** Stores what the server has just said, over the answer of any fetch under way. */
  put<T>(queryKey: QueryKey, data: T) {
    this.client.setQueryData(queryKey, data);
    this.patch(queryKey, () => data);
  }

  /** Refetches what is shown under this key, or everything; the rest when it is next shown. */
  refresh(queryKey?: QueryKey) {
    // Invalidating alone would settle for a first fetch that began before the change.
    void this.client
      .cancelQueries({ queryKey })
      .then(() => this.client.invalidateQueries({ queryKey }));
  }

  readonly subscribe = (listener: () => void) =>
    this.client.getQueryCache().subscribe(notifyManager.batchCalls(listener));

  /** Whether the server has answered this query since the app last woke, and not failed to since. */
  isConfirmed(queryKey: QueryKey) {
    return this.confirmed.has(hashKey(queryKey));
  }

  /** Events were missed, so what is cached may be hours old. */
  readonly doubt = () => this.confirmed.clear();

  /** The families of which something is cached, for an event that names none. */
  familyIds() {
    const queries = this.client
      .getQueryCache()
      .findAll({ queryKey: keys.families });
    return new Set(
      queries.map(({ queryKey: [, familyId] }) => String(familyId)),
    );
  }

  /** Forgets a family at once, on screen and on disk, and asks again for what is shown. */
  dropFamily(familyId: string) {
    void Promise.allSettled([
      // The next save, which the reset brings about, puts the other families back.
      this.eraseDisk().then(() => this.refresh(keys.downloads)),
      this.client.resetQueries({ queryKey: keys.family(familyId) }),
    ]);
  }

  close() {
    this.stopSaving?.();
    this.stopSaving = undefined;
    this.client.clear();
  }

  async eraseDisk() {
    await Promise.all([
      this.persister.removeClient(),
      this.files.clearDownloads(),
    ]);
  }
}
