import type { Position, Watch } from '@mitaine/contract';
import { keys } from '../cache/keys';
import type { ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';

const isOlder = (position: Position, other: Position | null) =>
  !!other && Date.parse(position.recordedAt) < Date.parse(other.recordedAt);

export function followWatches(socket: LiveSocket, cache: ServerCache) {
  function patchWatch(watchId: string, change: (watch: Watch) => Watch) {
    for (const familyId of cache.familyIds()) {
      cache.patch<Watch[]>(keys.subject(familyId, 'watches'), watches =>
        watches.map(watch => (watch.id === watchId ? change(watch) : watch)),
      );
    }
  }

  socket.on('position.new', position =>
    patchWatch(position.watchId, watch =>
      isOlder(position, watch.lastPosition)
        ? watch
        : { ...watch, lastPosition: position },
    ),
  );

  socket.on('watch.status', ({ watchId, ...status }) =>
    patchWatch(watchId, watch => ({ ...watch, ...status })),
  );

  socket.on('command.ack', command =>
    cache.client.setQueryData(keys.command(command.id), command),
  );
}
