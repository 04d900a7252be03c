import type { IsoTime } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { Audiences } from '../realtime/audiences';
import { LiveEvents } from '../realtime/live-events';
import type { Track, TrackStep } from './track';

/** Moves the marker and the battery on the family's phones. */
@Injectable()
export class AnnounceStep implements TrackStep {
  constructor(
    private readonly db: Database,
    private readonly audiences: Audiences,
    private readonly events: LiveEvents,
    private readonly clock: Clock,
  ) {}

  follow(tracks: Track[]): void {
    // Only then is it known who listens: a phone that connects sooner reads the fix before.
    this.db.afterCommit(() => {
      const lastSeenAt = this.clock.now().toISOString();
      for (const track of tracks) {
        if (this.audiences.isAnywhere(track.familyId))
          this.announce(track, lastSeenAt);
      }
    });
  }

  private announce(track: Track, lastSeenAt: IsoTime): void {
    const { watchId, familyId, battery, fixes, batteryLevels } = track;
    for (const { position, isLate } of fixes) {
      if (isLate) continue;
      this.events.streamToFamily(
        familyId,
        'seeLocation',
        'position.new',
        position,
      );
    }
    if (batteryLevels.length === 0) return;
    this.events.streamToFamily(familyId, 'belong', 'watch.status', {
      watchId,
      battery,
      lastSeenAt,
    });
  }
}
