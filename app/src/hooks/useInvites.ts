import type { Invite, Watch } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useChosenChild } from '../contexts/ChosenChildContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { fetchMe } from '../services/api/accounts';
import { fetchList } from '../services/api/collections';
import * as api from '../services/api/members';
import { keys } from '../services/cache/keys';
import { MEMORY_ONLY } from '../services/cache/serverCache';
import { familyCollection, listQuery } from '../services/collection';
import { useMay } from './useMembership';
import { useOnlineWrite } from './useOnlineWrite';

const invitesOf = (familyId: string) => familyCollection(familyId, 'invites');

/** Only an admin's phone asks for them. */
export const useInvites = (familyId: string) =>
  useQuery({
    ...listQuery<Invite>(useServices().http, invitesOf(familyId)),
    enabled: useMay(familyId, 'manage'),
  });

export function useInviteWrites(familyId: string) {
  const { cache } = useSession();
  const replace = ({ email }: Invite, ...successor: Invite[]) =>
    cache.patch<Invite[]>(invitesOf(familyId).queryKey, all => [
      ...all.filter(one => one.email !== email),
      ...successor,
    ]);
  const keep = (sent: Invite) => replace(sent, sent);
  return {
    send: useOnlineWrite(api.sendInvite(familyId), keep),
    resend: useOnlineWrite(api.resendInvite, keep),
    cancel: useOnlineWrite(api.cancelInvite, (_answer, gone) => replace(gone)),
  };
}

/** What an invitation grants, or why it cannot be accepted. */
export function useInviteOffer(token: string) {
  const { http } = useServices();
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: keys.inviteOffer(token),
    queryFn: () => api.checkInvite(http, token),
    gcTime: 0,
  });
}

/** Joins the family and chooses its first child. The map then shows by itself. */
export function useAcceptInvite() {
  const { cache } = useSession();
  const { choose } = useChosenChild();
  const { invitation } = useServices();
  // One attempt, so that if any answer is lost, trying again finds no used invitation.
  return useOnlineWrite(async (http, token: string, key) => {
    const { familyId } = await api.acceptInvite(http, token, key);
    invitation.forget();
    const [me, [child]] = await Promise.all([
      fetchMe(http),
      fetchList<Watch>(http, familyCollection(familyId, 'watches').path),
    ]);
    if (child) choose(child.id);
    cache.client.setQueryData(keys.me, me);
  });
}
