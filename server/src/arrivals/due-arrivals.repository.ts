import { LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { later } from '../config/clock';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import { lockedWatches } from '../watches/locked-watches';
import type { AwaitedArrival, Trail } from './attendance';
import type { Turn } from './turn';

/** Few enough that a fix never waits long for its watch. */
const BATCH = 100;

export type DueArrival = Awaited<
  ReturnType<DueArrivalsRepository['lock']>
>[number];

/** Each method's cost in statements is the same for any size of batch. */
@Injectable()
export class DueArrivalsRepository {
  constructor(private readonly db: Database) {}

  async nextWatches(now: Date): Promise<string[]> {
    const rows = await this.db.query
      .selectFrom('arrivals')
      .select('watchId')
      .where('wakeAt', '<=', now)
      .orderBy('wakeAt')
      .limit(BATCH)
      .execute();
    return rows.map(({ watchId }) => watchId);
  }

  /** Those that no other server has taken meanwhile. Watches are locked first, as deleting a zone does. */
  async lock(watchIds: string[], now: Date) {
    await lockedWatches(this.db).where('id', '=', anyId(watchIds)).execute();
    return this.db.query
      .selectFrom('arrivals')
      .innerJoin('watches', 'watches.id', 'arrivals.watchId')
      .innerJoin('zones', 'zones.id', 'arrivals.zoneId')
      .selectAll('arrivals')
      .select(['watches.familyId', 'timeZone', 'lastPosition'])
      .select(['zones.name as zoneName', 'lat', 'lng', 'radiusM'])
      .where('watchId', '=', anyId(watchIds))
      .where('watches.id', '=', anyId(watchIds))
      .where('wakeAt', '<=', now)
      .forUpdate('arrivals')
      .$narrowType<{ dueAt: Date }>()
      .execute();
  }

  /** By arrival id. One with no usable fix has no trail. */
  async trails(arrivals: DueArrival[]): Promise<Map<string, Trail>> {
    if (arrivals.length === 0) return new Map();
    const wanted = arrivals.map(({ id, watchId, dueAt }) => ({
      id,
      watchId,
      since: later(dueAt, -LIMITS.arrivalLookBackMs),
    }));
    const { rows } = await sql<{ id: string; places: string; endedAt: Date }>`
      select id, places, ended_at
      from json_to_recordset(${json(wanted)})
        as wanted (id uuid, "watchId" uuid, since timestamptz),
      lateral (
        select max(recorded_at) as ended_at,
          json_agg(json_build_object('lat', lat, 'lng', lng) order by recorded_at)::text as places
        from positions
        where watch_id = "watchId" and recorded_at >= since
          and accuracy_m <= ${LIMITS.usableAccuracyM}
      ) as trail
      where ended_at is not null
    `.execute(this.db.query);
    // Read as text, or the query builder would rename the keys of every fix.
    return new Map(
      rows.map(({ id, places, endedAt }) => [
        id,
        { places: JSON.parse(places) as Trail['places'], endedAt },
      ]),
    );
  }

  async saveTurns(turns: (Turn & { id: string })[]): Promise<void> {
    await sql`
      update arrivals set
        due_at = turn."dueAt", wake_at = turn."wakeAt", asked = turn.asked
      from json_to_recordset(${json(turns)})
        as turn (id uuid, "dueAt" timestamptz, "wakeAt" timestamptz, asked boolean)
      where arrivals.id = turn.id
        and arrivals.id = ${anyId(turns.map(({ id }) => id))}
    `.execute(this.db.query);
  }

  /** Adds to the rule memory of these watches, which the caller has locked. */
  async keepAwaiting(
    misses: { watchId: string; awaited: AwaitedArrival }[],
  ): Promise<void> {
    if (misses.length === 0) return;
    await sql`
      update watches set rule_memory = jsonb_set(
        rule_memory::jsonb, '{awaited}',
        coalesce(rule_memory::jsonb -> 'awaited', '[]') || added.awaited
      )
      from (
        select "watchId", jsonb_agg(awaited) as awaited
        from json_to_recordset(${json(misses)}) as miss ("watchId" uuid, awaited jsonb)
        group by "watchId"
      ) as added
      where id = "watchId" and id = ${anyId(misses.map(one => one.watchId))}
    `.execute(this.db.query);
  }
}
