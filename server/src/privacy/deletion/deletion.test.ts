import { DAY, SECOND } from '@mitaine/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  addMember,
  newFamily,
  pairingForm,
  pairWatch,
  PASSWORD,
  signUp,
  stockWatch,
} from '../../../test/fixtures';
import { fullFamily } from '../../../test/full-family';
import { ok } from '../../../test/http-client';
import { connectPhone } from '../../../test/phone-client';
import { useServer } from '../../../test/test-server';
import { threadOf } from '../../../test/threads';
import { connectWatch } from '../../../test/watch-client';
import { aContact, addTo } from '../../../test/watch-settings';
import { Database } from '../../database/database';

const server = useServer();

const deleteAccount = (user, password = PASSWORD) =>
  user.delete('/me', { password });
const pushTo = async (user, type) =>
  (await server.pushesTo(user)).find(({ data }) => data.type === type);

describe('unpairing', () => {
  it('ends the call, wipes the watch, and tells each member that its SOS no longer works', async () => {
    const { id, admin, relative, watch, link, phone, callId } =
      await fullFamily(server);

    expect((await admin.delete(watch.path)).status).toBe(204);

    expect(await phone.next('call.end')).toMatchObject({
      id: callId,
      state: 'ended',
    });
    expect(await phone.received('family.changed')).toContainEqual({
      familyId: id,
      subject: 'watches',
    });
    await link.closed;
    const again = await connectWatch(server, watch);
    expect(again.hello.pairingId).toBeNull();
    expect(await again.sendFix()).toMatchObject({ code: 'not_paired' });
    for (const [member, warning] of [
      [admin, `SOS no longer works on ${watch.childName}’s watch.`],
      [
        relative,
        `Le SOS de la montre de ${watch.childName} ne fonctionne plus.`,
      ],
    ]) {
      expect((await pushTo(member, 'watch_unpaired')).message).toContain(
        warning,
      );
      expect(await server.textMailedTo(member.email)).toContain(warning);
    }
  });

  it('lets the next owner pair only after a new tap on the watch, and shows them nothing', async () => {
    const { admin, watch, link } = await fullFamily(server);
    const buyer = await signUp(server);
    const pair = () => buyer.post('/watches/pair', pairingForm(watch));
    await link.send('pairing.open');
    await ok(admin.delete(watch.path));

    expect((await pair()).body.code).toBe('pairing_closed');
    await (await connectWatch(server, watch)).send('pairing.open');
    await ok(pair());

    const { families } = await ok(buyer.get('/me/export'));
    expect(families).toMatchObject([
      {
        alerts: [],
        threads: [],
        watches: [
          {
            lastPosition: null,
            battery: null,
            photo: null,
            positions: [],
            stops: [],
            contacts: [],
            alarms: [],
          },
        ],
      },
    ]);
  });

  it('takes fixes, even this watch’s, while a week of them is being deleted', async () => {
    const { admin, watch, id } = await newFamily(server);
    const sibling = await pairWatch(server, admin, { familyId: id });
    const links = await Promise.all(
      [watch, sibling].map(one => connectWatch(server, one)),
    );
    await links[0].sendFix({ lat: 45.5 });
    // Holding one old fix keeps the deletion at that step for as long as we like.
    const holder = await server.get(Database).sidePool.connect();
    onTestFinished(() => holder.release(true));
    await holder.query('begin');
    await holder.query('select from positions where watch_id = $1 for update', [
      watch.id,
    ]);
    const unpairing = admin.delete(watch.path);
    await expect
      .poll(() =>
        server.sql(
          'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
          [holder.processID],
        ),
      )
      .toHaveLength(1);

    const answers = await Promise.all(links.map(link => link.sendFix()));
    await holder.query('commit');

    expect(answers).toMatchObject([{ type: 'ack' }, { type: 'ack' }]);
    expect((await unpairing).status).toBe(204);
    expect(
      await server.sql(
        'select watch_id from positions where watch_id = any($1)',
        [[watch.id, sibling.id]],
      ),
    ).toEqual([{ watch_id: sibling.id }]);
  });
});

