import type { Thread } from '@mitaine/contract';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { messagesQuery, refOf, unreadIn } from '../services/threads';
import { useAcrossFamilies } from './useAcrossFamilies';

const threadsIn = (families: (Thread[] | undefined)[]) =>
  families.some(Boolean)
    ? families.flatMap((threads = []) => threads)
    : undefined;

/** The threads of all the user's families, in the shape that `QueryView` takes. */
export const useThreads = () => useAcrossFamilies('threads', threadsIn);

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
