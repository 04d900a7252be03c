import { randomUUID } from 'node:crypto';
import { MINUTE } from '@mitaine/contract';
import { mediaForm } from '@mitaine/dev/multipart';
import { authorizationOf } from '@mitaine/dev/watch/identity';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FrameRoutes } from '../../src/watch-link/frame-routes';
import { newFamily } from '../fixtures';
import { httpClient, ok } from '../http-client';
import { connectPhone } from '../phone-client';
import { stated, SUBJECTS } from '../rights/expectations';
import { requestsOf, routesOf } from '../rights/inventory';
import { dismissPeople, gatherPeople } from '../rights/people';
import { useServer } from '../test-server';
import { threadOf } from '../threads';
import { connectWatch, HOME, openLink } from '../watch-client';
import { aContact, addTo } from '../watch-settings';
import {
  CONTENT_TYPES,
  expectHandled,
  spoiled,
  spoilRoute,
  UNFINISHED,
} from './routes';
import {
  anyText,
  anyValue,
  brief,
  fieldsAround,
  RUNS,
  samples,
  spoilers,
} from './values';

// The server runs in this process, so whatever would crash it fails the run.
const server = useServer();
let openApi;
beforeAll(async () => {
  openApi = await ok(httpClient(server).get('/docs-json'));
});

const firstCases = (expectations = {}) =>
  Object.entries(expectations).map(([key, cases]) => [key, [cases].flat()[0]]);

it('has a valid call to spoil for every route and socket event of the running server', () => {
  expect([
    ...routesOf(server).filter(route => !(route in stated('routes'))),
    ...requestsOf(server).filter(event => !(event in stated('requests'))),
  ]).toEqual([]);
});

describe.each(Object.entries(SUBJECTS))('%s', (_file, subject) => {
  let family;
  async function startOver() {
    if (family) await dismissPeople(family);
    family = await gatherPeople(server);
    await subject.arrange?.(family);
  }
  beforeAll(startOver);
  afterAll(() => dismissPeople(family));

  it.each(firstCases(subject.routes))('%s', async (route, expectation) => {
    if (await spoilRoute(family, route, expectation, openApi))
      await startOver();
  });

  it.each(firstCases(subject.requests))(
    'sending %s',
    async (event, { allow, given, body }) => {
      const { phone } = family[allow[0]];
      const prepared = await given?.(family);
      const valid = await body(family, prepared);
      for (const spoil of samples(
        event,
        spoilers(fieldsAround(valid)),
        4 * RUNS,
      )) {
        const sent = spoil(await body(family, prepared));
        expect
          .soft((await phone.request(event, sent)).code, brief(sent))
          .not.toBe('server_error');
      }
      // The subject's next event may build on this one, once any ring is over.
      await phone.request(event, valid);
      await server.advance(MINUTE);
    },
  );
});

