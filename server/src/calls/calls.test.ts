import { createHmac } from 'node:crypto';
import { LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { describe, expect, test } from 'vitest';
import { anOffer, callingFamily } from '../../test/calls';
import { ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import { addTo, advanceTo, aSchedule } from '../../test/watch-settings';

const server = useServer();

describe('a call', () => {
  test('rings, is answered, carries signals and ends, across two servers', async () => {
    const other = await server.another();
    const { admin, watch, phone, link, ringWatch } = await callingFamily(
      server,
      other,
    );

    const call = await ringWatch(phone, 'video');
    const callId = call.id;
    expect(call).toMatchObject({
      watchId: watch.id,
      userId: admin.id,
      initiator: 'user',
      media: 'video',
      state: 'ringing',
      iceServers: [],
    });
    expect((await link.next('call.ring')).call).toEqual(call);

    await link.send('call.accept', { callId });
    expect((await phone.next('call.accept')).state).toBe('active');

    // Longer than a PostgreSQL notification, as a real offer can be.
    const offer = anOffer(callId, { sdp: 'a=line\r\n'.repeat(2000) });
    await phone.request('call.signal', offer);
    expect(await link.next('call.signal')).toMatchObject(offer);
    const answer = anOffer(callId, { kind: 'answer' });
    await link.send('call.signal', answer);
    expect(await phone.next('call.signal')).toEqual(answer);

    await link.send('call.end', { callId });
    expect(await phone.next('call.end')).toMatchObject({
      state: 'ended',
      ending: 'hung_up',
      iceServers: [],
    });
    await other.stop();
  });

  test('gives both parties credentials for the relay that last ten minutes', async () => {
    const { phone, link, talk } = await callingFamily(server);
    await talk();
    const calls = [
      await phone.next('call.accept'),
      (await link.next('call.accept')).call,
    ];
    for (const { iceServers, channel } of calls) {
      const [{ urls, username, credential }] = iceServers;
      const [expiry, name] = username.split(':');
      expect([urls, name]).toEqual([[server.environment.TURN_URLS], channel]);
      expect((expiry * SECOND - server.clock.now()) / MINUTE).toBeCloseTo(
        10,
        0,
      );
      expect(credential).toBe(
        createHmac('sha1', server.environment.TURN_SECRET)
          .update(username)
          .digest('base64'),
      );
    }
  });

  test('that the child declines is rejected, and frees the watch', async () => {
    const { phone, link, ringWatch, relative } = await callingFamily(server);
    const second = await relative({});
    const { id: callId } = await ringWatch();
    expect((await ringWatch(second.phone)).code).toBe('watch_busy');

    await link.send('call.end', { callId });

    expect((await phone.next('call.end')).state).toBe('rejected');
    expect((await ringWatch(second.phone)).state).toBe('ringing');
  });

  test('waits 30 seconds for a watch that is out of reach', async () => {
    const { admin, watch, phone, link, ringWatch } =
      await callingFamily(server);
    await link.close();
    const { id } = await ringWatch();

    await server.advance(20 * SECOND);
    const back = await connectWatch(server, watch);
    expect((await back.next('call.ring')).call.id).toBe(id);
    expect(await phone.received('call.end')).toEqual([]);

    await server.advance(10 * SECOND);
    expect(await phone.next('call.end')).toMatchObject({
      state: 'missed',
      ending: 'no_answer',
    });
    expect((await back.send('call.accept', { callId: id })).code).toBe(
      'wrong_call_state',
    );
    expect(await server.pushesTo(admin)).toEqual([]);
  });

  test('from the child is pushed, waits for an app that opens, and is then missed', async () => {
    const { admin, path, watch, ringPhone } = await callingFamily(server);
    const callId = await ringPhone('video');

    const [ringing] = await server.pushesTo(admin);
    expect(ringing).toMatchObject({
      title: 'Léa is calling',
      priority: 'high',
      tone: 'call',
    });
    expect(ringing.data).toEqual({
      type: 'call',
      callId,
      watchId: watch.id,
      familyId: watch.familyId,
    });
    expect(await ok(admin.get('/me/incoming-calls'))).toMatchObject([
      { id: callId },
    ]);

    await ok(admin.patch('/me', { language: 'fr' }));
    await server.advance(LIMITS.callRingMs);

    expect((await server.pushesTo(admin)).slice(1)).toMatchObject([
      { title: 'Appel vidéo manqué', collapseKey: ringing.collapseKey },
    ]);
    expect(await ok(admin.get('/me/incoming-calls'))).toEqual([]);
    const threads = await ok(admin.get(`${path}/threads`));
    const thread = threads.find(({ watchId }) => watchId === watch.id);
    expect(
      await ok(admin.get(`${path}/threads/${thread.id}/messages`)),
    ).toMatchObject([
      { kind: 'missed_call', senderType: 'watch', callMedia: 'video' },
    ]);
  });
});

describe('who may call', () => {
  test('only a linked contact with the matching flag, in both directions', async () => {
    const { link, ringWatch, relative } = await callingFamily(server);
    const stranger = await callingFamily(server);
    const refused = [
      [await relative(), 'voice', 'forbidden'],
      [await relative({}), 'video', 'forbidden'],
      [
        await relative({ allowVoice: false, allowVideo: true }),
        'voice',
        'forbidden',
      ],
      [{ user: stranger.admin, phone: stranger.phone }, 'voice', 'not_found'],
    ];
    for (const [{ user, phone }, media, code] of refused) {
      expect((await ringWatch(phone, media)).code).toBe(code);
      expect(
        await link.send('call.ring', { to: user.id, media }),
      ).toMatchObject({ code: 'call_not_allowed', retry: false });
      expect(await phone.received('call.ring')).toEqual([]);
    }
    expect(link.received.filter(({ call }) => call)).toEqual([]);
  });

  test('in class, only an emergency contact, until an SOS', async () => {
    const family = await callingFamily(server);
    const { phone, link, ringWatch } = family;
    const mamie = await family.relative({ isEmergency: false });
    await addTo(family, 'class-schedules', aSchedule());
    await advanceTo(server, family.watch, '09:00');

    expect((await ringWatch(mamie.phone)).code).toBe('in_class');
    const { id: callId, state } = await ringWatch();
    expect(state).toBe('ringing');
    await phone.request('call.end', { callId });

    await link.send('sos', { pressedAt: server.clock.now().toISOString() });
    expect((await ringWatch(mamie.phone)).state).toBe('ringing');
  });

  test('the caller can neither answer for the child nor signal before the child has', async () => {
    const { phone, ringWatch } = await callingFamily(server);
    const { id: callId } = await ringWatch();
    expect((await phone.request('call.accept', { callId })).code).toBe(
      'forbidden',
    );
    expect((await phone.request('call.signal', anOffer(callId))).code).toBe(
      'wrong_call_state',
    );
  });

  test('nobody but its two parties touches or hears of a call', async () => {
    const family = await callingFamily(server);
    const stranger = await callingFamily(server);
    const mamie = await family.relative({});
    const phones = [mamie.phone, stranger.phone, await family.secondPhone()];
    const callId = await family.talk();
    await family.link.send('call.signal', anOffer(callId, { kind: 'answer' }));

    for (const name of [
      'call.accept',
      'call.alive',
      'call.signal',
      'call.end',
    ]) {
      const body = name === 'call.signal' ? anOffer(callId) : { callId };
      for (const phone of phones)
        expect((await phone.request(name, body)).code).toBe('not_found');
      expect((await stranger.link.send(name, body)).code).toBe(
        'call_not_allowed',
      );
    }
    for (const phone of phones)
      expect(await phone.received('call.signal')).toEqual([]);
    expect(await mamie.phone.received('call.accept')).toEqual([]);
    expect(await family.phone.received('call.end')).toEqual([]);
  });

  test.each([
    [
      'its contact is deleted',
      ({ admin, contactPath }) => admin.delete(contactPath),
    ],
    [
      'video is turned off',
      ({ admin, contactPath }) =>
        admin.patch(contactPath, { allowVideo: false }),
    ],
    ['its phone signs out', ({ admin }) => admin.post('/auth/logout')],
  ])('a video call ends at once when %s', async (_, revoke) => {
    const family = await callingFamily(server);
    const id = await family.talk('video');
    await ok(family.admin.patch(family.contactPath, { name: 'Maman' }));
    expect(await family.phone.received('call.end')).toEqual([]);

    await ok(revoke(family));

    expect((await family.link.next('call.end')).call).toMatchObject({
      id,
      state: 'ended',
    });
  });

  test('removing a member ends their call for both', async () => {
    const { admin, path, link, talk, relative } = await callingFamily(server);
    const { user, phone } = await relative({});
    await talk('voice', phone);

    await ok(admin.delete(`${path}/members/${user.id}`));

    expect((await phone.next('call.end')).ending).toBe('not_allowed');
    expect((await link.next('call.end')).call.ending).toBe('not_allowed');
  });
});
