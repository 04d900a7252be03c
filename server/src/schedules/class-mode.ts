import {
  currentClass,
  isDayOff,
  mergeWindows,
  readClock,
  type ClassPlan,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { SettingsSync } from '../commands/settings-sync';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { LiveEvents } from '../realtime/live-events';
import { SosHooks } from '../sos/sos-hooks';
import { watchClock } from '../watches/watch-clock';
import { classLiftedUntil } from './class-lift';
import { DaysOffService } from './days-off.service';
import { SchedulesService } from './schedules.service';

/** When watches are in class, by the same rule that the watch and the app follow. */
@Injectable()
export class ClassMode {
  constructor(
    sync: SettingsSync,
    sos: SosHooks,
    events: LiveEvents,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly schedules: SchedulesService,
    private readonly daysOff: DaysOffService,
  ) {
    // The watch's record tells phones that class mode is lifted.
    sos.afterSos(async ({ familyId }) =>
      events.listChanged(familyId, 'watches'),
    );
    sync.define('classMode', async watchIds => {
      const watches = await this.withPlans(watchIds);
      return new Map(watches.map(({ id, plan }) => [id, plan]));
    });
  }

  /** When the class that this watch is in ends. Null if it is in none, or an SOS has lifted it. */
  async until(watchId: string): Promise<Date | null> {
    return (await this.untilEach([watchId])).get(watchId) ?? null;
  }

  /** As `until`, for many watches at once. Only those in class are in the answer. */
  async untilEach(watchIds: string[]): Promise<Map<string, Date>> {
    const now = this.clock.now();
    const ends = new Map<string, Date>();
    for (const watch of await this.withPlans(watchIds)) {
      const period = currentClass(
        watch.plan,
        watchClock(watch.timeZone, now),
        now.getTime(),
        classLiftedUntil(watch.lastSosAt, now),
      );
      if (period) ends.set(watch.id, new Date(period.endsAt));
    }
    return ends;
  }

  /** Those of these watches for which `at` falls on a day off, each on its own calendar. */
  async onDayOff(
    watchIds: string[],
    at = this.clock.now(),
  ): Promise<Set<string>> {
    const off = (await this.withPlans(watchIds)).filter(
      ({ plan, timeZone }) => {
        const { day } = readClock(watchClock(timeZone, at), at.getTime());
        return isDayOff(plan.daysOff, day);
      },
    );
    return new Set(off.map(({ id }) => id));
  }

  private async withPlans(watchIds: string[]) {
    if (watchIds.length === 0) return [];
    const watches = await this.db.query
      .selectFrom('watches')
      .select(['id', 'timeZone', 'classModeEnabled', 'lastSosAt'])
      .where('id', '=', anyId(watchIds))
      .execute();
    const schedules = await this.schedules.entries(watchIds);
    const daysOff = await this.daysOff.entries(watchIds);
    return watches.map(watch => {
      const ranges = daysOff.get(watch.id) ?? [];
      const plan: ClassPlan = {
        enabled: watch.classModeEnabled,
        windows: mergeWindows(schedules.get(watch.id) ?? []),
        daysOff: ranges.map(({ firstDay, lastDay }) => ({ firstDay, lastDay })),
      };
      return { ...watch, plan };
    });
  }
}
