import { DAY, LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { addMember, newFamily, PASSWORD, signUp } from '../../test/fixtures';
import { httpClient, ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { Database } from '../database/database';
import { PushService } from './push.service';

const server = useServer(() => ({ LOG_LEVEL: 'silent' }));
afterEach(() => server.relay.behave('ok'));

const RETRY_MS = 2 * SECOND;
const SOS = { tone: 'sos', to: { right: 'receiveSos' }, collapseKey: 'sos' };
const saying = message => ({ text: () => ({ title: 'Léa', message }) });

const push = (family, fields = {}) =>
  server.get(PushService).send([
    {
      to: { right: 'belong' },
      data: { type: 'zone_exit', familyId: family.id },
      text: language => ({ title: 'Léa', message: `in ${language}` }),
      tone: 'alert',
      ...fields,
    },
  ]);

const register = (user, token, fields = {}) =>
  user.put('/me/push-tokens', { token, platform: 'android', ...fields });

const messagesTo = async user =>
  (await server.pushesTo(user)).map(({ message }) => message);

const tokensOf = user =>
  server.sql('select * from push_tokens where user_id = $1', [user.id]);

describe('who is pushed', () => {
  test('those with the right, each in their language', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(
      server,
      family,
      { canSeeLocation: true },
      { language: 'fr' },
    );
    const sitter = await addMember(server, family);
    const stranger = (await newFamily(server)).admin;

    await push(family, { to: { right: 'seeLocation' } });
    await push(family, {
      to: { right: 'belong', except: mamie.id },
      ...saying('except'),
    });
    await push(family, {
      to: { right: 'belong', only: [mamie.id, stranger.id] },
      ...saying('only'),
    });

    expect((await messagesTo(family.admin)).sort()).toEqual([
      'except',
      'in en',
    ]);
    expect((await messagesTo(mamie)).sort()).toEqual(['in fr', 'only']);
    expect(await messagesTo(sitter)).toEqual(['except']);
    expect(await messagesTo(stranger)).toEqual([]);
  });

  test('a preference stops its own category, and never an SOS', async () => {
    const family = await newFamily(server);
    const choose = notifications =>
      family.admin.patch('/me', { notifications });
    await choose({ zoneExit: false });
    expect((await ok(choose({ messages: false }))).notifications).toMatchObject(
      {
        zoneEnter: true,
        zoneExit: false,
        lowBattery: true,
        messages: false,
      },
    );
    for (const bad of [{ sos: false }, { zoneExit: 'no' }, [], 'off']) {
      expect((await choose(bad)).body.fields).toEqual({
        notifications: 'invalid',
      });
    }

    await push(family, { category: 'zoneExit', ...saying('left') });
    await push(family, { category: 'zoneEnter', ...saying('arrived') });
    await push(family, { ...SOS, ...saying('help') });
    expect((await messagesTo(family.admin)).sort()).toEqual([
      'arrived',
      'help',
    ]);
  });

  test('nobody, if the transaction rolls back', async () => {
    const family = await newFamily(server);
    const work = server.get(Database).atomically(async () => {
      await push(family);
      throw new Error('undone');
    });
    await expect(work).rejects.toThrow('undone');
    expect(await messagesTo(family.admin)).toEqual([]);
  });

  test('not those who lost the right, the family or the phone while it waited', async () => {
    const family = await newFamily(server);
    const add = () => addMember(server, family, { canSeeLocation: true });
    const [blinded, removed, seller] = await Promise.all([add(), add(), add()]);
    server.relay.behave('down');
    await push(family, { to: { right: 'seeLocation' } });
    await server.settle();

    const members = `${family.path}/members`;
    await ok(
      family.admin.patch(`${members}/${blinded.id}`, { canSeeLocation: false }),
    );
    await ok(family.admin.delete(`${members}/${removed.id}`));
    await ok(register(await signUp(server), seller.pushToken));
    server.relay.behave('ok');
    await server.advance(RETRY_MS);

    expect(await messagesTo(family.admin)).toHaveLength(1);
    for (const user of [blinded, removed, seller]) {
      expect(await messagesTo(user)).toEqual([]);
    }
  });
});

describe('a token', () => {
  test('belongs to its last registrant, with what the phone allows', async () => {
    const [first, second] = [await signUp(server), await signUp(server)];
    expect(await tokensOf(first)).toMatchObject([{ allowed: true }]);
    await ok(register(second, first.pushToken, { allowed: false }));
    expect(await tokensOf(first)).toEqual([]);
    await ok(first.post('/auth/logout'));
    expect(await tokensOf(second)).toContainEqual(
      expect.objectContaining({ token: first.pushToken, allowed: false }),
    );
  });

  test('goes with its own sign-in', async () => {
    const user = await signUp(server);
    const login = { email: user.email, password: PASSWORD };
    const { token } = await ok(httpClient(server).post('/auth/login', login));
    await ok(register(httpClient(server, token), 'tablet'));
    await ok(user.post('/auth/logout'));
    expect(await tokensOf(user)).toMatchObject([{ token: 'tablet' }]);
  });

  test('outlives an expired sign-in token', async () => {
    const family = await newFamily(server);
    await server.advance(LIMITS.tokenLifeMs + DAY);
    expect((await family.admin.get('/me')).status).toBe(401);
    await push(family, SOS);
    expect(await messagesTo(family.admin)).toContain('in en');
  });

  test('goes when the relay reports it dead, and the other stays', async () => {
    const family = await newFamily(server);
    await ok(register(family.admin, 'old-iphone', { platform: 'ios' }));
    await ok(register(family.admin, 'old-android'));
    server.relay.behave('dead', 'old-iphone');
    server.relay.behave('dead', 'old-android');
    await push(family);
    expect(await messagesTo(family.admin)).toHaveLength(1);
    expect(await tokensOf(family.admin)).toMatchObject([
      { token: family.admin.pushToken },
    ]);
  });

  test('is refused if malformed, and a sign-in keeps only its newest', async () => {
    const user = await signUp(server);
    for (const [token, code] of [
      ['', 'required'],
      ['a b', 'invalid'],
      ['x'.repeat(2000), 'too_long'],
    ]) {
      expect((await register(user, token)).body.fields).toEqual({
        token: code,
      });
    }
    for (let n = 0; n < LIMITS.pushTokensPerSignIn; n++)
      await register(user, `spare-${n}`);
    const kept = (await tokensOf(user)).map(({ token }) => token);
    expect(kept).toHaveLength(LIMITS.pushTokensPerSignIn);
    expect(kept).not.toContain(user.pushToken);
  });
});

describe('faults', () => {
  test.each(['down', 'fail', 'disabled'])(
    'with the relay %s, only the newest SOS repeat waits, and is sent once it is back',
    async behaviour => {
      const family = await newFamily(server);
      server.relay.behave(behaviour);
      for (const repeat of ['first', 'second', 'third']) {
        await push(family, { ...SOS, ...saying(repeat) });
        await server.advance(2 * MINUTE);
      }
      expect(await messagesTo(family.admin)).toEqual([]);

      server.relay.behave('ok');
      await server.advance(RETRY_MS);
      await server.advance(MINUTE);
      expect(await messagesTo(family.admin)).toEqual(['third']);
    },
  );

  test('a phone that hangs delays no other, and is tried again', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(server, family, { isEmergencyContact: true });
    server.relay.behave('hang', family.admin.pushToken);
    await push(family, SOS);

    await expect
      .poll(
        () => [
          server.relay.hanging.size,
          server.relay.delivered.at(-1)?.tokens,
        ],
        { timeout: 4 * SECOND },
      )
      .toEqual([1, [mamie.pushToken]]);

    server.relay.behave('ok');
    await server.advance(RETRY_MS);
    expect(await messagesTo(family.admin)).toHaveLength(1);
  });

  test('an everyday push outlasts a long outage, but a call does not', async () => {
    const family = await newFamily(server);
    server.relay.behave('down');
    await push(family, saying('left school'));
    await push(family, { tone: 'call', lifeMs: 30 * SECOND });
    await server.advance(5 * MINUTE);
    await server.advance(5 * MINUTE);

    server.relay.behave('ok');
    await server.advance(30 * SECOND);
    expect(await messagesTo(family.admin)).toEqual(['left school']);
  });

  test('a push that is replaced during a late try does not come back', async () => {
    const family = await newFamily(server);
    server.relay.behave('down');
    await push(family, { ...saying('has not arrived'), collapseKey: 'school' });
    await server.advance(5 * MINUTE);
    server.relay.behave('hang');
    const trying = server.advance(30 * SECOND);
    await expect.poll(() => server.relay.hanging.size).toBe(1);

    server.relay.behave('ok');
    await push(family, { ...saying('made it'), collapseKey: 'school' });
    for (const response of server.relay.hanging) response.destroy();
    await trying;
    await server.advance(30 * SECOND);

    expect(await messagesTo(family.admin)).toEqual(['made it']);
  });

  test('of pushes that replace each other at once, one is left to send', async () => {
    const family = await newFamily(server);
    const db = server.get(Database);
    const say = message =>
      push(family, { ...saying(message), collapseKey: 'thread' });
    const blocked = () =>
      server.sql(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' and query like '%with gone%'",
      );
    server.relay.behave('down');
    await say('first');
    await server.settle();

    let racing;
    await db.atomically(async () => {
      await say('second');
      racing = [1, 2].map(() => db.apart(() => say('last')));
      await expect.poll(() => db.apart(blocked)).toHaveLength(2);
    });
    await Promise.all(racing);
    await server.settle();
    server.relay.behave('ok');
    await server.advance(RETRY_MS);

    expect(await messagesTo(family.admin)).toContain('last');
  });

  test('a job that a dead server took 6 s ago is freed and sent', async () => {
    const family = await newFamily(server);
    const db = server.get(Database);
    await db.atomically(async () => {
      await push(family, SOS);
      await db.query
        .updateTable('pgboss.job')
        .set({ state: 'active', startedOn: new Date(Date.now() - 6 * SECOND) })
        .where('name', '=', 'sos-push')
        .execute();
    });
    await server.advance(RETRY_MS);
    expect(await messagesTo(family.admin)).toHaveLength(1);
  });
});
