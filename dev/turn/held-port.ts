import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** A TURN address that answers nothing and is no other program's. Calls on one machine need no relay. */
export async function holdTurnPort() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  return {
    port,
    url: `turn:127.0.0.1:${port}`,
    close: () => new Promise<void>(resolve => socket.close(resolve)),
  };
}
