import type { PairWatchDto, Watch } from '@mitaine/contract';
import { useSession } from '../contexts/SessionContext';
import type { LocalFile } from '../device/parts';
import { fetchMe } from '../services/api/accounts';
import * as api from '../services/api/watches';
import { keys } from '../services/cache/keys';
import { photoEdit } from './useChildEdits';
import { useOnlineWrite } from './useOnlineWrite';
import { watchesOf } from './useWatches';

export const useCheckLabel = () => useOnlineWrite(api.checkLabel).mutateAsync;

/** Without a `familyId`, pairing makes a new family. The photo follows by the outbox. */
export function usePairWatch() {
  const { cache, outbox } = useSession();
  const { mutateAsync } = useOnlineWrite(
    // One attempt, so that if either answer is lost, trying again pairs nothing twice.
    async (http, pairing: PairWatchDto, key) => ({
      watch: await api.pairWatch(http, pairing, key),
      me: await fetchMe(http),
    }),
  );

  return async (pairing: PairWatchDto, photo?: LocalFile) => {
    const { watch, me } = await mutateAsync(pairing);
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
