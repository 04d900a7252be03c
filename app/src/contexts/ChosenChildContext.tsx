import { useMemo, type PropsWithChildren } from 'react';
import { STORAGE_KEYS } from '../config/storage';
import { usePreference } from '../hooks/usePreference';
import { useChildren, type Child, type Children } from '../hooks/useWatches';
import { useAccount } from './AccountContext';
import { requiredContext } from './requiredContext';

interface ChosenChild extends Children {
  child?: Child;
  choose: (watchId: string) => void;
}

const [ChosenChildContext, useChosenChild] =
  requiredContext<ChosenChild>('ChosenChild');
export { useChosenChild };

export function ChosenChildProvider({ children }: PropsWithChildren) {
  const userId = useAccount().me.id;
  const all = useChildren();
  const [chosenId, choose] = usePreference(STORAGE_KEYS.chosenChild(userId));

  const chosen = useMemo(() => {
    const child =
      all.watches.find(({ id }) => id === chosenId) ?? all.watches[0];
    return { ...all, child, choose };
  }, [all, chosenId, choose]);

  // Otherwise the first child would flash by before the chosen one.
  if (chosenId === undefined) return null;
  return <ChosenChildContext value={chosen}>{children}</ChosenChildContext>;
}
