import { SECOND } from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'kysely';
import { InjectSettings, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { unattended } from '../logging/unattended';

const BEAT_MS = 5 * SECOND;

export interface ServerWatcher {
  /** These servers are dead. Runs once across the others, in one transaction. */
  died: (serverIds: string[]) => Promise<unknown>;
  /** This server was taken for dead, and is not. */
  revived?: () => Promise<unknown>;
}

/** Notices dead servers, so that nothing they held stays marked as held. */
@Injectable()
export class Heartbeat implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly watchers: ServerWatcher[] = [];
  private timer?: NodeJS.Timeout;
  private beating?: Promise<void>;

  constructor(
    private readonly db: Database,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  watch(watcher: ServerWatcher): void {
    this.watchers.push(watcher);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.beat();
    this.timer = setInterval(() => {
      this.beating = unattended('A heartbeat', this.beat());
    }, BEAT_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.beating;
  }

  async beat(): Promise<void> {
    await this.db.atomically(async () => {
      if (await this.renew()) return;
      for (const { revived } of this.watchers) await revived?.();
    });
    await this.db.atomically(async () => {
      const dead = await this.removeDead();
      if (dead.length === 0) return;
      for (const { died } of this.watchers) await died(dead);
    });
  }

  /** False if this server's row had to be made anew. */
  private async renew(): Promise<boolean> {
    const id = this.db.serverId;
    const { numUpdatedRows } = await this.db.query
      .updateTable('servers')
      .set({ seenAt: sql`now()` })
      .where('id', '=', id)
      .executeTakeFirst();
    if (numUpdatedRows > 0) return true;
    const keyIds = this.settings.DATA_KEYS.map(key => key.id);
    await this.db.query.insertInto('servers').values({ id, keyIds }).execute();
    return false;
  }

  /** A killed process loses its connections at once; a lost host only stops beating. */
  private async removeDead(): Promise<string[]> {
    const rows = await this.db.query
      .deleteFrom('servers')
      .where('id', '!=', this.db.serverId)
      .where(
        sql<boolean>`(seen_at < now() - interval '30 seconds' or not exists (
          select from pg_stat_activity where application_name = servers.id::text
        ))`,
      )
      .returning('id')
      .execute();
    return rows.map(({ id }) => id);
  }
}
