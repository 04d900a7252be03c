import type { FamilySubject } from '@mitaine/contract';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { familyCollection, listQuery } from '../services/collection';
import {
  itemsFor,
  withEdits,
  type Identified,
} from '../services/outbox/effects';
import { firstError } from './loading';
import { useOutboxItems } from './useOutbox';

/**
 * One subject's lists from all the user's families, made one by `merge`, with
 * the edits still in the outbox. `merge` gives nothing while too little has come.
 */
export function useAcrossFamilies<
  Item extends Identified,
  Merged extends Identified,
>(
  subject: FamilySubject,
  merge: (lists: (Item[] | undefined)[]) => Merged[] | undefined,
) {
  const { http } = useServices();
  const { cache } = useSession();
  const { memberships } = useAccount().me;
  const items = useOutboxItems();
  const lists = useMemo(
    () =>
      memberships.map(({ familyId }) => familyCollection(familyId, subject)),
    [memberships, subject],
  );
  const combine = useCallback(
    (families: UseQueryResult<Item[]>[]) => ({
      saved: merge(families.map(({ data }) => data)),
      error: firstError(families),
    }),
    [merge],
  );
  const { saved, error } = useQueries({
    queries: lists.map(list => listQuery<Item>(http, list)),
    combine,
  });
  const data = useMemo(() => {
    const edits = lists.flatMap(list => itemsFor(items, list.queryKey));
    return saved && withEdits(saved, edits);
  }, [saved, lists, items]);
  const refetch = useCallback(
    () => lists.forEach(list => cache.refresh(list.queryKey)),
    [lists, cache],
  );
  return { data, error, refetch };
}
