import { Injectable } from '@nestjs/common';
import type { NewAlert } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { Clock } from '../config/clock';
import type { Track, TrackStep } from '../tracking/track';
import { isLow } from './low-battery';

@Injectable()
export class BatteryStep implements TrackStep {
  constructor(
    private readonly alerts: AlertsService,
    private readonly clock: Clock,
  ) {}

  async follow(tracks: Track[]): Promise<void> {
    const alerts: NewAlert[] = [];
    for (const { watchId, familyId, memory, batteryLevels } of tracks) {
      for (const { percent, recordedAt } of batteryLevels) {
        const wasLow = memory.batteryLow ?? false;
        memory.batteryLow = isLow(wasLow, percent) || undefined;
        if (wasLow || !memory.batteryLow) continue;
        alerts.push({
          type: 'low_battery',
          familyId,
          watchId,
          occurredAt: recordedAt ? new Date(recordedAt) : this.clock.now(),
          details: { battery: percent },
        });
      }
    }
    await this.alerts.raise(alerts);
  }
}
