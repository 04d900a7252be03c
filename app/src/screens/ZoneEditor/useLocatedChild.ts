import type { Watch } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useServices } from '../../contexts/ServicesContext';
import { watchesOf } from '../../hooks/useWatches';
import { listQuery } from '../../services/collection';

/** A child of this family who has a position: the chosen one if possible. */
export function useLocatedChild(familyId: string) {
  const chosenId = useChosenChild().child?.id;
  const { data: watches = [] } = useQuery(
    listQuery<Watch>(useServices().http, watchesOf(familyId)),
  );
  const located = watches.flatMap(({ id, childName, lastPosition }) =>
    lastPosition ? { id, childName, lastPosition } : [],
  );
  return located.find(({ id }) => id === chosenId) ?? located[0];
}
export type LocatedChild = ReturnType<typeof useLocatedChild>;
