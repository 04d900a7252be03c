import {
  dayAfter,
  DAY,
  LIMITS,
  MINUTE,
  readClock,
  type LocalDay,
} from '@mitaine/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { TIMING } from '../config/timing';
import { useServices } from '../contexts/ServicesContext';
import { fetchDay } from '../services/api/history';
import { keys } from '../services/cache/keys';
import { useNow } from './useNow';
import { useQueryInFront } from './useQueryInFront';
import type { Child } from './useWatches';

const DAYS = LIMITS.historyMs / DAY;

/** The watch's last seven local days, oldest first. */
export function useHistoryDays({ clock }: Child) {
  const today = readClock(clock, useNow(MINUTE)).day;
  const days = Array.from({ length: DAYS }, (_, index) =>
    dayAfter(today, index + 1 - DAYS),
  );
  return { today, days };
}

/** Never asked for ahead, since the family's activity log takes each request for a look. */
export function useHistory(child: Child, day: LocalDay, isToday: boolean) {
  const { http } = useServices();
  return useQueryInFront({
    // Under `zones`, since a change to them can rename a stop.
    queryKey: keys.subject(child.familyId, 'zones', 'history', child.id, day),
    queryFn: () => fetchDay(http, child, day),
    // Keeps the map, which is slow to make, from one day to the next.
    placeholderData: keepPreviousData,
    ...(isToday && { refetchInterval: TIMING.staleAfterMs }),
  });
}
