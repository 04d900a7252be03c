import { HOUR, SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { NewAlert } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { CommandsService } from '../commands/commands.service';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { Round } from '../jobs/round';
import { ClassMode } from '../schedules/class-mode';
import { isThere, verdictOf, type Verdict } from './attendance';
import {
  DueArrivalsRepository,
  type DueArrival,
} from './due-arrivals.repository';
import { nextTurn, onceAsked } from './turn';

/** After an outage, an arrival that was due longer ago than this is no longer news. */
const WORTH_TELLING_FOR_MS = 6 * HOUR;

const asAlert = (arrival: DueArrival, verdict: Verdict): NewAlert => ({
  type: 'not_arrived',
  familyId: arrival.familyId,
  watchId: arrival.watchId,
  zoneId: arrival.zoneId,
  occurredAt: arrival.dueAt,
  position: arrival.lastPosition ?? undefined,
  details: {
    zoneName: arrival.zoneName,
    noRecentPosition: verdict === 'no_position',
  },
  onceKey: `${arrival.zoneId} ${arrival.dueAt.toISOString()}`,
});

/** Takes each expected arrival through its two steps, as they come due. */
@Injectable()
export class ArrivalRound extends Round {
  protected readonly everyMs = SECOND;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly due: DueArrivalsRepository,
    private readonly classMode: ClassMode,
    private readonly commands: CommandsService,
    private readonly alerts: AlertsService,
  ) {
    super();
  }

  async run(): Promise<void> {
    for (;;) {
      const now = this.clock.now();
      const watchIds = await this.due.nextWatches(now);
      if (watchIds.length === 0) return;
      await this.db.atomically(async () =>
        this.step(await this.due.lock(watchIds, now), now),
      );
    }
  }

  private async step(arrivals: DueArrival[], now: Date): Promise<void> {
    const oldest = later(now, -WORTH_TELLING_FOR_MS);
    const expected = await this.withoutDaysOff(
      arrivals.filter(({ dueAt }) => dueAt >= oldest),
    );
    const toAsk = expected.filter(one => !one.asked).map(one => one.watchId);
    await this.commands.request(toAsk, 'locate', {});
    await this.judge(
      expected.filter(({ asked }) => asked),
      now,
    );

    function turnAfter(arrival: DueArrival) {
      const { dueAt, timeZone, asked } = arrival;
      if (dueAt < oldest) return nextTurn(arrival, timeZone, oldest);
      return asked ? nextTurn(arrival, timeZone, dueAt) : onceAsked(dueAt, now);
    }
    await this.due.saveTurns(
      arrivals.map(arrival => ({ id: arrival.id, ...turnAfter(arrival) })),
    );
  }

  private async judge(arrivals: DueArrival[], now: Date): Promise<void> {
    const inDoubt = arrivals.filter(
      arrival => !isThere(arrival, arrival.lastPosition, arrival.dueAt),
    );
    const trails = await this.due.trails(inDoubt);
    const misses = inDoubt.flatMap(arrival => {
      const trail = trails.get(arrival.id);
      const verdict = verdictOf(arrival, trail, arrival.lastPosition, now);
      return verdict === 'arrived' ? [] : asAlert(arrival, verdict);
    });
    const raised = await this.alerts.raise(misses);
    await this.due.keepAwaiting(
      raised.map(({ id: alertId, watchId, zoneId, occurredAt }) => ({
        watchId,
        awaited: { alertId, zoneId, dueAt: occurredAt.getTime() },
      })),
    );
  }

  private async withoutDaysOff(arrivals: DueArrival[]): Promise<DueArrival[]> {
    const kept: DueArrival[] = [];
    for (const at of new Set(arrivals.map(({ dueAt }) => dueAt.getTime()))) {
      const group = arrivals.filter(({ dueAt }) => dueAt.getTime() === at);
      const watchIds = group.map(({ watchId }) => watchId);
      const off = await this.classMode.onDayOff(watchIds, new Date(at));
      kept.push(...group.filter(({ watchId }) => !off.has(watchId)));
    }
    return kept;
  }
}
