import { isFresh, SECOND } from '@mitaine/contract';
import { useConnection } from './useConnection';
import { useNow } from './useNow';
import { useLastPosition, useWatchStatus, type Child } from './useWatches';

export function useWatchLink(child: Child) {
  const { online, confirmed, battery, lastSeenAt } = useWatchStatus(child);
  // A phone cut off from the server only remembers that the watch was online.
  const isKnown = useConnection() === 'online' && confirmed;
  const reported = online ? 'online' : 'offline';
  return { battery, lastSeenAt, link: isKnown ? reported : 'unknown' } as const;
}

/** What can honestly be said of a watch at this moment. It ages without any event. */
export function useWatchNow(child: Child) {
  const position = useLastPosition(child);
  const now = useNow(5 * SECOND);
  return {
    ...useWatchLink(child),
    now,
    position,
    fresh: !!position && isFresh(Date.parse(position.recordedAt), now),
  };
}
export type WatchNow = ReturnType<typeof useWatchNow>;
