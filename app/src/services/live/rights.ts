import { may, RIGHTS, type Me } from '@mitaine/contract';
import { keys } from '../cache/keys';
import type { ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';

function familiesWithLostRights(before: Me, now: Me) {
  return before.memberships
    .filter(was => {
      const is = now.memberships.find(
        ({ familyId }) => familyId === was.familyId,
      );
      return RIGHTS.some(right => may(was, right) && !may(is, right));
    })
    .map(({ familyId }) => familyId);
}

/**
 * Empties the phone of each family in which the user has lost a right. The event
 * never reaches a phone that was away, so any answer that holds the user counts too.
 */
export function followRights(socket: LiveSocket, cache: ServerCache) {
  let known = cache.client.getQueryData<Me>(keys.me);

  cache.subscribe(() => {
    const me = cache.client.getQueryData<Me>(keys.me);
    if (!me || me === known) return;
    const lost = familiesWithLostRights(known ?? me, me);
    known = me;
    lost.forEach(familyId => cache.dropFamily(familyId));
  });

  socket.on('rights.changed', ({ familyId }) => {
    cache.dropFamily(familyId);
    cache.refresh(keys.me);
  });
}
