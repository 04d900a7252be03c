import { LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { later } from '../config/clock';
import { Database } from '../database/database';
import type { Span } from './silence-rule';

/** Longer than this without a round on any server is an outage. */
const LONGEST_GAP_MS = 90 * SECOND;
/** When this many watches go together and none is left, the fault is on our side. */
const MASS_LOSS = { watches: 20, withinMs: 5 * MINUTE };

/** Keeps track of when we could be reached, so that our own outage counts against no watch. */
@Injectable()
export class Listening {
  constructor(private readonly db: Database) {}

  /** Notes the present, and answers the spans newest first: none while we are cut off. */
  async extend(now: Date): Promise<Span[]> {
    if (await this.isCutOff()) return [];
    return this.db.atomically(async () => {
      await this.db.lock('listening');
      const { numUpdatedRows } = await this.db.query
        .updateTable('listeningSpans')
        .set({ until: sql`greatest(until, ${now})` })
        .where('until', '>=', later(now, -LONGEST_GAP_MS))
        .executeTakeFirst();
      if (!numUpdatedRows) {
        await this.db.query
          .insertInto('listeningSpans')
          .values({ since: now, until: now })
          .execute();
      }
      return this.db.query
        .selectFrom('listeningSpans')
        .selectAll()
        .where('until', '>=', later(now, -LIMITS.historyMs))
        .orderBy('since', 'desc')
        .execute();
    });
  }

  /** The servers run, but what stands in front of them lets no watch through. */
  private async isCutOff(): Promise<boolean> {
    const { rows } = await sql`
      select from watches
      where not exists (select from watches where server_id is not null)
        and last_seen_at >= (select max(last_seen_at) from watches)
          - ${MASS_LOSS.withinMs} * interval '1 ms'
      limit ${MASS_LOSS.watches}
    `.execute(this.db.query);
    return rows.length === MASS_LOSS.watches;
  }
}
