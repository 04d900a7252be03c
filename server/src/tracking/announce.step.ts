import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { LiveEvents } from '../realtime/live-events';
import type { Track, TrackStep } from './track';

/** Moves the marker and the battery on the family's phones. */
@Injectable()
export class AnnounceStep implements TrackStep {
  constructor(
    private readonly events: LiveEvents,
    private readonly clock: Clock,
  ) {}

  follow(tracks: Track[]): void {
    const lastSeenAt = this.clock.now().toISOString();
    for (const { watchId, familyId, battery, fixes, batteryLevels } of tracks) {
      for (const { position, isLate } of fixes) {
        if (isLate) continue;
        this.events.streamToFamily(
          familyId,
          'seeLocation',
          'position.new',
          position,
        );
      }
      if (batteryLevels.length === 0) continue;
      this.events.streamToFamily(familyId, 'belong', 'watch.status', {
        watchId,
        battery,
        lastSeenAt,
      });
    }
  }
}
