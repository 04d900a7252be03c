import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { SECOND } from '@mitaine/contract';
import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

const GRACE_MS = 5 * SECOND;

/** Bounds a shutdown: a phone that has lost its network would never answer the close. */
@Injectable()
export class Stragglers implements OnModuleInit, OnModuleDestroy {
  // Node's own `closeAllConnections` leaves out the WebSockets.
  private readonly sockets = new Set<Socket>();

  constructor(private readonly host: HttpAdapterHost) {}

  onModuleInit(): void {
    const http = this.host.httpAdapter.getHttpServer() as Server;
    http.on('connection', socket => {
      this.sockets.add(socket.on('close', () => this.sockets.delete(socket)));
    });
  }

  onModuleDestroy(): void {
    setTimeout(() => {
      for (const socket of this.sockets) socket.destroy();
    }, GRACE_MS).unref();
  }
}
