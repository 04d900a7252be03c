import {
  SECOND,
  type CallRequests,
  type ErrorCode,
  type HangUpDto,
} from '@mitaine/contract';
import type { Socket } from 'socket.io-client';

const ANSWER_WITHIN_MS = 8 * SECOND;

export type Refused = { code: ErrorCode | 'offline' };

/** Never rejects. While the socket is down, Socket.IO holds an event until its time is up. */
export function ask<Name extends keyof CallRequests>(
  socket: Socket,
  name: Name,
  body: CallRequests[Name][0],
): Promise<CallRequests[Name][1] | Refused> {
  const event: string = name;
  return socket
    .timeout(ANSWER_WITHIN_MS)
    .emitWithAck(event, body)
    .catch(() => ({ code: 'offline' }));
}

/** A hang-up is right however late it comes, so it waits for the socket with no time limit. */
export function sendHangUp(socket: Socket, body: HangUpDto) {
  socket.emit('call.end', body);
}
