import type { Watch, WatchStatus } from '@mitaine/contract';
import {
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/watches';
import { familyCollection, listQuery } from '../services/collection';
import { itemsFor, withEdits, type Shown } from '../services/outbox/effects';
import { loadStatus, type LoadStatus } from './loadStatus';
import { useOutboxItems } from './useOutbox';

type Live = WatchStatus & Pick<Watch, 'lastPosition'>;

/** A watch less what changes by the minute, so that a fix redraws only what shows it. */
export type Child = Shown<Omit<Watch, keyof Live>>;

/** Enough of a child to draw them. */
export type ChildFace = Pick<
  Child,
  'id' | 'familyId' | 'childName' | 'photoUrl'
>;

export interface Children {
  watches: Child[];
  status: LoadStatus;
  reload: () => void;
}

const SILENT: Live = {
  online: false,
  battery: null,
  lastSeenAt: null,
  lastPosition: null,
};

export const watchesOf = (familyId: string) =>
  familyCollection(familyId, 'watches');

const withoutLive = ({
  online,
  battery,
  lastSeenAt,
  lastPosition,
  ...child
}: Watch) => child;

function gather(families: UseQueryResult<Watch[]>[]) {
  const saved: Child[] = families.flatMap(({ data = [] }) =>
    data.map(withoutLive),
  );
  const unready = families.map(loadStatus).find(status => status !== 'ready');
  const status: LoadStatus = unready && saved.length === 0 ? unready : 'ready';
  return { saved, status };
}

/** The children of all the user's families. Screens read them from `useChosenChild`. */
export function useChildren(): Children {
  const { http } = useServices();
  const { cache } = useSession();
  const { memberships } = useAccount().me;
  const items = useOutboxItems();
  const lists = useMemo(
    () => memberships.map(({ familyId }) => watchesOf(familyId)),
    [memberships],
  );
  const { saved, status } = useQueries({
    queries: lists.map(list => listQuery<Watch>(http, list)),
    combine: gather,
  });

  return useMemo(() => {
    const edits = lists.flatMap(list => itemsFor(items, list.queryKey));
    return {
      watches: withEdits(saved, edits),
      status,
      reload: () => lists.forEach(list => cache.refresh(list.queryKey)),
    };
  }, [saved, status, items, lists, cache]);
}

/** Renders again only when what `pick` takes has changed. */
function useLive<Part>(child: api.WatchRef, pick: (live: Live) => Part): Part {
  const { data = pick(SILENT) } = useQuery({
    ...listQuery<Watch>(useServices().http, watchesOf(child.familyId)),
    select: watches =>
      pick(watches.find(({ id }) => id === child.id) ?? SILENT),
  });
  return data;
}

export const useLastPosition = (child: api.WatchRef) =>
  useLive(child, live => live.lastPosition);

/** Unless `confirmed`, `online` tells only what was true when the phone last heard. */
export function useWatchStatus(child: Child) {
  const { cache } = useSession();
  const confirmed = useSyncExternalStore(cache.subscribe, () =>
    cache.isConfirmed(watchesOf(child.familyId).queryKey),
  );
  const status = useLive(child, ({ online, battery, lastSeenAt }) => ({
    online,
    battery,
    lastSeenAt,
  }));
  return { ...status, confirmed };
}
