import { DAY, SECOND } from '@mitaine/contract';
import { WatchLink } from '@mitaine/dev/watch/link';
import { expect } from 'vitest';
import { newFamily } from './fixtures';
import { HOME } from './watch-client';

const FIXES_A_STEP = 3;

/** A watch that keeps and resends frames as firmware does, and notes all that was acknowledged. */
function sender(family, url) {
  const link = new WatchLink(url, family.watch);
  const acked = { fixes: [], presses: [], messages: [] };
  let ms = Date.now() - DAY;

  async function send(list, mark, ...frame) {
    expect((await link.send(...frame)).type).toBe('ack');
    list.push(mark);
  }

  function fix() {
    const recordedAt = new Date((ms += SECOND)).toISOString();
    const fields = { ...HOME, accuracyM: 9, source: 'gps', recordedAt };
    return send(acked.fixes, recordedAt, 'position', fields);
  }

  link.enable();
  return {
    ...family,
    link,
    acked,
    step() {
      const body = `Message ${acked.messages.length}`;
      const message = { to: family.admin.id, kind: 'text', body };
      return Promise.all([
        ...Array.from({ length: FIXES_A_STEP }, fix),
        send(acked.messages, body, 'message.send', message),
      ]);
    },
    press() {
      const pressedAt = new Date().toISOString();
      return send(
        acked.presses,
        pressedAt,
        'sos',
        { pressedAt },
        { urgent: true },
      );
    },
  };
}

/** Watches, each in a family of its own, that connect to `url`. */
export async function startFleet(server, url, size) {
  const watches = await Promise.all(
    Array.from({ length: size }, async () =>
      sender(await newFamily(server), url),
    ),
  );
  const all = action => Promise.all(watches.map(action));

  return {
    watches,
    /** Causes a fault while every watch has fixes, a message and an SOS on their way. */
    async sendThrough(fault) {
      await all(({ link }) => (link.disable(), link.enable()));
      await all(watch => watch.step());
      const sending = watches.map(watch =>
        Promise.all([watch.step(), watch.press()]),
      );
      // Once the first is through, the others are at every stage of theirs.
      await Promise.any(sending);
      await Promise.all([fault(), ...sending]);
      await all(watch => watch.step());
    },
    close: () => all(({ link }) => link.close()),
  };
}
