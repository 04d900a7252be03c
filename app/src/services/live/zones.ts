import type { ZoneState } from '@mitaine/contract';
import { zoneStatesOf } from '../api/zones';
import type { ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';

export function followZones(socket: LiveSocket, cache: ServerCache) {
  socket.on('zone.crossed', ({ familyId, ...crossed }) =>
    cache.patch<ZoneState[]>(zoneStatesOf(familyId).queryKey, states => [
      ...states.filter(
        ({ watchId, zoneId }) =>
          watchId !== crossed.watchId || zoneId !== crossed.zoneId,
      ),
      crossed,
    ]),
  );
}
