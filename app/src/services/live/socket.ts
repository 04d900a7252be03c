import type { ServerEventListeners } from '@mitaine/contract';
import { io, type Socket } from 'socket.io-client';
import { Backoff } from '../backoff';

export type LiveSocket = Socket<ServerEventListeners>;

interface LinkParts {
  serverUrl: string;
  token: () => string | undefined;
  onConnected: () => void;
  onLost: () => void;
}

/** The app's one socket, which keeps coming back until it is closed. */
export function openLiveLink({
  serverUrl,
  token,
  onConnected,
  onLost,
}: LinkParts) {
  const socket: LiveSocket = io(serverUrl, {
    transports: ['websocket'],
    auth: send => send({ token: token() }),
    forceNew: true,
    // Socket.IO's own retries stop for good once the server refuses or drops the socket.
    reconnection: false,
  });
  const backoff = new Backoff(() => socket.connect());

  function lost() {
    backoff.schedule();
    onLost();
  }

  socket.on('disconnect', lost);
  socket.on('connect_error', lost);
  socket.on('connect', () => {
    backoff.reset();
    onConnected();
  });

  return {
    socket,
    /** Cuts short the wait before the next attempt. */
    wake: () => backoff.hurry(),
    close() {
      backoff.cancel();
      socket.off().disconnect();
    },
  };
}
