import { keys } from '../cache/keys';
import type { ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';

export function followFamilies(socket: LiveSocket, cache: ServerCache) {
  socket.on('family.changed', ({ familyId, subject }) =>
    cache.refresh(keys.subject(familyId, subject)),
  );

  socket.on('account.changed', () => cache.refresh(keys.me));
}
