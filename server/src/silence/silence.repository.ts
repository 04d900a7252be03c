import { LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { Resolution } from '../alerts/alerts.repository';
import { later } from '../config/clock';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import { lockedWatches } from '../watches/locked-watches';

export type SilentWatch = Awaited<
  ReturnType<SilenceRepository['stillSilent']>
>[number];

@Injectable()
export class SilenceRepository {
  constructor(private readonly db: Database) {}

  /** The watches whose present silence has had no alert. */
  async untold(heardBy: Date): Promise<string[]> {
    const rows = await this.silent(heardBy)
      .where(
        sql<boolean>`not exists (
          select from alerts
          where watch_id = watches.id and type = 'watch_silent' and resolved_at is null
        )`,
      )
      .execute();
    return rows.map(({ id }) => id);
  }

  stillSilent(watchIds: string[], heardBy: Date) {
    return this.silent(heardBy)
      .select(['familyId', 'lastSeenAt', 'lastPosition', 'battery'])
      .select('ruleMemory')
      .where('id', '=', anyId(watchIds))
      .$narrowType<{ lastSeenAt: Date }>()
      .execute();
  }

  /** The open alerts of watches that have been heard since. */
  ended(): Promise<Resolution[]> {
    return this.db.query
      .selectFrom('alerts')
      .innerJoin('watches', 'watches.id', 'alerts.watchId')
      .select(['alerts.id', 'lastSeenAt as at'])
      .where('type', '=', sql.lit('watch_silent'))
      .where('resolvedAt', 'is', null)
      .whereRef('lastSeenAt', '>', 'occurredAt')
      .$narrowType<{ at: Date }>()
      .execute();
  }

  /** The watches linked to this server that have reported nothing since then. */
  async idleHere(since: Date): Promise<string[]> {
    const rows = await this.db.query
      .selectFrom('watches')
      .select('id')
      .where('serverId', '=', this.db.serverId)
      .where('lastSeenAt', '<', since)
      .execute();
    return rows.map(({ id }) => id);
  }

  async noteHeard(signs: { id: string; at?: Date }[]): Promise<void> {
    if (signs.length === 0) return;
    const ids = anyId(signs.map(({ id }) => id));
    await sql`
      update watches set last_seen_at = greatest(last_seen_at, sign.at)
      from json_to_recordset(${json(signs)}) as sign (id uuid, at timestamptz)
      where watches.id = sign.id
        and watches.id = any(array(${lockedWatches(this.db).where('id', '=', ids)}))
    `.execute(this.db.query);
  }

  /** One in a drawer for weeks is left out, or it would alert again once its alert is purged. */
  private silent(heardBy: Date) {
    return this.db.query
      .selectFrom('watches')
      .select('id')
      .where('serverId', 'is', null)
      .where('lastSeenAt', '<=', heardBy)
      .where('lastSeenAt', '>', later(heardBy, -LIMITS.historyMs));
  }
}
