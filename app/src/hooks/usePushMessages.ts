import { isRecord, type PushData } from '@mitaine/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useChosenChild } from '../contexts/ChosenChildContext';
import { useDestination } from '../contexts/DestinationContext';
import { useDevice } from '../contexts/DeviceContext';
import { useSession } from '../contexts/SessionContext';
import { destinationOfPush } from '../navigation/pushRoutes';
import { keys } from '../services/cache/keys';

const isOurs = (data: unknown): data is PushData =>
  isRecord(data) &&
  typeof data.type === 'string' &&
  typeof data.familyId === 'string';

/** A push refreshes its family. A tapped one also chooses its child and opens its screen. */
export function usePushMessages() {
  const { push } = useDevice();
  const { cache } = useSession();
  const { memberships } = useAccount().me;
  const { choose } = useChosenChild();
  const { setDestination } = useDestination();
  // It waits here while its family is unknown: the cached account may be behind.
  const lastTap = useRef<PushData>(null);

  const openLastTap = useEffectEvent(() => {
    const data = lastTap.current;
    if (!data || !memberships.some(one => one.familyId === data.familyId))
      return;
    lastTap.current = null;
    if (data.watchId) choose(data.watchId);
    setDestination(destinationOfPush(data));
  });

  useEffect(() => openLastTap(), [memberships]);
  useEffect(
    () =>
      push.onMessage(({ data, tapped }) => {
        if (!isOurs(data)) return;
        cache.refresh(keys.family(data.familyId));
        if (!tapped) return;
        lastTap.current = data;
        openLastTap();
      }),
    [push, cache],
  );
}
