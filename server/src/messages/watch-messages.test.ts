import { randomUUID } from 'node:crypto';
import { hum, snapshot } from '@mitaine/dev/watch/sample-media';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, stockWatch } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { threadOf, watchRoutes } from '../../test/threads';
import { connectWatch } from '../../test/watch-client';
import {
  aContact,
  addTo,
  advanceTo,
  aSchedule,
} from '../../test/watch-settings';
import { localTime } from '../watches/local-time';
import { ThreadNotes } from './thread-notes';

const server = useServer();

async function parentAndChild() {
  const family = await newFamily(server);
  return { ...family, thread: await threadOf(family.admin, family) };
}

const confirm = (link, { threadId, sequence }) =>
  link.send('message.delivered', { threadId, sequence });

const messagesOn = link =>
  link.received.filter(({ type }) => type === 'message.new');

it('is delivered only once the watch says so, and is sent on each link until then', async () => {
  const { admin, watch, thread } = await parentAndChild();
  const phone = await connectPhone(server, admin);
  const first = await connectWatch(server, watch);
  const { id } = await ok(thread.write('On soupe!'));
  const frame = {
    id,
    body: 'On soupe!',
    senderId: admin.id,
    senderName: 'Camille',
  };
  expect(await first.next('message.new')).toMatchObject(frame);

  const stranger = await connectWatch(server, (await newFamily(server)).watch);
  const second = await connectWatch(server, watch);
  const again = await second.next('message.new');
  await confirm(stranger, again);
  expect(await thread.page()).toMatchObject([{ state: 'sent' }]);

  await confirm(second, again);
  expect(await phone.next('message.state')).toMatchObject({
    id,
    state: 'delivered',
  });
  await ok(thread.write('Next'));
  const third = await connectWatch(server, watch);
  expect((await third.next('message.new')).body).toBe('Next');
});

it('sends a whole backlog in order with no confirmation, ahead of what is written meanwhile on another server', async () => {
  const { watch, thread } = await parentAndChild();
  const texts = Array.from({ length: 50 }, (_, n) => `Message ${n}`);
  for (const text of texts.slice(0, 45)) await ok(thread.write(text));
  const other = await server.another();
  const link = await connectWatch(other, watch);
  for (const text of texts.slice(45)) await ok(thread.write(text));

  for (const text of texts) {
    expect((await link.next('message.new')).body).toBe(text);
  }
  expect(messagesOn(link)).toHaveLength(50);
  await other.stop();
});

it('keeps from the child what waited from someone who is no longer a contact', async () => {
  const family = await parentAndChild();
  const { admin, watch, thread } = family;
  const sitter = await addMember(server, family);
  const contact = aContact({ userId: sitter.id });
  const { id } = await addTo(family, 'contacts', contact);
  await ok((await threadOf(sitter, family)).write('Rejoins-moi au parc'));
  await ok(admin.delete(`${watch.path}/contacts/${id}`));
  await ok(thread.write('Rentre à la maison'));

  const link = await connectWatch(server, watch);

  await confirm(link, await link.next('message.new'));
  expect(messagesOn(link)).toMatchObject([{ senderId: admin.id }]);
  await addTo(family, 'contacts', contact);
  expect((await link.next('message.new')).senderId).toBe(sitter.id);
});

it("stores the watch's message once, and refuses one without blocking the next", async () => {
  const family = await newFamily(server);
  const { admin, watch } = family;
  const notAContact = await addMember(server, family);
  const phone = await connectPhone(server, admin);
  const link = await connectWatch(server, watch);
  const text = {
    id: 'V1StGXR8_Z5jdHi6B-myT',
    to: admin.id,
    kind: 'text',
    body: 'Allô',
  };

  const answers = await Promise.all(
    [
      { ...text, id: 'a', to: notAContact.id },
      { ...text, id: 'b', to: (await newFamily(server)).admin.id },
      { ...text, id: 'c', body: '' },
      { id: 'd', to: admin.id, kind: 'photo' },
      text,
      text,
    ].map(frame => link.send('message.send', frame)),
  );

  expect(answers.map(({ type, code }) => code ?? type)).toEqual([
    'unknown_recipient',
    'unknown_recipient',
    'invalid_frame',
    'invalid_frame',
    'ack',
    'ack',
  ]);
  expect(await phone.received('message.new')).toMatchObject([
    { id: text.id, body: 'Allô', senderType: 'watch', senderId: watch.id },
  ]);
});