describe('a watch', () => {
  let family, link, photo;
  beforeAll(async () => {
    family = await newFamily(server);
    await addTo(
      family,
      'contacts',
      aContact({ userId: family.admin.id, allowVoice: true }),
    );
    link = await connectWatch(server, family.watch);
    photo = await sharp({
      create: { width: 32, height: 32, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();
  });

  async function validFrames() {
    const to = family.admin.id;
    const now = server.clock.now().toISOString();
    const position = { ...HOME, accuracyM: 9, source: 'gps', recordedAt: now };
    await link.send('call.ring', { to, media: 'voice' });
    const [{ id: callId }] = await ok(family.admin.get('/me/incoming-calls'));
    return {
      position,
      status: { battery: 50 },
      sos: { pressedAt: now, position },
      'command.ack': { commandId: randomUUID() },
      'message.send': { to, kind: 'text', body: 'Allô' },
      'message.delivered': {
        threadId: (await threadOf(family.admin, family)).id,
        sequence: 1,
      },
      'call.ring': { to, media: 'voice' },
      'call.signal': { callId, round: 1, kind: 'candidate', sdp: 'a' },
      'call.accept': { callId },
      'call.alive': { callId },
      'call.end': { callId },
    };
  }

  it('gets an answer to every spoiled frame of every type, and an ack for every SOS', async () => {
    const frames = await validFrames();
    for (const type of server.get(FrameRoutes).frameTypes) {
      const valid = frames[type] ?? {};
      for (const spoil of samples(
        type,
        spoilers(fieldsAround(valid)),
        3 * RUNS,
      )) {
        const sent = { ...spoil(valid), id: randomUUID(), type };
        const { code } = await link.send(type, sent);
        expect.soft(code, brief(sent)).not.toBe('server_error');
        if (type === 'sos') expect.soft(code, brief(sent)).toBeUndefined();
      }
    }
    for (const spoil of samples(
      'sos',
      spoilers(Object.keys(frames.position)),
      3 * RUNS,
    )) {
      const position = spoil(frames.position);
      expect
        .soft((await link.pressSos({ position })).type, brief(position))
        .toBe('ack');
    }
  });

  it('keeps its link through frames that have no usable id or type', async () => {
    const type = fc.oneof(
      anyValue,
      fc.constantFrom(...server.get(FrameRoutes).frameTypes),
    );
    const frame = fc.oneof(anyValue, fc.record({ id: anyValue, type }));
    for (const text of samples(
      'frames',
      fc.oneof(
        anyText,
        frame.map(one => JSON.stringify(one) ?? ''),
      ),
      8 * RUNS,
    )) {
      link.socket.send(text);
    }
    expect((await link.send('status', { battery: 60 })).type).toBe('ack');
    expect(link.received.filter(({ code }) => code === 'server_error')).toEqual(
      [],
    );
  });

  it('is refused a spoiled hello', async () => {
    const { imei, secret } = family.watch;
    for (const [field, value] of samples(
      'hello',
      fc.tuple(fc.constantFrom('imei', 'secret'), anyValue),
    )) {
      const stranger = await openLink(server);
      const answer = await stranger.send('hello', {
        imei,
        secret,
        [field]: value,
      });
      expect(['invalid_frame', 'bad_credentials']).toContain(answer.code);
      await stranger.close();
    }
  });

  it('and a phone have each damaged upload taken or refused', async () => {
    const { admin, watch } = family;
    const authorization = authorizationOf(watch);
    const damage = fc.tuple(fc.nat(photo.length - 1), fc.nat(255));
    for (const [path, fields, credentials] of [
      ['/watch/messages', { to: admin.id }, { authorization }],
      [`${(await threadOf(admin, family)).path}/messages`, {}, {}],
    ]) {
      const form = content =>
        mediaForm({ id: randomUUID(), kind: 'photo', ...fields }, content);
      const post = async (body, headers) =>
        expectHandled(
          await admin.post(path, body, { ...credentials, ...headers }),
          [path, headers, body instanceof FormData ? [...body] : body],
        );
      for (const spoil of samples('form', spoilers([...form(photo).keys()])))
        await post(spoiled(form(photo), spoil));
      for (const [at, byte] of samples('photo', damage))
        await post(form(photo.with(at, byte)));
      for (const type of CONTENT_TYPES) {
        for (const body of UNFINISHED)
          await post(body, { 'content-type': type });
      }
    }
  });

  it('is still heard after a phone sends broken packets and tokens', async () => {
    for (const token of samples('token', anyValue)) {
      await expect(connectPhone(server, { token })).rejects.toThrow(
        'unauthorized',
      );
    }
    const head = fc.constantFrom('0', '2', '21', '3', '51-', '2/x,', '9');
    const tail = fc.oneof(
      anyText,
      fc.array(anyValue, { maxLength: 2 }).map(JSON.stringify),
    );
    for (const packet of samples('packet', fc.tuple(head, tail), 2 * RUNS)) {
      const phone = await connectPhone(server, family.admin);
      phone.socket.io.engine.write(packet.join(''));
      await Promise.allSettled([phone.request('no.such.event', {})]);
      phone.socket.close();
    }
    expect((await link.pressSos()).type).toBe('ack');
  });
});
