import { LIMITS, type Message, type Thread } from '@mitaine/contract';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import type { Http } from './api/client';
import { fetchMessages, type ThreadRef } from './api/messages';
import { keys } from './cache/keys';
import { familyCollection } from './collection';
import type { OutboxItem } from './outbox/edit';
import { itemsFor } from './outbox/effects';

export type MessagePages = InfiniteData<Message[], string | null>;

/** A message on the server or, with its `item`, still in the outbox. */
export type ShownMessage = Message & { item?: OutboxItem };

export const threadsOf = (familyId: string) =>
  familyCollection(familyId, 'threads');

export const refOf = ({ familyId, id }: Thread): ThreadRef => ({
  familyId,
  threadId: id,
});

export const messagesKey = ({ familyId, threadId }: ThreadRef) =>
  keys.subject(familyId, 'messages', threadId);

export const messagesQuery = (http: Http, thread: ThreadRef) =>
  infiniteQueryOptions({
    queryKey: messagesKey(thread),
    queryFn: ({ pageParam }) => fetchMessages(http, thread, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page =>
      page.length < LIMITS.messagesPerPage ? null : page.at(-1)?.id,
  });

export const newestPageOnly = ({ pages }: MessagePages): MessagePages => ({
  pages: [pages.flat().slice(0, LIMITS.messagesPerPage)],
  pageParams: [null],
});

export const unreadIn = ({ lastMessage, readThrough, unreadCount }: Thread) =>
  (lastMessage?.sequence ?? 0) > readThrough ? unreadCount : 0;

/** Newest first: what is still in the outbox, then what the server has, in the server's order. */
export function withUnsent(
  thread: ThreadRef,
  stored: Message[],
  outbox: OutboxItem[],
): ShownMessage[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const unsent = itemsFor(outbox, messagesKey(thread))
    .filter(({ effect }) => !storedIds.has(effect.recordId))
    .map((item): ShownMessage => ({
      ...(item.effect.fields as Message),
      state: item.refusal ? 'failed' : 'queued',
      item,
    }));
  return [
    ...unsent.reverse(),
    ...[...stored].sort((a, b) => b.sequence - a.sequence),
  ];
}
