import type { SettingName, SettingSync, SyncState } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { retrySync, type WatchRef } from '../services/api/watches';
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
