import { dirname } from 'node:path/posix';
import {
  MessageDto,
  ReceiptDto,
  type Message,
  type Thread,
} from '@mitaine/contract';
import { checked, found, type Routes } from '../routing';
import type { World } from '../world';

/** At first, the admin's thread with the child and the Family group, both empty. */
export function threadsIn(world: World): Thread[] {
  const { familyId, watch } = world;
  const list = world.list<Thread>(`/families/${familyId}/threads`);
  const empty = { familyId, lastMessage: null, readThrough: 0, unreadCount: 0 };
  if (list.length === 0) {
    list.push(
      { ...empty, id: 'child', type: 'child', watchId: watch.id },
      { ...empty, id: 'group', type: 'group', watchId: null },
    );
  }
  return list;
}

/** Adds a message, by default a text from the child. */
export function addMessage(world: World, fields: Partial<Message>): Message {
  const { familyId, watch, me } = world;
  const thread = found(threadsIn(world), fields.threadId ?? 'child');
  const sequence = (thread.lastMessage?.sequence ?? 0) + 1;
  const message: Message = {
    id: `message-${sequence}`,
    familyId,
    threadId: thread.id,
    sequence,
    senderType: 'watch',
    senderId: watch.id,
    senderName: watch.childName,
    kind: 'text',
    body: null,
    mediaPath: null,
    durationS: null,
    width: null,
    height: null,
    callMedia: null,
    state: 'sent',
    createdAt: new Date().toISOString(),
    ...fields,
  };
  thread.lastMessage = message;
  if (message.senderId !== me.id) thread.unreadCount++;
  world
    .list(`/families/${familyId}/threads/${thread.id}/messages`)
    .unshift(message);
  return message;
}

const THREAD = '/families/:familyId/threads/:threadId';

export const threads: Routes = {
  [`GET ${dirname(THREAD)}`]: ({ world, param }) =>
    param('familyId') === world.familyId ? threadsIn(world) : [],

  [`GET ${THREAD}/messages`]: ({ world, path }) => world.list(path),

  [`POST ${THREAD}/messages`]: ({ world, body, param, user }) =>
    addMessage(world, {
      ...checked(MessageDto, body),
      threadId: param('threadId'),
      senderType: 'user',
      senderId: user().id,
      senderName: user().displayName,
    }),

  [`POST ${THREAD}/receipts`]: ({ world, body, param }) => {
    const { sequence: readThrough, read } = checked(ReceiptDto, body);
    const thread = found(threadsIn(world), param('threadId'));
    if (read) Object.assign(thread, { readThrough, unreadCount: 0 });
  },
};
