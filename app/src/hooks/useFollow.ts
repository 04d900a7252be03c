import type { Follow } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { fetchFollow, setFollow } from '../services/api/follow';
import type { WatchRef } from '../services/api/watches';
import { MEMORY_ONLY } from '../services/cache/serverCache';
import { watchCollection } from '../services/collection';
import { useMay } from './useMembership';
import { useOnlineWrite } from './useOnlineWrite';

const keyOf = (watch: WatchRef) => watchCollection(watch, 'follow').queryKey;

/** The Follow under way, if any. It ends on time with no word from the server. */
export function useFollow(watch: WatchRef) {
  const { http, clock } = useServices();
  const { data } = useQuery({
    ...MEMORY_ONLY,
    queryKey: keyOf(watch),
    queryFn: () => fetchFollow(http, watch),
    enabled: useMay(watch.familyId, 'seeLocation'),
    gcTime: 0,
  });
  const untilMs = data?.until ? Date.parse(data.until) : 0;
  const [passedMs, setPassedMs] = useState(0);

  useEffect(() => {
    if (!untilMs) return;
    const timer = setTimeout(() => setPassedMs(untilMs), untilMs - clock.now());
    return () => clearTimeout(timer);
  }, [untilMs, clock]);

  return data && untilMs > passedMs
    ? { untilMs, trail: data.positions }
    : undefined;
}

export function useSetFollow(watch: WatchRef) {
  const { cache } = useSession();
  return useOnlineWrite(setFollow(watch), follow => {
    cache.client.setQueryData<Follow>(keyOf(watch), follow);
    // The first fix can reach the phone before this answer does.
    cache.refresh(keyOf(watch));
  });
}
