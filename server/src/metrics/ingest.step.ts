import { SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import type { Track, TrackStep } from '../tracking/track';
import { Metrics } from './metrics';

@Injectable()
export class IngestMetricsStep implements TrackStep {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly metrics: Metrics,
  ) {}

  follow(tracks: Track[]): void {
    this.db.afterCommit(() => {
      const nowMs = this.clock.now().getTime();
      for (const { fixes } of tracks) {
        if (!fixes[0]) continue;
        const receivedMs = Date.parse(fixes[0].position.receivedAt);
        this.metrics.fixes.inc(fixes.length);
        this.metrics.fixDelay.observe((nowMs - receivedMs) / SECOND);
      }
    });
  }
}
