import { HOUR } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, pairWatch } from '../../test/fixtures';
import { codeOf, ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import { FamiliesRepository } from './families.repository';
import { MemberHooks } from './member-hooks';

const server = useServer();
const pathOf = (family, user) => `${family.path}/members/${user.id}`;
const change = (family, user, changes, by = family.admin) =>
  by.patch(pathOf(family, user), changes);
const remove = (family, user, by = family.admin) =>
  by.delete(pathOf(family, user));
const membersOf = (family, reader = family.admin) =>
  ok(reader.get(`${family.path}/members`));
const inAnHour = () => ({ accessUntil: server.clock.ago(-HOUR) });
const noticesTo = async user =>
  (await server.mailsTo(user.email))
    .map(mail => mail.subject)
    .filter(subject => !subject.startsWith('Confirm'))
    .sort();

describe('members', () => {
  it('are listed to all, with addresses only for admins and oneself', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(server, family);

    expect(await membersOf(family, mamie)).toMatchObject([
      {
        displayName: 'Camille',
        role: 'admin',
        relation: 'parent',
        email: null,
      },
      { displayName: 'Mamie', role: 'member', email: mamie.email },
    ]);
    expect((await membersOf(family))[1].email).toBe(mamie.email);
  });

  it('go by their first names in the admins’ mail', async () => {
    const family = await newFamily(server);
    await ok(family.admin.patch('/me', { displayName: 'Camille Tremblay' }));
    const louise = await addMember(
      server,
      family,
      {},
      { displayName: 'Louise Tremblay' },
    );

    await ok(remove(family, louise));

    const mails = await server.textMailedTo(family.admin.email);
    expect(mails).toContain('Camille removed Louise, whose access ended');
    expect(mails).not.toContain('Tremblay');
  });

  it('see the location while admin, and afterwards only if it was granted', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(server, family);
    const seesAs = async role =>
      (await ok(change(family, mamie, { role }))).canSeeLocation;
    expect(await seesAs('admin')).toBe(true);
    expect(await seesAs('member')).toBe(false);
    expect(
      (await change(family, mamie, { canSeeLocation: true }, mamie)).status,
    ).toBe(403);
  });

  it('have their changes logged, and mailed to every admin in their language', async () => {
    const family = await newFamily(server);
    const alex = await addMember(
      server,
      family,
      { role: 'admin' },
      { displayName: 'Alex', language: 'fr' },
    );
    const mamie = await addMember(server, family);

    await ok(remove(family, mamie));
    await ok(change(family, alex, { role: 'member' }));
    await ok(change(family, alex, { role: 'member' }));
    await ok(remove(family, alex, alex));

    expect(await noticesTo(family.admin)).toEqual([
      'Alex has left the family',
      'Alex is no longer an admin',
      'Mamie was removed from the family',
    ]);
    expect(await noticesTo(alex)).toEqual([
      'Alex n’est plus admin',
      'Mamie ne fait plus partie de la famille',
    ]);
    expect(
      await server.sql(
        'select action, user_id, member_id from activity where family_id = $1 and member_id is not null order by seq',
        [family.id],
      ),
    ).toEqual([
      {
        action: 'member_removed',
        user_id: family.admin.id,
        member_id: mamie.id,
      },
      {
        action: 'member_demoted',
        user_id: family.admin.id,
        member_id: alex.id,
      },
      { action: 'member_left', user_id: alex.id, member_id: alex.id },
    ]);
  });

  it('are shown to other modules after a change and before they go', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(server, family);
    const seen = [];
    for (const moment of ['afterChange', 'beforeLeave']) {
      server.get(MemberHooks)[moment](async ({ familyId, userId }) => {
        const stored = await server
          .get(FamiliesRepository)
          .findMember(familyId, userId);
        seen.push([moment, stored?.canSeeLocation]);
      });
    }
    await ok(change(family, mamie, { canSeeLocation: true }));
    await ok(remove(family, mamie));
    expect(seen).toEqual([
      ['afterChange', true],
      ['beforeLeave', true],
    ]);
  });
});

