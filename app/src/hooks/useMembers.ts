import type { FamilyMember } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/members';
import { keys } from '../services/cache/keys';
import { familyCollection, listQuery } from '../services/collection';
import { useOnlineWrite } from './useOnlineWrite';

const membersOf = (familyId: string) => familyCollection(familyId, 'members');

export const useMembers = (familyId: string) =>
  useQuery(listQuery<FamilyMember>(useServices().http, membersOf(familyId)));

export function useChangeMember(member: api.MemberRef) {
  const { cache } = useSession();
  return useOnlineWrite(api.changeMember(member), changed =>
    cache.patch<FamilyMember[]>(membersOf(member.familyId).queryKey, all =>
      all.map(one => (one.userId === changed.userId ? changed : one)),
    ),
  );
}

/** Removes a member or, given the user's own membership, leaves. */
export function useRemoveMember() {
  const { cache } = useSession();
  return useOnlineWrite(api.removeMember, (_answer, { familyId, userId }) => {
    cache.patch<FamilyMember[]>(membersOf(familyId).queryKey, all =>
      all.filter(one => one.userId !== userId),
    );
    cache.refresh(keys.me);
  });
}
