import {
  may,
  MINUTE,
  type Command,
  type CommandOutcome,
  type PairWatchDto,
  type Position,
  type Watch,
  type WatchChangesDto,
  type WatchStatus,
} from '@mitaine/contract';
import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { TIMING } from '../config/timing';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { LocalFile } from '../device/parts';
import { fetchMe } from '../services/api/accounts';
import * as api from '../services/api/watches';
import { keys } from '../services/cache/keys';
import { familyCollection, listQuery } from '../services/collection';
import type { Edit } from '../services/outbox/edit';
import { itemsFor, withEdits, type Shown } from '../services/outbox/effects';
import { loadStatus, type LoadStatus } from './loadStatus';
import { useCollectionEdits } from './useCollection';
import { useOnlineWrite } from './useOnlineWrite';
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

const watchesOf = (familyId: string) => familyCollection(familyId, 'watches');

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

export function useChildEdits(child: Child) {
  const { outbox } = useSession();
  const { update } = useCollectionEdits<Watch, WatchChangesDto>(
    watchesOf(child.familyId),
  );
  return {
    update: (changes: WatchChangesDto) =>
      update(child.id, changes, child.childName),
    setPhoto: (file?: LocalFile) => outbox.add(photoEdit(child, file)),
  };
}

const photoEdit = (child: Child, file?: LocalFile): Edit => ({
  label: child.childName,
  write: file ? api.putPhoto(child, file) : api.deletePhoto(child),
  effect: {
    kind: 'update',
    queryKey: watchesOf(child.familyId).queryKey,
    recordId: child.id,
    fields: { photoUrl: file?.uri ?? null },
  },
});

export const useCheckLabel = () => useOnlineWrite(api.checkLabel).mutateAsync;

/** Pairs into the family that the user manages, or else a new one. The photo follows by the outbox. */
export function usePairWatch() {
  const { cache, outbox } = useSession();
  const managed = useAccount().me.memberships.find(one => may(one, 'manage'));

  const { mutateAsync } = useOnlineWrite(
    // One attempt, so that if either answer is lost, trying again pairs nothing twice.
    async (http, pairing: PairWatchDto, key) => ({
      watch: await api.pairWatch(http, pairing, key),
      me: await fetchMe(http),
    }),
  );

  return async (pairing: PairWatchDto, photo?: LocalFile) => {
    const familyId = pairing.familyId ?? managed?.familyId;
    const { watch, me } = await mutateAsync({ ...pairing, familyId });
    if (photo) await outbox.add(photoEdit(watch, photo));
    cache.client.setQueryData<Watch[]>(
      watchesOf(watch.familyId).queryKey,
      (known = []) =>
        known.some(({ id }) => id === watch.id) ? known : [...known, watch],
    );
    cache.client.setQueryData(keys.me, me);
    // The watch may have reported before this phone knew of it.
    cache.refresh(keys.family(watch.familyId));
    return watch;
  };
}

export type LocateState =
  'idle' | 'sending' | 'waiting' | 'answered' | 'unanswered' | 'failed';

/** How far a watch's clock may lag, for its fix to count as taken on request. */
const WATCH_CLOCK_LAG_MS = MINUTE;

function answers(command: Command, position: Position | null) {
  const askedAt = Date.parse(command.createdAt);
  return (
    !!position &&
    Date.parse(position.receivedAt) >= askedAt &&
    Date.parse(position.recordedAt) >= askedAt - WATCH_CLOCK_LAG_MS
  );
}

/** Refresh, and what became of it. Only a new fix is an answer: an ack or a backlog is not. */
export function useLocate(child: Child) {
  const lastPosition = useLastPosition(child);
  const request = useOnlineWrite(api.locateWatch);
  const outcome = request.data ?? request.error;
  const { data: acknowledged } = useQuery<CommandOutcome>({
    queryKey: keys.command(request.data?.id),
    queryFn: skipToken,
  });

  const [expired, setExpired] = useState<typeof outcome>(null);
  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setExpired(outcome), TIMING.locateWithinMs);
    return () => clearTimeout(timer);
  }, [outcome]);

  function currentState(): LocateState {
    if (request.variables?.id !== child.id) return 'idle';
    if (!outcome) return 'sending';
    const isOld = expired === outcome;
    if (!request.data) return isOld ? 'idle' : 'failed';
    if (answers(request.data, lastPosition)) return isOld ? 'idle' : 'answered';
    return isOld || acknowledged?.state === 'failed' ? 'unanswered' : 'waiting';
  }

  const state = currentState();
  return {
    state,
    failure: state === 'failed' ? request.error?.code : undefined,
    locate: () => request.mutate(child),
  };
}
