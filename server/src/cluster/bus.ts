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
import { logFailure } from '../logging/unattended';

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

  constructor(private readonly db: Database) {}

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
    // One connection listens. The other sends, which keeps notices in order.
    const listening = this.db.addPool({ min: 1, max: 1 });
    const sending = this.db.addPool({ min: 1, max: 1 });
    const pool = {
      connect: () => this.connectListener(listening),
      query: sending.query.bind(sending),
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
  }

  private async connectListener(pool: pg.Pool): Promise<pg.PoolClient> {
    const client = await pool.connect();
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
