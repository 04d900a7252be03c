import { LIMITS } from '@mitaine/contract';
import { expect, test } from 'vitest';
import { anOffer, callingFamily } from '../../test/calls';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';

const server = useServer();

const callsOf = watch =>
  server.sql(
    'select state, ending from calls where watch_id = $1 order by started_at',
    [watch.id],
  );

async function passChecks(count, answer) {
  for (let passed = 0; passed < count; passed++) {
    await server.advance(LIMITS.callCheckEveryMs);
    await answer();
  }
}

test('when both call at once, one call rings and nobody has answered it', async () => {
  const { admin, watch, link, ringWatch } = await callingFamily(server);
  const answers = await Promise.all([
    ringWatch(),
    link.send('call.ring', { to: admin.id, media: 'voice' }),
  ]);
  expect(answers.flatMap(({ code }) => code ?? [])).toEqual(['watch_busy']);
  expect(await callsOf(watch)).toEqual([{ state: 'ringing', ending: null }]);
});

test('of two phones that answer, one takes the call and the other cannot end it', async () => {
  const { watch, phone, secondPhone, ringPhone } = await callingFamily(server);
  const phones = [phone, await secondPhone()];
  const callId = await ringPhone();

  const answers = await Promise.all(
    phones.map(one => one.request('call.accept', { callId })),
  );

  expect(answers.map(one => one.state ?? one.code).sort()).toEqual([
    'active',
    'not_found',
  ]);
  const loser = phones[answers.findIndex(({ code }) => code)];
  expect((await loser.next('call.accept')).id).toBe(callId);
  await loser.request('call.end', { callId });
  expect(await callsOf(watch)).toMatchObject([{ state: 'active' }]);
});

test.each(['phone', 'watch'])(
  'a call lasts while both answer its checks, and ends when the %s vanishes',
  async gone => {
    const { watch, phone, link, talk } = await callingFamily(server);
    const callId = await talk();
    const phoneAnswers = () => phone.request('call.alive', { callId });
    const watchAnswers = () => link.send('call.alive', { callId });

    await passChecks(4, () => Promise.all([phoneAnswers(), watchAnswers()]));
    expect(await phone.received('call.check')).toHaveLength(4);
    await passChecks(3, gone === 'phone' ? watchAnswers : phoneAnswers);

    expect(await callsOf(watch)).toEqual([{ state: 'ended', ending: 'lost' }]);
    expect((await phoneAnswers()).ending).toBe('lost');
    expect((await watchAnswers()).code).toBe('wrong_call_state');
  },
);

test.each(['ringWatch', 'ringPhone'])(
  'a party that restarted is not held up by its own old call (%s)',
  async redial => {
    const family = await callingFamily(server);
    await family.talk();
    await family[redial]();
    expect(await callsOf(family.watch)).toMatchObject([
      { ending: 'lost' },
      { state: 'ringing' },
    ]);
  },
);

test('a restart of the server neither cuts a call nor leaves one ringing', async () => {
  const talking = await callingFamily(server);
  const ringing = await callingFamily(server);
  const callId = await talking.talk();
  await ringing.ringWatch();

  await server.stop();
  await server.start();
  const phone = await connectPhone(server, talking.admin);
  const link = await connectWatch(server, talking.watch);
  expect((await link.next('call.check')).call.id).toBe(callId);
  await passChecks(3, () =>
    Promise.all([
      phone.request('call.alive', { callId }),
      link.send('call.alive', { callId }),
    ]),
  );

  await phone.request('call.signal', anOffer(callId, { round: 2 }));
  expect((await link.next('call.signal')).round).toBe(2);
  expect(await callsOf(ringing.watch)).toMatchObject([{ state: 'missed' }]);
});

test('a frame sent again rings once, and a second hang-up changes nothing', async () => {
  const { admin, watch, phone, link } = await callingFamily(server);
  const ring = { id: 'ring-1', to: admin.id, media: 'voice' };
  await link.send('call.ring', ring);
  const { id: callId } = await phone.next('call.ring');
  await link.send('call.end', { callId });

  expect((await link.send('call.ring', ring)).type).toBe('ack');
  await phone.request('call.end', { callId });

  expect(await callsOf(watch)).toEqual([
    { state: 'missed', ending: 'cancelled' },
  ]);
});

test('a bad signal gets an error and ends nothing', async () => {
  const { phone, link, talk } = await callingFamily(server);
  const callId = await talk();
  const faults = [
    { callId: 'nonsense' },
    { kind: 'rollback' },
    { round: 0 },
    { sdp: { nested: [] } },
    { sdp: '\0' },
    { sdp: 'a'.repeat(LIMITS.sdpLength + 1) },
  ];
  for (const fault of faults) {
    const signal = anOffer(callId, fault);
    expect((await phone.request('call.signal', signal)).code).toBe(
      'invalid_input',
    );
    expect((await link.send('call.signal', signal)).code).toBe('invalid_frame');
  }
  await phone.request('call.signal', anOffer(callId));
  expect(await link.next('call.signal')).toMatchObject(anOffer(callId));
});
