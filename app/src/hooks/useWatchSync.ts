import {
  LIMITS,
  type CommandOutcome,
  type SettingName,
  type SettingSync,
  type SyncState,
} from '@mitaine/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { retrySync, ringWatch, type WatchRef } from '../services/api/watches';
import { keys } from '../services/cache/keys';
import { listQuery, watchCollection } from '../services/collection';
import { useOnlineWrite } from './useOnlineWrite';
import { useOutboxItems } from './useOutbox';

const WORST_FIRST: SyncState[] = ['failed', 'pending', 'synced'];

/** Whether every change to one setting, or to all, is on the watch. Undefined until known. */
export function useSyncState(watch: WatchRef, setting?: SettingName) {
  const { data = [] } = useQuery(
    listQuery<SettingSync>(useServices().http, watchCollection(watch, 'sync')),
  );
  const asked = data.filter(({ id }) => !setting || id === setting);
  return WORST_FIRST.find(state => asked.some(one => one.syncState === state));
}

/** Whether an edit of this watch has yet to leave the phone. */
export const useHasUnsentEdits = (watch: WatchRef) =>
  useOutboxItems().some(
    ({ write, refusal }) => !refusal && write.path.includes(watch.id),
  );

export function useRetrySync(watch: WatchRef) {
  const { cache } = useSession();
  const { mutate, error } = useOnlineWrite(retrySync, () =>
    cache.refresh(watchCollection(watch, 'sync').queryKey),
  );
  return { retry: () => mutate(watch), failure: error?.code };
}

/** Ring, and what became of it. Only the watch's own ack says that it rings. */
export function useRing(watch: WatchRef) {
  const {
    mutate,
    reset,
    data: command,
    error,
    isPending,
  } = useOnlineWrite(ringWatch);
  const { data: outcome } = useQuery<CommandOutcome>({
    queryKey: keys.command(command?.id),
    queryFn: skipToken,
  });
  const state = (outcome ?? command)?.state;

  useEffect(() => {
    if (state !== 'synced') return;
    const timer = setTimeout(reset, LIMITS.findRingMs);
    return () => clearTimeout(timer);
  }, [state, reset]);

  return {
    state,
    sending: isPending,
    failure: error?.code,
    ring: () => mutate(watch),
  };
}
