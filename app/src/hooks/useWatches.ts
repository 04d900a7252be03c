import type { Watch, WatchStatus } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/watches';
import { familyCollection, listQuery } from '../services/collection';
import { type Shown } from '../services/outbox/effects';
import type { Loading } from './loading';
import { useAcrossFamilies } from './useAcrossFamilies';

type Live = WatchStatus & Pick<Watch, 'lastPosition'>;

/** A watch less what changes by the minute, so that a fix redraws only what shows it. */
export type Child = Shown<Omit<Watch, keyof Live>>;

/** Enough of a child to draw them. */
export type ChildFace = Pick<
  Child,
  'id' | 'familyId' | 'childName' | 'photoUrl'
>;

export interface Children extends Loading {
  watches: Child[];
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

/** "No watch" is only true once every family has said so. */
function childrenIn(families: (Watch[] | undefined)[]) {
  const children = families.flatMap((watches = []) => watches.map(withoutLive));
  return children.length > 0 || families.every(Boolean) ? children : undefined;
}

/** The children of all the user's families. Screens read them from `useChosenChild`. */
export function useChildren(): Children {
  const { data, error, refetch } = useAcrossFamilies('watches', childrenIn);
  return useMemo(
    () => ({ watches: data ?? [], isLoaded: !!data, error, refetch }),
    [data, error, refetch],
  );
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
