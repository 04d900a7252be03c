import type { Position } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql, type RawBuilder } from 'kysely';
import { builtOnce, type BlankOf } from '../database/built-once';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import type { PairedWatch } from '../watch-link/frame';
import { lockedWatches } from '../watches/locked-watches';
import { emptyTrack, type Track, type TrackState } from './track';

interface Saved {
  track: Track;
  /** The transaction that wrote the row, which PostgreSQL keeps in `xmin` until the next one. */
  version: string;
}

type ReadRow = TrackState | { watchId: string; familyId: null };

function requireNone(changed: ReadRow[]): void {
  if (changed.length > 0)
    throw new Error('A watch has changed since it was saved');
}

const insertFixes = (source: RawBuilder<unknown>) => sql`
  insert into positions (
    id, watch_id, lat, lng, accuracy_m, source, recorded_at, received_at
  )
  select fix.* from ${source} as fix (
    id uuid, "watchId" uuid, lat float8, lng float8, "accuracyM" integer,
    source text, "recordedAt" timestamptz, "receivedAt" timestamptz
  )
  on conflict do nothing
`;

const saveChanges = builtOnce(
  (blank: BlankOf<{ changes: string; seenAt: Date }>) =>
    sql<{ version: string }>`
      with track as (
        select * from json_to_recordset(${blank('changes')}) as track (
          "watchId" uuid, fixes json, battery integer, memory json
        )
      ), inserted as (
        ${insertFixes(sql`track, json_to_recordset(track.fixes)`)}
      ), updated as (
        update watches set
          last_position = coalesce(track.fixes -> -1, last_position),
          battery = track.battery,
          rule_memory = track.memory,
          last_seen_at = ${blank('seenAt')}
        from track
        where id = track."watchId" and id = any(array(select "watchId" from track))
      )
      select pg_current_xact_id()::xid as version
    `,
);

/** Each method is one statement, whatever the size of the batch. */
@Injectable()
export class TrackingRepository {
  /** By link, since a new one rewrites the watch's row. */
  private readonly saved = new WeakMap<PairedWatch, Saved>();

  private readonly lockAndReadChanged = builtOnce(
    (blank: BlankOf<{ watchIds: string[]; versions: string[] }>) => {
      const locked = lockedWatches(this.db)
        .select(['familyId', 'lastSosAt', 'battery'])
        .select(['ruleMemory', 'lastPosition', sql`xmin`.as('version')])
        .where('id', '=', anyId(sql`array(select id from known)`));
      return sql<ReadRow>`
        with known (id, version) as (
          select * from unnest(${blank('watchIds')}::uuid[], ${blank('versions')}::xid[])
        ), locked as ${locked}
        select id as watch_id, family_id, last_sos_at, battery, rule_memory as memory,
          last_position->>'recordedAt' as newest_at
        from known left join locked using (id)
        where locked.version is distinct from known.version
      `;
    },
  );

  constructor(private readonly db: Database) {}

  hasAtHand(watches: PairedWatch[]): boolean {
    return watches.every(watch => this.saved.has(watch));
  }

  /**
   * Locks every row, but reads only those that have changed since this server saved them.
   * With all at hand it does not wait to know: the transaction fails if one has.
   */
  async lockTracks(watches: PairedWatch[]): Promise<Map<string, Track>> {
    const tracks = new Map<string, Track>();
    const versions = watches.map(watch => {
      const saved = this.saved.get(watch);
      // Steps change it in place, so it is only kept again if they commit.
      this.saved.delete(watch);
      if (saved) tracks.set(watch.watchId, saved.track);
      return saved?.version ?? '0';
    });
    const watchIds = watches.map(({ watchId }) => watchId);
    const changed = this.lockAndReadChanged(this.db, { watchIds, versions });
    if (tracks.size === watches.length) {
      this.db.alongside(changed.then(requireNone));
      return tracks;
    }
    for (const row of await changed) {
      if (row.familyId === null) tracks.delete(row.watchId);
      else tracks.set(row.watchId, emptyTrack(row));
    }
    return tracks;
  }

  /** Answers the ids of those that were not duplicates. */
  async insertPositions(positions: Position[]): Promise<Set<string>> {
    if (positions.length === 0) return new Set();
    const { rows } = await sql<{ id: string }>`
      ${insertFixes(sql`json_to_recordset(${json(positions)})`)} returning id
    `.execute(this.db.query);
    return new Set(rows.map(({ id }) => id));
  }

  /** Saves each watch, and those of its fixes that are not late. */
  async saveTracks(
    watches: PairedWatch[],
    tracks: Map<string, Track>,
    seenAt: Date,
  ): Promise<void> {
    const changes = Array.from(
      tracks.values(),
      ({ watchId, fixes, battery, memory }) => ({
        watchId,
        fixes: fixes.filter(fix => !fix.isLate).map(fix => fix.position),
        battery,
        memory,
      }),
    );
    const rows = await saveChanges(this.db, {
      changes: JSON.stringify(changes),
      seenAt,
    });

    const version = rows[0]?.version ?? '0';
    this.db.afterCommit(() => {
      for (const watch of watches) {
        const track = tracks.get(watch.watchId);
        if (track) this.saved.set(watch, { track: emptyTrack(track), version });
      }
    });
  }
}
