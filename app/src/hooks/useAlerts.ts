import {
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/alerts';
import type { Http } from '../services/api/client';
import { alertKeys } from '../services/live/alerts';
import { useOnlineWrite } from './useOnlineWrite';

const summaryQuery = (http: Http, familyId: string) =>
  queryOptions({
    queryKey: alertKeys.summary(familyId),
    queryFn: () => api.fetchAlertSummary(http, familyId),
  });

export function useUnreadAlerts(familyId: string): number {
  return useQuery(summaryQuery(useServices().http, familyId)).data?.unread ?? 0;
}

const gatherOpen = (summaries: UseQueryResult<api.KnownSummary>[]) =>
  summaries.flatMap(({ data }) => data?.openSos ?? []);

/** Each SOS that nobody has acknowledged, in all the user's families. */
export function useOpenSos(): api.KnownAlert[] {
  const { http } = useServices();
  const { memberships } = useAccount().me;
  return useQueries({
    queries: memberships.map(({ familyId }) => summaryQuery(http, familyId)),
    combine: gatherOpen,
  });
}

export function useAlertFeed(familyId: string, { enabled = true } = {}) {
  const { http } = useServices();
  return useInfiniteQuery({
    queryKey: alertKeys.feed(familyId),
    queryFn: ({ pageParam }) => api.fetchAlerts(http, familyId, pageParam),
    initialPageParam: '',
    getNextPageParam: page => page[api.ALERTS_PER_PAGE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    enabled,
  });
}

export function useMarkAlertsRead() {
  const { cache } = useSession();
  return useOnlineWrite(api.markAlertsRead, (_answer, familyId) =>
    cache.refresh(alertKeys.summary(familyId)),
  ).mutate;
}
