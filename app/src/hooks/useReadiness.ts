import { may, SECOND, type SosPractice } from '@mitaine/contract';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/readiness';
import { keys } from '../services/cache/keys';
import { familyCollection, listQuery } from '../services/collection';
import { useOnlineWrite } from './useOnlineWrite';
import { useQueryInFront } from './useQueryInFront';

const practicesOf = (familyId: string) =>
  familyCollection(familyId, 'sos-test');

/** Asked for again while its screen is in front: no event tells of a change on another's phone. */
export function useReadiness(familyId: string) {
  const { http } = useServices();
  return useQueryInFront({
    queryKey: keys.subject(familyId, 'sos-readiness'),
    queryFn: () => api.fetchReadiness(http, familyId),
    refetchInterval: 5 * SECOND,
  });
}

/** The family's latest practice, as a list of one or none. */
export const usePractices = (familyId: string) =>
  useQuery(listQuery<SosPractice>(useServices().http, practicesOf(familyId)));

export const awaits = (practice: SosPractice, userId: string) =>
  practice.recipients.some(one => one.userId === userId && !one.confirmedAt);

/** The practices under way that this user has yet to confirm, in all their families. */
export function useAwaitingPractices(now: number): SosPractice[] {
  const { http } = useServices();
  const { id, memberships } = useAccount().me;
  return useQueries({
    queries: memberships
      .filter(membership => may(membership, 'receiveSos'))
      .map(one => listQuery<SosPractice>(http, practicesOf(one.familyId))),
  })
    .flatMap(({ data }) => data ?? [])
    .filter(one => awaits(one, id) && Date.parse(one.endsAt) > now);
}

function useLearnPractice() {
  const { cache } = useSession();
  return (practice: SosPractice) => {
    const { queryKey } = practicesOf(practice.familyId);
    cache.client.setQueryData(queryKey, [practice]);
    cache.refresh(queryKey);
  };
}

export const useStartPractice = () =>
  useOnlineWrite(api.startPractice, useLearnPractice());

export const useConfirmPractice = () =>
  useOnlineWrite(api.confirmPractice, useLearnPractice());
