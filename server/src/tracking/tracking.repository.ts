import type { IsoTime, Position } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import { lockedWatches } from '../watches/locked-watches';
import type { Track } from './track';

/** Each method is one statement, whatever the size of the batch. */
@Injectable()
export class TrackingRepository {
  constructor(private readonly db: Database) {}

  async lockTracks(watchIds: string[]): Promise<Track[]> {
    const rows = await lockedWatches(this.db)
      .select(['familyId', 'lastSosAt', 'battery', 'ruleMemory'])
      .select(sql<IsoTime | null>`last_position->>'recordedAt'`.as('newestAt'))
      .where('id', '=', anyId(watchIds))
      .execute();
    return rows.map(row => ({
      watchId: row.id,
      familyId: row.familyId,
      newestAt: row.newestAt,
      lastSosAt: row.lastSosAt,
      battery: row.battery,
      memory: row.ruleMemory,
      fixes: [],
      batteryLevels: [],
    }));
  }

  /** Answers the ids of those that were not duplicates. */
  async insertPositions(positions: Position[]): Promise<Set<string>> {
    if (positions.length === 0) return new Set();
    const { rows } = await sql<{ id: string }>`
      insert into positions (
        id, watch_id, lat, lng, accuracy_m, source, recorded_at, received_at
      )
      select * from json_to_recordset(${json(positions)}) as fix (
        id uuid, "watchId" uuid, lat float8, lng float8, "accuracyM" integer,
        source text, "recordedAt" timestamptz, "receivedAt" timestamptz
      )
      on conflict do nothing
      returning id
    `.execute(this.db.query);
    return new Set(rows.map(({ id }) => id));
  }

  async saveTracks(tracks: Track[], seenAt: Date): Promise<void> {
    const states = tracks.map(({ watchId, fixes, battery, memory }) => ({
      watchId,
      newest: fixes.findLast(({ isLate }) => !isLate)?.position,
      battery,
      memory,
    }));
    await sql`
      update watches set
        last_position = coalesce(track.newest, last_position),
        battery = track.battery,
        rule_memory = track.memory,
        last_seen_at = ${seenAt}
      from json_to_recordset(${json(states)}) as track (
        "watchId" uuid, newest json, battery integer, memory json
      )
      where id = track."watchId"
        and id = ${anyId(tracks.map(({ watchId }) => watchId))}
    `.execute(this.db.query);
  }
}
