import { isUsable, SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import type { Track, TrackStep } from '../tracking/track';
import type { TimedFix } from './run';
import type { StopMemory } from './stop-memory';
import { advanceThrough } from './stop-rule';
import { StopsRepository } from './stops.repository';

/** Lets the rest of a backlog arrive, so that it is worked through once. */
const REBUILD_AFTER_MS = 30 * SECOND;

const usableFixes = ({ fixes }: Track): TimedFix[] =>
  fixes
    .filter(({ position }) => isUsable(position))
    .map(({ position: { lat, lng, accuracyM, recordedAt } }) => ({
      lat,
      lng,
      accuracyM,
      atMs: Date.parse(recordedAt),
    }));

const areInOrder = ({ lastMs = 0 }: StopMemory, fixes: TimedFix[]) =>
  fixes.every(({ atMs }, index) => atMs > (fixes[index - 1]?.atMs ?? lastMs));

/** Keeps stops up as fixes arrive. It writes only when a stop opens or closes. */
@Injectable()
export class StopStep implements TrackStep {
  private readonly rebuilds: Queue<{ watchId: string }>;

  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly stops: StopsRepository,
  ) {
    this.rebuilds = jobs.define({
      name: 'stop-rebuild',
      concurrency: 1,
      handle: ({ watchId }) => this.rebuild(watchId),
    });
  }

  async follow(tracks: Track[]): Promise<void> {
    const spans = [];
    const newlyStale = [];
    for (const track of tracks) {
      const { watchId } = track;
      const memory = (track.memory.stops ??= {});
      const fixes = usableFixes(track);
      const { staleFromMs } = memory;
      if (staleFromMs === undefined && areInOrder(memory, fixes)) {
        for (const span of advanceThrough(memory, fixes)) {
          spans.push({ ...span, watchId });
        }
        continue;
      }
      if (staleFromMs === undefined) newlyStale.push({ watchId });
      memory.staleFromMs = Math.min(
        staleFromMs ?? Infinity,
        ...fixes.map(({ atMs }) => atMs),
      );
    }
    this.db.alongside(this.stops.save(spans));
    await this.rebuilds.enqueue(
      newlyStale,
      later(this.clock.now(), REBUILD_AFTER_MS),
    );
  }

  /** Works late fixes in, giving the stops that the same fixes in order would have. */
  rebuild(watchId: string): Promise<void> {
    return this.db.atomically(async () => {
      const memory = await this.stops.lockMemory(watchId);
      const staleFromMs = memory?.stops?.staleFromMs;
      if (staleFromMs === undefined) return;

      const fixes = await this.stops.rewind(watchId, new Date(staleFromMs));
      const stops: StopMemory = {};
      const spans = advanceThrough(stops, fixes);
      await this.stops.save(spans.map(span => ({ ...span, watchId })));
      await this.stops.saveMemory(watchId, { ...memory, stops });
    });
  }
}
