import type { Me } from '@mitaine/contract';
import { fetchMe } from './api/accounts';
import { keys } from './cache/keys';
import type { ServerCache } from './cache/serverCache';
import type { SessionParts } from './session';

function forgetEndedAccess({ client }: ServerCache, now: number) {
  const me = client.getQueryData<Me>(keys.me);
  if (!me) return;
  const memberships = me.memberships.filter(
    ({ accessUntil }) => !accessUntil || Date.parse(accessUntil) > now,
  );
  if (memberships.length < me.memberships.length) {
    client.setQueryData<Me>(keys.me, { ...me, memberships });
  }
}

/** Fetches the user. Staying offline must not prolong a temporary access. */
export async function checkAccess(
  { http, clock }: SessionParts,
  cache: ServerCache,
): Promise<Me> {
  try {
    return await fetchMe(http);
  } catch (error) {
    forgetEndedAccess(cache, clock.now());
    throw error;
  }
}
