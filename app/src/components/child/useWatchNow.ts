import { isFresh, SECOND } from '@mitaine/contract';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useLiveWatch, type Child } from '../../hooks/useWatches';

/** What can honestly be said of a watch at this moment. It ages without any event. */
export function useWatchNow(child: Child) {
  const {
    online,
    restored,
    battery,
    lastSeenAt,
    lastPosition: position,
  } = useLiveWatch(child);
  const connection = useConnection();
  const now = useNow(5 * SECOND);
  const reported = online ? 'online' : 'offline';
  return {
    now,
    battery,
    lastSeenAt,
    position,
    fresh: !!position && isFresh(Date.parse(position.recordedAt), now),
    // A phone cut off from the server only remembers that the watch was online.
    link: connection === 'online' && !restored ? reported : 'unknown',
  } as const;
}
export type WatchNow = ReturnType<typeof useWatchNow>;
