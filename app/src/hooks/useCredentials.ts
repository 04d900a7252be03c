import type { SignIn } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/accounts';
import { keys } from '../services/cache/keys';
import { useOnlineWrite } from './useOnlineWrite';

export const useResendConfirmation = () =>
  useOnlineWrite<void, void>(api.resendConfirmation);

export function useChangeEmail() {
  const { cache } = useSession();
  return useOnlineWrite(api.changeEmail, me =>
    cache.client.setQueryData(keys.me, me),
  );
}

export function useChangePassword() {
  const { cache } = useSession();
  return useOnlineWrite(api.changePassword, () =>
    cache.patch<SignIn[]>(keys.signIns, all => all.filter(one => one.current)),
  );
}

export function useSignIns() {
  const { http } = useServices();
  // No event tells of a new sign-in.
  return useQuery({
    queryKey: keys.signIns,
    queryFn: () => api.fetchSignIns(http),
    staleTime: 0,
  });
}

export function useEndSignIn() {
  const { cache } = useSession();
  return useOnlineWrite(api.endSignIn, (_answer, id) =>
    cache.patch<SignIn[]>(keys.signIns, all =>
      all.filter(one => one.id !== id),
    ),
  );
}
