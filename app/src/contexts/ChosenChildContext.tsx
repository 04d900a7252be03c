import type { Membership } from '@mitaine/contract';
import { useMemo, type PropsWithChildren } from 'react';
import { STORAGE_KEYS } from '../config/storage';
import { usePreference } from '../hooks/usePreference';
import { useChildren, type Child, type Children } from '../hooks/useWatches';
import { useAccount } from './AccountContext';
import { requiredContext } from './requiredContext';

interface ChosenChild extends Children {
  watch?: Child;
  /** The user's place in that child's family or, with no watch, in their first. */
  membership?: Membership;
  choose: (watchId: string) => void;
}

const [ChosenChildContext, useChosenChild] =
  requiredContext<ChosenChild>('ChosenChild');
export { useChosenChild };

export function ChosenChildProvider({ children }: PropsWithChildren) {
  const { id: userId, memberships } = useAccount().me;
  const all = useChildren();
  const [chosenId, choose] = usePreference(STORAGE_KEYS.chosenChild(userId));

  const chosen = useMemo(() => {
    const watch =
      all.watches.find(({ id }) => id === chosenId) ?? all.watches[0];
    const membership =
      memberships.find(({ familyId }) => familyId === watch?.familyId) ??
      memberships[0];
    return { ...all, watch, membership, choose };
  }, [all, chosenId, memberships, choose]);

  // Otherwise the first child would flash by before the chosen one.
  if (chosenId === undefined) return null;
  return <ChosenChildContext value={chosen}>{children}</ChosenChildContext>;
}
