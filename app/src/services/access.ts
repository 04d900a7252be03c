import { may, RIGHTS, type Me } from '@mitaine/contract';
import { fetchMe } from './api/accounts';
import { keys } from './cache/keys';
import type { ServerCache } from './cache/serverCache';
import type { SessionParts } from './session';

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

const withoutEndedAccess = (me: Me, now: number): Me => ({
  ...me,
  memberships: me.memberships.filter(
    ({ accessUntil }) => !accessUntil || Date.parse(accessUntil) > now,
  ),
});

/**
 * Fetches the user, and empties the phone of each family in which they have lost
 * a right: `rights.changed` never reaches a phone that was away.
 */
export async function checkAccess(
  { http, clock }: SessionParts,
  cache: ServerCache,
): Promise<Me> {
  const known = () => cache.client.getQueryData<Me>(keys.me);
  function narrowTo(me: Me) {
    const lost = familiesWithLostRights(known() ?? me, me);
    lost.forEach(familyId => cache.dropFamily(familyId));
    return lost.length > 0;
  }

  try {
    const me = await fetchMe(http);
    narrowTo(me);
    return me;
  } catch (error) {
    // Staying offline must not prolong a temporary access.
    const before = known();
    const left = before && withoutEndedAccess(before, clock.now());
    if (left && narrowTo(left)) cache.client.setQueryData(keys.me, left);
    throw error;
  }
}
