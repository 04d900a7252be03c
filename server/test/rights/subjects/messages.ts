import { randomUUID } from 'node:crypto';
import { phoneClip } from '../../clips';
import { ok } from '../../http-client';
import { threadOf } from '../../threads';
import { ADMIN, ANYONE, MEMBERS } from '../people';

const THREAD = '/families/:familyId/threads/:threadId';
const aText = () => ({ id: randomUUID(), kind: 'text', body: 'Allô' });
const adminThread = (family, type) => threadOf(family.admin, family, type);
const write = type => async family =>
  ok((await adminThread(family, type)).write('Allô'));

const recordsIn = type => ({
  threadId: async family => (await adminThread(family, type)).id,
  async file(family) {
    const thread = await adminThread(family, type);
    const { mediaPath } = await ok(thread.upload('voice', await phoneClip(1)));
    return mediaPath.split('/').at(-1);
  },
});

/** Everyone has the group; the admin's thread with the child is the admin's alone. */
const inBothThreads = (more = () => ({})) => [
  { allow: MEMBERS, records: recordsIn('group'), ...more('group') },
  { allow: ADMIN, hidden: true, records: recordsIn('child'), ...more('child') },
];

/** No user's token stands for a watch's credentials. */
const WATCH_ONLY = { allow: ANYONE, status: 401, records: recordsIn('child') };

export const routes = {
  'GET /families/:familyId/threads': { allow: MEMBERS },
  [`POST ${THREAD}/messages`]: inBothThreads(() => ({ body: aText })),
  [`GET ${THREAD}/messages`]: inBothThreads(),
  [`GET ${THREAD}/media/:file`]: inBothThreads(),
  [`POST ${THREAD}/receipts`]: inBothThreads(() => ({
    body: () => ({ sequence: 1, read: true }),
  })),
  'POST /watch/messages': WATCH_ONLY,
  'GET /watch/threads/:threadId/media/:file': WATCH_ONLY,
};

export const requests = {
  'message.send': inBothThreads(type => ({
    given: family => adminThread(family, type),
    body: (_family, thread) => ({ ...aText(), threadId: thread.id }),
  })),
};

async function readInGroup(family) {
  const { sequence } = await write('group')(family);
  const thread = await threadOf(family.withLocation, family, 'group');
  await thread.receipt(sequence, true);
}

export const events = {
  'message.new': [
    { heardBy: MEMBERS, cause: write('group') },
    { heardBy: ADMIN, cause: write('child') },
  ],
  'message.state': {
    heardBy: MEMBERS.filter(name => name !== 'withLocation'),
    cause: readInGroup,
  },
  'thread.read': { heardBy: ['withLocation'], cause: readInGroup },
};