describe('deleting an account', () => {
  it('takes the password', async () => {
    const { admin, watch } = await newFamily(server);

    expect(await deleteAccount(admin, 'a guess')).toMatchObject({
      status: 400,
      body: { fields: { password: 'wrong_password' } },
    });
    expect((await admin.get(watch.path)).status).toBe(200);
  });

  it('ends their call, signs out every phone, and frees the address', async () => {
    const { relative: user, phone, link, callId } = await fullFamily(server);

    expect((await deleteAccount(user)).status).toBe(204);

    expect((await link.next('call.end')).call.id).toBe(callId);
    await phone.closed;
    expect((await user.get('/me')).status).toBe(401);
    expect((await signUp(server, { email: user.email })).id).not.toBe(user.id);
  });

  it('ends a sole admin’s family, and tells its members even if the relay was down', async () => {
    const { id, admin, relative, watch, link, phone, callId } =
      await fullFamily(server);
    await pairWatch(server, admin, { familyId: id, childName: 'Émile' });
    server.relay.behave('fail');

    await ok(deleteAccount(admin));
    await server.settle();
    server.relay.behave('ok');
    await server.advance(5 * SECOND);

    expect((await phone.next('call.end')).id).toBe(callId);
    expect(await phone.next('rights.changed')).toEqual({ familyId: id });
    expect((await ok(relative.get('/me'))).memberships).toEqual([]);
    await link.closed;
    expect((await connectWatch(server, watch)).hello.pairingId).toBeNull();
    const warning = `Le SOS des montres de ${watch.childName} et d’Émile ne fonctionne plus.`;
    expect((await pushTo(relative, 'family_ended')).message).toContain(warning);
    expect(await server.textMailedTo(relative.email)).toContain(warning);
  });

  it('leaves the family to another admin, who takes over from the last emergency contact', async () => {
    const family = await newFamily(server);
    const heir = await addMember(server, family, { role: 'admin' });
    const link = await connectWatch(server, family.watch);

    await ok(deleteAccount(family.admin));

    expect(await server.textMailedTo(heir.email)).toContain(
      'the admins now receive SOS',
    );
    await link.pressSos();
    expect(await pushTo(heir, 'sos')).toMatchObject({ tone: 'sos' });
  });

  it('empties the open phones of a family in which they once wrote', async () => {
    const family = await newFamily(server);
    const sitter = await addMember(server, family);
    await ok((await threadOf(sitter, family, 'group')).write('À demain'));
    await ok(sitter.delete(`${family.path}/members/${sitter.id}`));
    const phone = await connectPhone(server, family.admin);

    await ok(deleteAccount(sitter));

    expect(await phone.received('rights.changed')).toEqual([
      { familyId: family.id },
    ]);
    const group = await threadOf(family.admin, family, 'group');
    expect(await group.page()).toEqual([]);
    expect(await group.summary()).toMatchObject({ lastMessage: null });
  });

  it('takes off the watch a member whose access ended a moment before', async () => {
    const family = await newFamily(server);
    const sitter = await addMember(server, family);
    await addTo(family, 'contacts', aContact({ userId: sitter.id }));
    await server.sql(
      'update memberships set access_until = $1 where user_id = $2',
      [new Date(Date.now() - DAY), sitter.id],
    );

    await ok(deleteAccount(sitter));

    const link = await connectWatch(server, family.watch);
    expect((await link.nextCommand('contacts')).payload.contacts).toEqual([]);
  });

  it('leaves no watch in a family of nobody when it races a pairing', async () => {
    const user = await signUp(server);
    let deleted = false;
    const pairAgainAndAgain = async () => {
      while (!deleted)
        await user.post('/watches/pair', pairingForm(await stockWatch(server)));
    };

    await Promise.all([
      ok(deleteAccount(user)).finally(() => (deleted = true)),
      pairAgainAndAgain(),
    ]);

    expect(
      await server.sql(
        'select from families where id not in (select family_id from memberships)',
      ),
    ).toEqual([]);
  });
});
