import type { Watch } from '@mitaine/contract';
import { keys } from '../cache/keys';
import { MEMORY_ONLY, type ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';

/**
 * Empties the phone of a child whose watch has left its family's list. It goes
 * by the list and not by an event, so it also holds for a phone that was off.
 */
export function followUnpairings(_socket: LiveSocket, cache: ServerCache) {
  const { client } = cache;
  const known = new Map<string, Watch[]>();

  function compare(familyId: string) {
    const watches = client.getQueryData<Watch[]>(
      keys.subject(familyId, 'watches'),
    );
    if (!watches) return;
    const gone = (known.get(familyId) ?? []).filter(
      ({ id }) => !watches.some(watch => watch.id === id),
    );
    known.set(familyId, watches);
    if (gone.length === 0) return;
    client.setQueryData<string[]>(keys.unpairedChildren, (names = []) => [
      ...names,
      ...gone.map(({ childName }) => childName),
    ]);
    cache.dropFamily(familyId);
  }

  const compareAll = () => cache.familyIds().forEach(compare);
  client.setQueryDefaults(keys.unpairedChildren, MEMORY_ONLY);
  compareAll();
  cache.subscribe(compareAll);
}
