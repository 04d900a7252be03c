import type { MediaKind, Message, Thread } from '@mitaine/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { LocalFile } from '../device/parts';
import { postMessage, postReceipt } from '../services/api/messages';
import { keys } from '../services/cache/keys';
import { newId } from '../services/ids';
import {
  messagesKey,
  messagesQuery,
  newestPageOnly,
  refOf,
  threadsOf,
  withUnsent,
  type ShownMessage,
} from '../services/threads';
import { useIsSeen } from './useIsSeen';
import { useOutboxItems } from './useOutbox';

/** A thread's messages, newest first, with those that are still in the outbox. */
export function useMessages({ familyId, id: threadId }: Thread) {
  const { http } = useServices();
  const { cache } = useSession();
  const ref = useMemo(() => ({ familyId, threadId }), [familyId, threadId]);
  const query = useInfiniteQuery(messagesQuery(http, ref));
  const items = useOutboxItems();

  // Otherwise every page once scrolled to would be refetched, and kept on disk.
  useEffect(
    () => () => cache.patch(messagesKey(ref), newestPageOnly),
    [cache, ref],
  );

  const messages = useMemo(
    () => withUnsent(ref, query.data?.pages.flat() ?? [], items),
    [ref, query.data, items],
  );
  return { messages, query };
}

export type Outgoing =
  | { kind: 'text'; body: string }
  | { kind: MediaKind; file: LocalFile; durationS?: number };

/** Resolves once the message is safe in the outbox. */
export function useSendMessage(thread: Thread) {
  const { clock } = useServices();
  const { outbox } = useSession();
  const { me } = useAccount();

  return (outgoing: Outgoing) => {
    const [id, ref, { kind }] = [newId(), refOf(thread), outgoing];
    const body = outgoing.kind === 'text' ? outgoing.body : undefined;
    const media = outgoing.kind === 'text' ? undefined : outgoing;
    const fields: Message = {
      ...ref,
      id,
      kind,
      sequence: 0,
      senderType: 'user',
      senderId: me.id,
      senderName: me.displayName,
      body: body ?? null,
      mediaPath: media?.file.uri ?? null,
      durationS: media?.durationS ?? null,
      width: null,
      height: null,
      callMedia: null,
      state: 'queued',
      createdAt: new Date(clock.now()).toISOString(),
    };
    const queryKey = messagesKey(ref);
    return outbox.add({
      label: null,
      write: postMessage(ref, { id, kind, body }, media?.file),
      effect: { kind: 'create', queryKey, recordId: id, fields },
    });
  };
}

/** Marks what others wrote as read, while this screen is the one that the user sees. */
export function useMarkRead(thread: Thread, messages: ShownMessage[]) {
  const { outbox, userId } = useSession();
  const { familyId, id: threadId, readThrough } = thread;
  const isSeen = useIsSeen();
  const hasUnread = messages.some(
    ({ senderId, sequence }) => senderId !== userId && sequence > readThrough,
  );
  const sequence = messages.find(({ item }) => !item)?.sequence;

  useEffect(() => {
    if (!isSeen || !hasUnread || !sequence) return;
    outbox
      .add({
        label: null,
        expendable: true,
        write: postReceipt({ familyId, threadId }, { sequence, read: true }),
        effect: {
          kind: 'update',
          queryKey: threadsOf(familyId).queryKey,
          recordId: threadId,
          fields: { readThrough: sequence },
        },
      })
      // On a full disk the thread just stays unread.
      .catch(() => undefined);
  }, [isSeen, hasUnread, sequence, outbox, familyId, threadId]);
}

/** What was typed and not sent. It is kept with the cache, so it outlives the screen but not the thread or the sign-in. */
export function useDraft(threadId: string) {
  const { client } = useSession().cache;
  const [draft, setDraft] = useState(
    () => client.getQueryData<string>(keys.draft(threadId)) ?? '',
  );
  function keep(text: string) {
    setDraft(text);
    client.setQueryData(keys.draft(threadId), text);
  }
  return [draft, keep] as const;
}
