import { DAY } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { Jobs } from '../jobs/jobs';
import { watchClock } from '../watches/watch-clock';
import { SettingsSync } from './settings-sync';

/** Several daily runs see each change, so an outage on one day loses nothing. */
const RECENT_MS = 3 * DAY;
const WATCHES_AT_ONCE = 100;

/** Tells each watch its offset and the next change, and the one after when that has passed. */
@Injectable()
export class ClockSetting {
  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sync: SettingsSync,
  ) {
    sync.define('clock', async watchIds => {
      const watches = await this.zones()
        .where('id', '=', anyId(watchIds))
        .execute();
      return new Map(
        watches.map(({ id, timeZone }) => [
          id,
          { timeZone, ...watchClock(timeZone, clock.now()) },
        ]),
      );
    });
    jobs.define({
      name: 'clock-changes',
      cron: '0 12 * * *',
      handle: () => this.refreshAfterChanges(),
    });
  }

  /** A watch that is away gets its clock when it reconnects. */
  private async refreshAfterChanges(): Promise<void> {
    const now = this.clock.now();
    const online = await this.zones()
      .where('serverId', 'is not', null)
      .execute();
    const due = online.flatMap(({ id, timeZone }) => {
      const changedAt = watchClock(timeZone, now).lastChange?.at;
      return changedAt && now.getTime() - Date.parse(changedAt) < RECENT_MS
        ? id
        : [];
    });
    while (due.length > 0) {
      await this.sync.refresh(due.splice(0, WATCHES_AT_ONCE), 'clock');
    }
  }

  private zones() {
    return this.db.query.selectFrom('watches').select(['id', 'timeZone']);
  }
}
