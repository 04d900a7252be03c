import type { MeChangesDto } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { checkAccess } from '../services/access';
import { changeMe } from '../services/api/accounts';
import { keys } from '../services/cache/keys';
import { withEdits } from '../services/outbox/effects';
import { useConnection } from './useConnection';
import { useOutboxItems } from './useOutbox';

/** Loads the signed-in user. Screens read the result from `useAccount`. */
export function useMe() {
  const services = useServices();
  const { cache } = useSession();
  const edits = useOutboxItems(keys.me);
  const { data, error, refetch } = useQuery({
    queryKey: keys.me,
    queryFn: () => checkAccess(services, cache),
  });
  const me = useMemo(() => data && withEdits([data], edits)[0], [data, edits]);
  return { me, error, reload: () => void refetch() };
}

export function useChangeMe() {
  const { outbox, userId } = useSession();
  return (changes: MeChangesDto, label: string) =>
    outbox.add({
      label,
      write: changeMe(changes),
      effect: {
        kind: 'update',
        queryKey: keys.me,
        recordId: userId,
        fields: changes,
      },
    });
}

/** Whether a change of this field waits for a connection. */
export function useIsHeldUp(field: keyof MeChangesDto) {
  const isWaiting = useOutboxItems(keys.me).some(
    ({ refusal, effect }) => !refusal && field in (effect.fields ?? {}),
  );
  return useConnection() !== 'online' && isWaiting;
}
