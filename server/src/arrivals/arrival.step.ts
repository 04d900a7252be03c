import { Injectable } from '@nestjs/common';
import type { Resolution } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { Clock } from '../config/clock';
import type { Track, TrackStep } from '../tracking/track';
import { ZonesRepository } from '../zones/zones.repository';
import { arrivingFix, isStillAwaited, type AwaitedArrival } from './attendance';

/** Follows a missed arrival up when the child gets there. It makes no query unless one is awaited. */
@Injectable()
export class ArrivalStep implements TrackStep {
  constructor(
    private readonly zones: ZonesRepository,
    private readonly alerts: AlertsService,
    private readonly clock: Clock,
  ) {}

  async follow(tracks: Track[]): Promise<void> {
    const late = tracks.filter(({ memory }) => memory.awaited);
    if (late.length === 0) return;
    const zones = await this.zones.ofFamilies(late.map(one => one.familyId));

    const arrivals: Resolution[] = [];
    for (const { memory, fixes } of late) {
      const positions = fixes.map(({ position }) => position);
      const remaining: AwaitedArrival[] = [];
      for (const awaited of memory.awaited ?? []) {
        const zone = zones.find(({ id }) => id === awaited.zoneId);
        if (!zone || !isStillAwaited(awaited, this.clock.now())) continue;
        const fix = arrivingFix(awaited, zone, positions);
        if (fix) arrivals.push({ id: awaited.alertId, at: fix.recordedAt });
        else remaining.push(awaited);
      }
      memory.awaited = remaining.length > 0 ? remaining : undefined;
    }
    await this.alerts.resolve(arrivals);
  }
}
