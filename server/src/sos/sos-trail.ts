import {
  isDuringSos,
  LIMITS,
  may,
  sosStartMs,
  type Position,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlertFeed } from '../alerts/alert-feed';
import { Clock } from '../config/clock';
import { demand, type Member } from '../families/member';
import { oldestServed } from '../history/oldest-served';
import { PositionsRepository } from '../history/positions.repository';
import { Refusal } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import type { Track, TrackStep } from '../tracking/track';

/**
 * The child's fixes of the 30 minutes after an SOS. While those last, an
 * emergency contact gets them even without the right to see the location.
 */
@Injectable()
export class SosTrail implements TrackStep {
  constructor(
    private readonly clock: Clock,
    private readonly events: LiveEvents,
    private readonly feed: AlertFeed,
    private readonly positions: PositionsRepository,
  ) {}

  follow(tracks: Track[]): void {
    const nowMs = this.clock.now().getTime();
    for (const { familyId, lastSosAt, fixes } of tracks) {
      const startMs = lastSosAt?.getTime();
      if (startMs === undefined || !isDuringSos(startMs, nowMs)) continue;
      for (const { position } of fixes) {
        if (!isDuringSos(startMs, Date.parse(position.recordedAt))) continue;
        this.events.toFamily(familyId, 'receiveSos', 'sos.position', position);
      }
    }
  }

  async read(member: Member, alertId: string): Promise<Position[]> {
    const sos = await this.feed.one(member, alertId);
    if (sos.type !== 'sos') throw new Refusal('not_found');
    const startMs = sosStartMs(sos);
    const now = this.clock.now();
    if (!may(member, 'seeLocation')) {
      demand(member, 'receiveSos');
      if (!isDuringSos(startMs, now.getTime())) return [];
    }
    return this.positions.trail(sos.watchId, [
      new Date(Math.max(startMs, oldestServed(now).getTime())),
      new Date(startMs + LIMITS.sosWindowMs),
    ]);
  }
}
