import { may, RIGHTS, type Me, type MeChangesDto } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { changeMe, fetchMe } from '../services/api/accounts';
import { keys } from '../services/cache/keys';
import { withEdits } from '../services/outbox/effects';
import { useConnection } from './useConnection';
import { useOutboxItems } from './useOutbox';

function familiesWithLostRights(before: Me | undefined, now: Me) {
  return (before?.memberships ?? [])
    .filter(was => {
      const is = now.memberships.find(
        ({ familyId }) => familyId === was.familyId,
      );
      return RIGHTS.some(right => may(was, right) && !may(is, right));
    })
    .map(({ familyId }) => familyId);
}

/** Loads the signed-in user. Screens read the result from `useAccount`. */
export function useMe() {
  const { http } = useServices();
  const { cache } = useSession();
  const edits = useOutboxItems(keys.me);
  const { data, error, refetch } = useQuery({
    queryKey: keys.me,
    async queryFn({ client }) {
      const me = await fetchMe(http);
      // `rights.changed` never reaches a phone that was away.
      familiesWithLostRights(client.getQueryData(keys.me), me).forEach(id =>
        cache.dropFamily(id),
      );
      return me;
    },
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
