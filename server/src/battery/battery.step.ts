import { Injectable } from '@nestjs/common';
import type { NewAlert } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import type { Track, TrackStep } from '../tracking/track';
import { isLow } from './low-battery';

@Injectable()
export class BatteryStep implements TrackStep {
  constructor(
    private readonly db: Database,
    private readonly alerts: AlertsService,
    private readonly clock: Clock,
  ) {}

  follow(tracks: Track[]): void {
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
    this.db.alongside(this.alerts.raise(alerts));
  }
}
