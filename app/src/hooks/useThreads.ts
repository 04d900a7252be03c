import type { Thread } from '@mitaine/contract';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { listQuery } from '../services/collection';
import { itemsFor, withEdits } from '../services/outbox/effects';
import { messagesQuery, refOf, threadsOf, unreadIn } from '../services/threads';
import { useOutboxItems } from './useOutbox';

function gather(families: UseQueryResult<Thread[]>[]) {
  const isKnown = families.some(({ data }) => data);
  return {
    saved: isKnown ? families.flatMap(({ data = [] }) => data) : undefined,
    error: families.find(({ error }) => error)?.error ?? null,
  };
}

/** The threads of all the user's families, in the shape that `QueryView` takes. */
export function useThreads() {
  const { http } = useServices();
  const { cache } = useSession();
  const { memberships } = useAccount().me;
  const items = useOutboxItems();
  const lists = useMemo(
    () => memberships.map(({ familyId }) => threadsOf(familyId)),
    [memberships],
  );
  const { saved, error } = useQueries({
    queries: lists.map(list => listQuery<Thread>(http, list)),
    combine: gather,
  });
  const data = useMemo(() => {
    const receipts = lists.flatMap(list => itemsFor(items, list.queryKey));
    return saved && withEdits(saved, receipts);
  }, [saved, lists, items]);

  const refetch = () => lists.forEach(list => cache.refresh(list.queryKey));
  return { data, error, refetch };
}

export function useUnreadTotal(): number {
  const { data = [] } = useThreads();
  return data.reduce((total, thread) => total + unreadIn(thread), 0);
}

/** Keeps each thread's newest page on the phone, so that it opens at once, and offline. */
export function useThreadsAtHand() {
  const { http } = useServices();
  const { client } = useSession().cache;
  const threads = useThreads().data;

  useEffect(() => {
    for (const thread of threads ?? []) {
      const query = messagesQuery(http, refOf(thread));
      const newest = client.getQueryData(query.queryKey)?.pages[0];
      const isBehind = !newest || newest[0]?.id !== thread.lastMessage?.id;
      // Whatever its age, a page that a reconnection has invalidated is fetched too.
      const staleTime = isBehind ? 0 : Infinity;
      void client.prefetchInfiniteQuery({ ...query, staleTime });
    }
  }, [threads, client, http]);
}
