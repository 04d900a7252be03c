import type { Me, Thread } from '@mitaine/contract';
import { keys } from '../cache/keys';
import type { ServerCache } from '../cache/serverCache';
import { threadsOf } from '../threads';
import type { LiveSocket } from './socket';

/** Erases the draft of a thread that the user has lost, with its family or its watch. */
export function followDrafts(_socket: LiveSocket, cache: ServerCache) {
  const { client } = cache;

  function eraseOrphans() {
    const lists = client
      .getQueryData<Me>(keys.me)
      ?.memberships.map(({ familyId }) =>
        client.getQueryData<Thread[]>(threadsOf(familyId).queryKey),
      );
    // A list that has not come yet may hold the thread.
    if (!lists?.every(threads => threads !== undefined)) return;
    const threads = lists.flat();
    client.removeQueries({
      queryKey: keys.drafts,
      predicate: ({ queryKey: [, threadId] }) =>
        !threads.some(({ id }) => id === threadId),
    });
  }

  client.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success')
      eraseOrphans();
  });
}
