import type { Files } from '../device/parts';
import type { Http } from './api/client';
import { sendWrite } from './api/writes';
import { ServerCache } from './cache/serverCache';
import type { Connection } from './connection';
import { FOLLOWERS } from './live';
import { openLiveLink, type LiveSocket } from './live/socket';
import { withAnswer, type Editable } from './outbox/effects';
import { Outbox } from './outbox/outbox';
import { onWake } from './phoneState';
import type { ServerClock } from './serverClock';

export interface SessionParts {
  serverUrl: string;
  http: Http;
  files: Files;
  clock: ServerClock;
  connection: Connection;
  token: () => string | undefined;
}

/** All that belongs to one sign-in. The next user shares none of it. */
export interface Session {
  userId: string;
  cache: ServerCache;
  outbox: Outbox;
  socket: LiveSocket;
  close: () => void;
}

export async function openSession(
  userId: string,
  parts: SessionParts,
): Promise<Session> {
  const { files, connection } = parts;
  const cache = new ServerCache(userId, parts.clock, files);
  const outbox = new Outbox({
    userId,
    send: (item, signal) => sendWrite(parts, item, signal),
    onAccepted: ({ effect }, answer) =>
      cache.patch<Editable>(effect.queryKey, data =>
        withAnswer(data, effect, answer),
      ),
    discard: files.discard,
  });
  await Promise.all([cache.open(), outbox.open()]);

  const link = openLiveLink({
    ...parts,
    // Events are not replayed, so whatever was missed is fetched.
    onConnected: () => cache.refresh(),
    // The answers tell why: a 401 signs out, and none at all raises the banner.
    // On a network that blocks sockets, they also keep the screen up to date.
    onLost: () =>
      void cache.client.refetchQueries(
        { type: 'active' },
        { cancelRefetch: false },
      ),
  });
  FOLLOWERS.forEach(follow =>
    follow(link.socket, cache, { userId, http: parts.http }),
  );

  const stops = [
    onWake(cache.doubt),
    onWake(link.wake),
    onWake(outbox.flush),
    connection.state.subscribe(() => {
      if (connection.state.get() === 'online') outbox.flush();
    }),
  ];
  outbox.flush();

  return {
    userId,
    cache,
    outbox,
    socket: link.socket,
    close() {
      stops.forEach(stop => stop());
      link.close();
      outbox.close();
      cache.close();
    },
  };
}