it("carries media over HTTP, under the watch's own credentials", async () => {
  const family = await parentAndChild();
  const { admin, watch, thread } = family;
  const routes = watchRoutes(server, watch);
  const link = await connectWatch(server, watch);
  await ok(thread.upload('voice', hum(2)));
  const { mediaPath } = await link.next('message.new');
  expect(await ok(routes.download(mediaPath))).toEqual(hum(2));

  const group = await threadOf(admin, family, 'group');
  await ok(group.upload('voice', hum(1), 'adults'));
  for (const [who, path, status] of [
    [{ ...watch, secret: 'wrong' }, mediaPath, 401],
    [await stockWatch(server), mediaPath, 404],
    [(await newFamily(server)).watch, mediaPath, 404],
    [watch, `/watch/threads/${group.id}/media/adults.wav`, 404],
  ]) {
    expect((await watchRoutes(server, who).download(path)).status).toBe(status);
  }
  expect((await admin.get(mediaPath)).status).toBe(401);

  await ok(routes.upload(admin.id, 'photo', await snapshot(), 'snowman'));
  await ok(routes.upload(admin.id, 'photo', await snapshot(), 'snowman'));
  expect(await thread.page()).toMatchObject([
    { id: 'snowman', kind: 'photo', senderType: 'watch' },
    { kind: 'voice' },
  ]);
});

it('notes a missed call once, for the phone alone', async () => {
  const { id: familyId, admin, watch, thread } = await parentAndChild();
  const call = {
    familyId,
    watchId: watch.id,
    userId: admin.id,
    media: 'video',
  };
  for (const initiator of ['watch', 'user']) {
    const missed = { ...call, id: randomUUID(), initiator };
    await server.get(ThreadNotes).missedCall(missed);
    await server.get(ThreadNotes).missedCall(missed);
  }
  await ok(thread.write('Rappelle-moi'));

  expect(await thread.page()).toMatchObject([
    { kind: 'text' },
    { kind: 'missed_call', senderType: 'user' },
    { kind: 'missed_call', senderType: 'watch', callMedia: 'video' },
  ]);
  expect((await thread.summary()).unreadCount).toBe(1);
  const link = await connectWatch(server, watch);
  expect((await link.next('message.new')).kind).toBe('text');
});

describe('in class, a message waits and its sender is told until when', () => {
  it.each([
    ['class ends', ({ watch }) => advanceTo(server, watch, '15:30')],
    [
      'class mode is switched off',
      ({ admin, watch }) =>
        ok(admin.patch(watch.path, { classModeEnabled: false })),
    ],
    [
      'an SOS lifts it',
      (_, link) => link.send('sos', { pressedAt: server.clock.ago(0) }),
    ],
  ])('it goes when %s', async (_, release) => {
    const family = await parentAndChild();
    const { watch, thread } = family;
    await addTo(family, 'class-schedules', aSchedule());
    await advanceTo(server, watch, '09:00');
    const link = await connectWatch(server, watch);

    const { heldUntil } = await ok(thread.write('Bonne journée'));
    expect(localTime(new Date(heldUntil), watch.timeZone).format('HH:mm')).toBe(
      '15:30',
    );
    await expect
      .poll(() =>
        server.sql(
          `select from pgboss.job where name = 'messages-after-class' and data->>'watchId' = $1`,
          [watch.id],
        ),
      )
      .not.toEqual([]);
    expect(messagesOn(link)).toEqual([]);

    await release(family, link);
    expect((await link.next('message.new')).body).toBe('Bonne journée');
  });
});
