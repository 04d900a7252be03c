import type { Follow, Position } from '@mitaine/contract';
import type { ServerCache } from '../cache/serverCache';
import { watchCollection } from '../collection';
import type { LiveSocket } from './socket';

/** The trail with this fix in its place, once. */
export const withFix = (trail: Position[], fix: Position) =>
  [...trail.filter(({ id }) => id !== fix.id), fix].sort(
    (a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt),
  );

function extended(follow: Follow, fix: Position): Follow {
  const { startedAt, until, positions } = follow;
  const belongs =
    startedAt && until && fix.recordedAt >= startedAt && fix.recordedAt < until;
  return belongs ? { ...follow, positions: withFix(positions, fix) } : follow;
}

export function followTrails(socket: LiveSocket, cache: ServerCache) {
  socket.on('position.new', fix => {
    for (const familyId of cache.familyIds()) {
      const watch = { familyId, id: fix.watchId };
      cache.patch<Follow>(watchCollection(watch, 'follow').queryKey, follow =>
        extended(follow, fix),
      );
    }
  });
}
