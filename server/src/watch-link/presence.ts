import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Batcher } from '../database/batcher';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import { LiveEvents } from '../realtime/live-events';
import { lockedWatches } from '../watches/locked-watches';

export interface LinkChange {
  watchId: string;
  linkId: string;
  online: boolean;
  heardAt: Date;
}

interface PresenceRow {
  id: string;
  familyId: string;
  serverId: string | null;
  lastSeenAt: Date | null;
}

/** Records which link, on which server, holds each watch, and tells the families. */
@Injectable()
export class Presence {
  private readonly batcher = new Batcher((changes: LinkChange[]) =>
    this.write(changes),
  );

  constructor(
    private readonly db: Database,
    private readonly events: LiveEvents,
  ) {}

  record(change: LinkChange): Promise<void> {
    return this.batcher.add(change);
  }

  idle(): Promise<void> {
    return this.batcher.idle();
  }

  /** Marks offline each watch that these servers held. */
  releaseServers(serverIds: string[]): Promise<void> {
    return this.assign('serverId', serverIds, null);
  }

  /** Marks online again the watches of these links, unless they have linked elsewhere since. */
  reclaim(linkIds: string[]): Promise<void> {
    return this.assign('linkId', linkIds, this.db.serverId);
  }

  private async assign(
    column: 'serverId' | 'linkId',
    ids: string[],
    serverId: string | null,
  ): Promise<void> {
    const held = lockedWatches(this.db).where(column, '=', anyId(ids));
    this.announce(
      await this.db.query
        .updateTable('watches')
        .set({ serverId })
        .where('id', 'in', held)
        .returning(['id', 'familyId', 'serverId', 'lastSeenAt'])
        .execute(),
    );
  }

  private async write(changes: LinkChange[]): Promise<void> {
    const latest = new Map(changes.map(change => [change.watchId, change]));
    const locked = lockedWatches(this.db).where(
      'id',
      '=',
      anyId([...latest.keys()]),
    );
    // The close of an old link must not undo the newer one, wherever that is.
    const { rows } = await sql<PresenceRow>`
      update watches set
        link_id = change."linkId",
        server_id = case when change.online then ${this.db.serverId}::uuid end,
        last_seen_at = greatest(last_seen_at, change."heardAt")
      from json_to_recordset(${json([...latest.values()])}) as change (
        "watchId" uuid, "linkId" uuid, online boolean, "heardAt" timestamptz
      )
      where id = any(array(${locked}))
        and id = change."watchId"
        and (change.online or link_id = change."linkId")
      returning id, family_id, server_id, last_seen_at
    `.execute(this.db.query);
    this.announce(rows);
  }

  private announce(rows: PresenceRow[]): void {
    for (const { id, familyId, serverId, lastSeenAt } of rows) {
      this.events.streamToFamily(familyId, 'belong', 'watch.status', {
        watchId: id,
        online: serverId !== null,
        lastSeenAt: lastSeenAt?.toISOString() ?? null,
      });
    }
  }
}
