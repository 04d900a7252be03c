import type { Server as HttpServer } from 'node:http';
import type { ServerEvents } from '@mitaine/contract';
import { Server } from 'socket.io';
import type { World } from './world';

export type ScriptedEvent = {
  [Name in keyof ServerEvents]: [name: Name, payload: ServerEvents[Name]];
}[keyof ServerEvents];

/** A socket server that says only what it is told to. */
export function attachScriptedSocket(http: HttpServer, world: World) {
  const io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
  });
  io.use(({ handshake }, next) =>
    next(
      world.tokens.has(String(handshake.auth.token))
        ? undefined
        : new Error('unauthorized'),
    ),
  );

  /** Waits for a phone, then sends it these events in order. */
  async function play(...script: ScriptedEvent[]) {
    if (io.sockets.sockets.size === 0) {
      await new Promise(resolve => io.once('connection', resolve));
    }
    for (const [name, payload] of script) io.emit(name, payload);
  }

  return { io, play };
}
