import {
  isLastToHold,
  type FamilyMember,
  type Membership,
  type Watch,
} from '@mitaine/contract';
import { useQueries } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/privacy';
import { keys } from '../services/cache/keys';
import { familyCollection, listQuery } from '../services/collection';
import { firstError } from './loading';
import { useOnlineWrite } from './useOnlineWrite';

/** What becomes of one of the user's families if they delete their account. */
export interface Fate extends Pick<Membership, 'familyId' | 'familyName'> {
  ends: boolean;
  adminsTakeOver: boolean;
  others: FamilyMember[];
  watches: Watch[];
}

export function useFates() {
  const { http } = useServices();
  const { cache } = useSession();
  const { id: userId, memberships } = useAccount().me;
  const listsOf = <Item extends FamilyMember | Watch>(
    subject: 'members' | 'watches',
  ) => ({
    queries: memberships.map(({ familyId }) =>
      listQuery<Item>(http, familyCollection(familyId, subject)),
    ),
  });
  const members = useQueries(listsOf<FamilyMember>('members'));
  const watches = useQueries(listsOf<Watch>('watches'));

  const fates = memberships.map(({ familyId, familyName }, index): Fate => {
    const everyone = members[index]?.data ?? [];
    return {
      familyId,
      familyName,
      ends: isLastToHold(everyone, userId, 'manage'),
      adminsTakeOver: isLastToHold(everyone, userId, 'receiveSos'),
      others: everyone.filter(member => member.userId !== userId),
      watches: watches[index]?.data ?? [],
    };
  });
  const missing = [...members, ...watches].filter(({ data }) => !data);
  return {
    fates,
    isLoaded: missing.length === 0,
    error: firstError(missing),
    refetch: () => cache.refresh(keys.families),
  };
}

export function useDeleteAccount() {
  const services = useServices();
  const session = useSession();
  return useOnlineWrite(api.deleteAccount, () =>
    services.forgetAccount(session),
  ).mutateAsync;
}

export function useUnpair() {
  const { cache } = useSession();
  return useOnlineWrite(api.unpairWatch, (_answer, { id, familyId }) =>
    cache.patch<Watch[]>(keys.subject(familyId, 'watches'), watches =>
      watches.filter(watch => watch.id !== id),
    ),
  ).mutateAsync;
}
