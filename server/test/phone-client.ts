import { io } from 'socket.io-client';
import { Inbox } from './inbox';

export async function connectPhone(server, { token }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const events = new Inbox();
  socket.onAny((name, payload) => events.add({ name, payload }));
  const closed = new Promise(resolve => socket.on('disconnect', resolve));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const request = (name, body) => socket.emitWithAck(name, body);
  return {
    socket,
    closed,
    request,
    next: async name =>
      (await events.next(event => event.name === name)).payload,
    /** All that its server has sent of this event so far: a round trip makes sure of it. */
    async received(name) {
      await request('no.such.event', {});
      return events.all
        .filter(event => event.name === name)
        .map(event => event.payload);
    },
  };
}
