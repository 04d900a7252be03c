import type { Message, Thread } from '@mitaine/contract';
import type { Http } from '../api/client';
import { postReceipt, type ThreadRef } from '../api/messages';
import type { ServerCache } from '../cache/serverCache';
import { withAnswer, type Editable } from '../outbox/effects';
import {
  messagesKey,
  threadsOf,
  unreadIn,
  type MessagePages,
} from '../threads';
import type { LiveSocket } from './socket';

export function followMessages(
  socket: LiveSocket,
  cache: ServerCache,
  { userId, http }: { userId: string; http: Http },
) {
  /** `change` answers nothing when only the server can tell what the thread has become. */
  function patchThread(
    { familyId, threadId }: ThreadRef,
    change: (thread: Thread) => Thread | undefined,
  ) {
    const { queryKey } = threadsOf(familyId);
    const known = cache.client
      .getQueryData<Thread[]>(queryKey)
      ?.find(({ id }) => id === threadId);
    if (!known || !change(known)) return cache.refresh(queryKey);
    cache.patch<Thread[]>(queryKey, threads =>
      threads.map(one => (one.id === threadId && change(one)) || one),
    );
  }

  function confirmDelivery(message: Message) {
    const receipt = { sequence: message.sequence, read: false };
    const { path, body } = postReceipt(message, receipt);
    // If it is lost, the next fetch of the thread does as much.
    http.post(path, body).catch(() => undefined);
  }

  socket.on('message.new', message => {
    const queryKey = messagesKey(message);
    const isMine = message.senderId === userId;
    const effect = { kind: 'create', queryKey, recordId: message.id } as const;
    cache.patch<Editable>(queryKey, data => withAnswer(data, effect, message));
    patchThread(message, thread =>
      message.sequence <= (thread.lastMessage?.sequence ?? 0)
        ? undefined
        : {
            ...thread,
            lastMessage: message,
            unreadCount: unreadIn(thread) + (isMine ? 0 : 1),
          },
    );
    if (!isMine) confirmDelivery(message);
  });

  socket.on('message.state', ({ senderId, sequence, state, ...thread }) =>
    cache.patch<MessagePages>(messagesKey(thread), data => ({
      ...data,
      pages: data.pages.map(page =>
        page.map(message =>
          message.senderId === senderId && message.sequence <= sequence
            ? { ...message, state }
            : message,
        ),
      ),
    })),
  );

  socket.on('thread.read', ({ sequence, ...ref }) =>
    patchThread(ref, thread =>
      sequence < (thread.lastMessage?.sequence ?? 0)
        ? undefined
        : { ...thread, readThrough: sequence, unreadCount: 0 },
    ),
  );

  // Both decide with whom this member has a thread.
  socket.on('family.changed', ({ familyId, subject }) => {
    if (subject === 'watches' || subject === 'contacts') {
      cache.refresh(threadsOf(familyId).queryKey);
    }
  });
}