describe('a family keeps', () => {
  it('its last admin, for whom a temporary one cannot stand in', async () => {
    const family = await newFamily(server);
    const { admin } = family;
    const guest = await addMember(server, family, { role: 'admin' });
    await ok(change(family, guest, inAnHour()));

    expect(await codeOf(remove(family, admin))).toBe('last_admin');
    expect(await codeOf(remove(family, admin, guest))).toBe('last_admin');
    expect(await codeOf(change(family, admin, { role: 'member' }))).toBe(
      'last_admin',
    );
    expect(await codeOf(change(family, admin, inAnHour()))).toBe('last_admin');
  });

  it.each([
    ['both leave', (family, self) => remove(family, self, self)],
    ['remove each other', (family, self, other) => remove(family, other, self)],
    [
      'demote each other',
      (family, self, other) => change(family, other, { role: 'member' }, self),
    ],
    [
      'both stop receiving SOS',
      (family, self) =>
        change(family, self, { isEmergencyContact: false }, self),
    ],
  ])('one of two admins who %s at once', async (_what, act) => {
    const family = await newFamily(server);
    const alex = await addMember(server, family, {
      role: 'admin',
      isEmergencyContact: true,
    });

    await Promise.all([
      act(family, family.admin, alex),
      act(family, alex, family.admin),
    ]);

    expect(
      await server.sql(
        `select from memberships where family_id = $1 and role = 'admin' and is_emergency_contact`,
        [family.id],
      ),
    ).toHaveLength(1);
  });

  it('an emergency contact: the admins take over when the last one goes', async () => {
    const family = await newFamily(server);
    const off = { isEmergencyContact: false };
    expect(await codeOf(change(family, family.admin, off))).toBe(
      'last_emergency_contact',
    );

    await addMember(server, family, { role: 'admin' });
    await addMember(server, family);
    const mamie = await addMember(server, family, { isEmergencyContact: true });
    await ok(change(family, family.admin, off));
    expect(await codeOf(change(family, mamie, inAnHour()))).toBe(
      'last_emergency_contact',
    );

    await ok(remove(family, mamie, mamie));
    expect(
      (await membersOf(family)).map(one => one.isEmergencyContact),
    ).toEqual([true, true, false]);
    expect(await server.textMailedTo(family.admin.email)).toContain(
      'the admins now receive SOS',
    );
  });
});

describe('rights', () => {
  it('reach an open socket at once, on another server too', async () => {
    const family = await newFamily(server);
    const mamie = await addMember(server, family);
    const other = await server.another();
    const phone = await connectPhone(other, mamie);
    const witness = await connectPhone(other, family.admin);
    const link = await connectWatch(server, family.watch);
    async function fixesSeenAfter(call) {
      await ok(call);
      await phone.next('rights.changed');
      await link.sendFix();
      await witness.next('position.new');
      return (await phone.received('position.new')).length;
    }

    expect(
      await fixesSeenAfter(change(family, mamie, { canSeeLocation: true })),
    ).toBe(1);
    expect(
      await fixesSeenAfter(change(family, mamie, { canSeeLocation: false })),
    ).toBe(1);
    expect(await fixesSeenAfter(change(family, mamie, { role: 'admin' }))).toBe(
      2,
    );
    expect(await fixesSeenAfter(remove(family, mamie))).toBe(2);
    await other.stop();
  });

  it('are each family’s own for a user in two', async () => {
    const family = await newFamily(server);
    const sam = await addMember(server, family);
    const own = await pairWatch(server, sam);
    const phone = await connectPhone(server, sam);
    for (const watch of [family.watch, own]) {
      await (await connectWatch(server, watch)).sendFix();
    }

    expect((await ok(sam.get(family.watch.path))).lastPosition).toBeNull();
    expect((await ok(sam.get(own.path))).lastPosition).not.toBeNull();
    expect(await phone.received('position.new')).toMatchObject([
      { watchId: own.id },
    ]);
  });
});

describe('access with an end', () => {
  it('stops on time even before the job runs, and the job then removes the member', async () => {
    const family = await newFamily(server);
    const sam = await addMember(
      server,
      family,
      { canSeeLocation: true },
      { displayName: 'Sam' },
    );
    await ok(change(family, sam, inAnHour()));
    const phone = await connectPhone(server, sam);
    expect((await sam.get(family.watch.path)).status).toBe(200);

    server.clock.offsetMs += HOUR;
    expect((await sam.get(family.watch.path)).status).toBe(404);
    expect((await ok(sam.get('/me'))).memberships).toEqual([]);
    server.clock.offsetMs -= HOUR;

    await server.advance(HOUR);
    expect(await phone.next('rights.changed')).toEqual({ familyId: family.id });
    expect(
      await server.sql('select from memberships where user_id = $1', [sam.id]),
    ).toEqual([]);
    expect(await noticesTo(family.admin)).toEqual([
      'Sam no longer has access to the family',
    ]);
  });

  it.each([
    ['put off', () => server.clock.ago(-2 * HOUR)],
    ['lifted', () => null],
  ])('goes on once the end is %s', async (_how, end) => {
    const family = await newFamily(server);
    const sam = await addMember(server, family);
    await ok(change(family, sam, inAnHour()));
    await ok(change(family, sam, { accessUntil: end() }));
    await server.advance(HOUR);
    expect(await membersOf(family, sam)).toHaveLength(2);
  });
});
