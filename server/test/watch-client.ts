import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { Inbox } from './inbox';

export const HOME = { lat: 45.5318, lng: -73.5848 };

/** A link on which nothing has been said yet. */
export async function openLink(server, { path = '/watch', ...options } = {}) {
  const socket = new WebSocket(`${server.url}${path}`, options);
  const pushed = new Inbox();
  const awaited = new Map();
  socket.on('message', data => {
    const frame = JSON.parse(data.toString());
    const answer = ['ack', 'error'].includes(frame.type)
      ? awaited.get(frame.id)?.shift()
      : undefined;
    if (answer) answer(frame);
    else pushed.add(frame);
  });
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** Resolves with the frame's ack or error. */
  function send(type, fields = {}) {
    const frame = { id: randomUUID(), type, ...fields };
    socket.send(JSON.stringify(frame));
    return new Promise(resolve =>
      awaited.set(frame.id, [...(awaited.get(frame.id) ?? []), resolve]),
    );
  }

  return {
    socket,
    /** Resolves with the close code. */
    closed,
    /** Every frame that was not the answer to a `send`. */
    received: pushed.all,
    send,
    sendFix: (fields = {}) =>
      send('position', {
        ...HOME,
        accuracyM: 10,
        source: 'gps',
        recordedAt: server.clock.now().toISOString(),
        ...fields,
      }),
    pressSos(fields = {}) {
      const pressedAt = server.clock.now().toISOString();
      const position = {
        ...HOME,
        accuracyM: 12,
        source: 'gps',
        recordedAt: pressedAt,
      };
      return send('sos', { pressedAt, position, ...fields });
    },
    next: type => pushed.next(frame => frame.type === type),
    nextCommand: name =>
      pushed.next(frame => frame.type === 'command' && frame.name === name),
    close() {
      socket.close();
      return closed;
    },
  };
}

/** A link whose hello has been answered. */
export async function connectWatch(server, { imei, secret }, options = {}) {
  const link = await openLink(server, options);
  return { ...link, hello: await link.send('hello', { imei, secret }) };
}
