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
      const fixes = tracks.flatMap(track => track.fixes);
      if (!fixes[0]) return;
      const receivedMs = Date.parse(fixes[0].position.receivedAt);
      this.metrics.fixes.inc(fixes.length);
      this.metrics.fixDelay.observe(
        (this.clock.now().getTime() - receivedMs) / SECOND,
      );
    });
  }
}
