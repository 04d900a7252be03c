import type { Socket } from 'socket.io';

const MAX_UNREAD_PACKETS = 1000;

/** Socket.IO would keep without end whatever a phone does not read. */
export function closeWhenUnread({ conn }: Socket): void {
  let unread = 0;
  conn.on('flush', () => (unread = 0));
  conn.on('packetCreate', () => {
    if (++unread > MAX_UNREAD_PACKETS) conn.close(true);
  });
}
