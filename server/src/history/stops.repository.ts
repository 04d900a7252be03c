import { LIMITS, type LatLng } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { builtOnce, type BlankOf } from '../database/built-once';
import { Database } from '../database/database';
import { json } from '../database/sql';
import type { RuleMemory } from '../tracking/rule-memory';
import { lockedWatches } from '../watches/locked-watches';
import type { TimedFix } from './run';
import type { StopSpan } from './stop-rule';

export interface PlacedStop extends LatLng {
  arrivedAt: Date;
  leftAt: Date | null;
  lastFixAt: Date;
}

const saveStops = builtOnce(
  (blank: BlankOf<{ stops: string }>) => sql`
    insert into stops (watch_id, arrived_at, left_at)
    select * from json_to_recordset(${blank('stops')}) as stop (
      "watchId" uuid, "arrivedAt" timestamptz, "leftAt" timestamptz
    )
    on conflict (watch_id, arrived_at) do update set left_at = excluded.left_at
  `,
);

@Injectable()
export class StopsRepository {
  constructor(private readonly db: Database) {}

  async save(spans: (StopSpan & { watchId: string })[]): Promise<void> {
    if (spans.length === 0) return;
    const stops = spans.map(({ watchId, arrivedMs, leftMs }) => ({
      watchId,
      arrivedAt: new Date(arrivedMs),
      leftAt: leftMs === null ? null : new Date(leftMs),
    }));
    await saveStops(this.db, { stops: JSON.stringify(stops) });
  }

  async lockMemory(watchId: string): Promise<RuleMemory | undefined> {
    const watch = await lockedWatches(this.db)
      .select('ruleMemory')
      .where('id', '=', watchId)
      .executeTakeFirst();
    return watch?.ruleMemory;
  }

  async saveMemory(watchId: string, memory: RuleMemory): Promise<void> {
    await this.db.query
      .updateTable('watches')
      .set({ ruleMemory: json(memory) })
      .where('id', '=', watchId)
      .execute();
  }

  /**
   * Deletes the last stop that ended before `time` and all after it, and answers
   * the fixes to build them from. Nothing before a stop's start bears on it.
   */
  async rewind(watchId: string, time: Date): Promise<TimedFix[]> {
    const { query } = this.db;
    const settled = await query
      .selectFrom('stops')
      .select('arrivedAt')
      .where('watchId', '=', watchId)
      .where('leftAt', '<', time)
      .orderBy('arrivedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    const from = settled?.arrivedAt ?? new Date(0);
    await query
      .deleteFrom('stops')
      .where('watchId', '=', watchId)
      .where('arrivedAt', '>=', from)
      .execute();
    const fixes = await query
      .selectFrom('positions')
      .select(['lat', 'lng', 'accuracyM', 'recordedAt'])
      .where('watchId', '=', watchId)
      .where('recordedAt', '>=', from)
      .where('accuracyM', '<=', LIMITS.usableAccuracyM)
      .orderBy(sql`recorded_at, lat, lng`)
      .execute();
    return fixes.map(({ recordedAt, ...fix }) => ({
      ...fix,
      atMs: recordedAt.getTime(),
    }));
  }

  /** The stops that touch a period, each at the median of its fixes since `oldest`. */
  async touching(
    watchId: string,
    from: Date,
    to: Date,
    oldest: Date,
  ): Promise<PlacedStop[]> {
    const { rows } = await sql<PlacedStop>`
      select arrived_at, left_at, place.* from stops, lateral (
        select
          percentile_cont(0.5) within group (order by lat) as lat,
          percentile_cont(0.5) within group (order by lng) as lng,
          max(recorded_at) as last_fix_at
        from positions
        where watch_id = stops.watch_id
          and recorded_at between greatest(arrived_at, ${oldest}) and coalesce(left_at, 'infinity')
          and accuracy_m <= ${LIMITS.usableAccuracyM}
      ) as place
      where watch_id = ${watchId} and arrived_at < ${to}
        and (left_at is null or left_at >= ${from}) and last_fix_at is not null
      order by arrived_at
    `.execute(this.db.query);
    return rows;
  }
}
