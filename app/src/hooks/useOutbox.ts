import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../contexts/SessionContext';
import { itemsFor } from '../services/outbox/effects';
import { useStore } from './useStore';

/** What waits or was refused, oldest first: all of it, or what concerns one query. */
export function useOutboxItems(queryKey?: QueryKey) {
  const items = useStore(useSession().outbox.items);
  return useMemo(
    () => (queryKey ? itemsFor(items, queryKey) : items),
    [items, queryKey],
  );
}
