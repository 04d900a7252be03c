import { HOUR, MINUTE, SECOND } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, pairWatch } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import {
  alertsOf,
  drawSchool,
  loseSignal,
  makeRounds,
  runFor,
  SCHOOL,
} from '../../test/rounds';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';
import { addTo, advanceTo, aSchedule } from '../../test/watch-settings';

const server = useServer();
const MONTREAL = { timeZone: 'America/Toronto' };

/** The family's one zone is the school. */
async function seenAt(place, time) {
  await advanceTo(server, MONTREAL, time);
  await makeRounds(server);
  const family = await newFamily(server);
  await drawSchool(family);
  const link = await connectWatch(server, family.watch);
  await link.sendFix({ ...place, battery: 45 });
  return { ...family, link };
}

async function silentFrom(place, time) {
  const family = await seenAt(place, time);
  await loseSignal(family, family.link);
  return family;
}

describe('a silent watch', () => {
  it('alerts once after 30 minutes, on two servers and over a restart, then says quietly that it is back', async () => {
    const other = await server.another();
    const family = await silentFrom(HOME, '17:20');
    await runFor(server, 29);
    expect(await alertsOf(family)).toEqual([]);
    await runFor(server, 1);
    const [alert] = await alertsOf(family);
    expect(alert).toMatchObject({ type: 'watch_silent', battery: 45, ...HOME });
    await server.settle();
    await server.stop();
    await server.start();
    await runFor(server, 2);

    await connectWatch(other, family.watch);
    await runFor(server, 1);
    await other.stop();
    expect(await alertsOf(family)).toEqual([
      { ...alert, resolvedAt: expect.any(String) },
    ]);
    expect(await server.pushesTo(family.admin)).toMatchObject([
      {
        title: 'No signal from Léa’s watch',
        message:
          'Last signal at 17:20. Last place: outside the safe zones. Battery at 45%.',
        tone: 'alert',
      },
      {
        title: 'Léa’s watch is back',
        message: 'The signal returned at 17:52.',
        tone: 'silent',
      },
    ]);

    await runFor(server, 30);
    expect(await alertsOf(family)).toHaveLength(2);
  });

  it.each([
    ['outside the safe zones', '23:00', 'alert', HOME],
    ['School', '23:00', 'silent', SCHOOL],
    ['School', '18:00', 'alert', SCHOOL],
  ])(
    'last seen at %s at %s has the tone %s',
    async (name, time, tone, place) => {
      const { admin } = await silentFrom(place, time);
      await runFor(server, 30);
      expect(await server.pushesTo(admin)).toMatchObject([
        { tone, message: expect.stringContaining(name) },
      ]);
    },
  );

  it.each([
    ['waits for the end of class in a zone', SCHOOL, 0],
    ['does not wait for it elsewhere', HOME, 1],
  ])('%s', async (_, place, duringClass) => {
    const family = await silentFrom(place, '14:55');
    await addTo(family, 'class-schedules', aSchedule());
    await runFor(server, 34);
    expect(await alertsOf(family)).toHaveLength(duringClass);
    await runFor(server, 1);
    expect(await alertsOf(family)).toHaveLength(1);
  });

  it('follows the right to the location, and the preference', async () => {
    const family = await silentFrom(SCHOOL, '12:00');
    const sitter = await addMember(server, family, {
      isEmergencyContact: true,
    });
    await ok(
      family.admin.patch('/me', { notifications: { watchSilent: false } }),
    );
    await runFor(server, 30);
    expect(await alertsOf(family)).toHaveLength(1);
    expect(await alertsOf(family, sitter)).toEqual([]);
    expect(await server.pushesTo(family.admin)).toEqual([]);
    expect(await server.pushesTo(sitter)).toEqual([]);
  });
});

describe('no alert', () => {
  it('when a link drops and returns ten times in five minutes', async () => {
    const family = await seenAt(HOME, '12:00');
    await runFor(server, 31);
    let { link } = family;
    await link.sendFix();
    for (let drop = 0; drop < 10; drop++) {
      await loseSignal(family, link);
      await server.advance(30 * SECOND);
      await makeRounds(server);
      link = await connectWatch(server, family.watch);
    }
    await runFor(server, 31);
    expect(await alertsOf(family)).toEqual([]);
    expect(await server.pushesTo(family.admin)).toEqual([]);
  });

  it('for the time that the servers were down', async () => {
    const family = await silentFrom(HOME, '12:00');
    await runFor(server, 10);
    await server.stop();
    server.clock.offsetMs += 2 * HOUR;
    await server.start();
    await runFor(server, 19);
    expect(await alertsOf(family)).toEqual([]);
    await runFor(server, 1);
    expect(await alertsOf(family)).toHaveLength(1);
  });

  it('before a watch has had the time to reconnect after an outage', async () => {
    const family = await silentFrom(HOME, '12:00');
    await runFor(server, 29);
    await server.advance(HOUR);
    await runFor(server, 4);
    expect(await alertsOf(family)).toEqual([]);
  });

  it('when a server dies under a watch that was heard but had no fix to send', async () => {
    const family = await seenAt(HOME, '12:00');
    await runFor(server, 31);
    await family.link.send('command.ack', { commandId: 'none' });
    await runFor(server, 1);
    await server.sql('update watches set server_id = null where id = $1', [
      family.watch.id,
    ]);
    await runFor(server, 2);
    expect(await alertsOf(family)).toEqual([]);
  });

  it('when every watch is cut off at once from servers that still run', async () => {
    const family = await seenAt(HOME, '12:00');
    for (let count = 1; count < 20; count++) {
      await connectWatch(server, await pairWatch(server, family.admin));
    }
    await server.stop();
    server.clock.offsetMs += MINUTE;
    await server.start();
    await runFor(server, 35);
    expect(await alertsOf(family)).toEqual([]);
  });
});
