import { EventEmitter, once } from 'node:events';
import { LIMITS } from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import { Database } from '../database/database';
import { logFailure, unattended } from '../logging/unattended';

/**
 * Carries notices to every server, this one included, over Socket.IO's
 * PostgreSQL adapter. A notice is a hint: one sent during a gap is lost.
 */
@Injectable()
export class Bus implements OnModuleInit, OnApplicationShutdown {
  readonly io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyBytes,
    // The watch link answers the other upgrades.
    destroyUpgrade: false,
  });

  private readonly line = new EventEmitter<{ down: []; up: [] }>();
  private closed = false;

  private readonly listening: pg.Pool;
  /** A single connection, which keeps notices in order. */
  private readonly sending: pg.Pool;

  constructor(private readonly db: Database) {
    this.listening = db.addPool({ min: 1, max: 1 });
    this.sending = db.addPool({ min: 1, max: 1 });
  }

  /**
   * Declares a kind of notice, and returns the function that sends one after
   * the current transaction commits. Call it from a constructor.
   */
  topic<Notice>(
    name: string,
    receive: (notice: Notice, from: 'here' | 'elsewhere') => void,
  ): (notice: Notice) => void {
    this.io.on(name, (notice: Notice) => receive(notice, 'elsewhere'));
    return notice =>
      this.db.afterCommit(() => {
        receive(notice, 'here');
        if (!this.closed) this.io.serverSideEmit(name, notice);
      });
  }

  /** Called as a gap begins and again as it ends: what notices kept current must be read anew. */
  onGap(listener: () => void): void {
    this.line.on('down', listener).on('up', listener);
  }

  async onModuleInit(): Promise<void> {
    const pool = {
      connect: () => this.connectListener(),
      query: this.sending.query.bind(this.sending),
    };
    this.io.adapter(
      createAdapter(pool as pg.Pool, {
        errorHandler: error => logFailure('A notice between servers', error),
      }),
    );
    await once(this.line, 'up');
  }

  async onApplicationShutdown(): Promise<void> {
    this.closed = true;
    await this.io.sockets.adapter.close();
    // Waits its turn behind the notices that are still to go out.
    await unattended('Sending the last notices', this.sending.query('select'));
  }

  private async connectListener(): Promise<pg.PoolClient> {
    const client = await this.listening.connect();
    // The adapter's only query on this client is its LISTEN.
    client.once('drain', () => this.line.emit('up'));
    // The adapter connects again by itself, but never gives the dead client back.
    client.once('end', () => {
      client.release(true);
      this.line.emit('down');
    });
    return client;
  }
}
