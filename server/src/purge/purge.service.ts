import { HOUR, MINUTE } from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql, type RawBuilder } from 'kysely';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { localTime } from '../watches/local-time';
import { SWEEPS, type Sweep } from './sweeps';

/** 03:00 in Montréal is night from coast to coast. */
const PURGE_HOUR = 3;
const PURGE_ZONE = 'America/Toronto';
const ROWS_PER_STATEMENT = 2000;
const WATCHES_PER_PAGE = 20;

/** Deletes what is past its time, in statements too small to hold anything up. */
@Injectable()
export class PurgeService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly purges: Queue<object>;
  private stopping = false;

  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    this.purges = jobs.define({
      name: 'purge',
      concurrency: 1,
      timeoutMs: HOUR,
      handle: () => this.purge(),
    });
    jobs.define({
      name: 'purge-check',
      cron: '0 * * * *',
      handle: () => this.queueIfDue(),
    });
  }

  /** Makes up for a night on which no server was running. */
  async onApplicationBootstrap(): Promise<void> {
    await this.queueIfDue();
  }

  onModuleDestroy(): void {
    this.stopping = true;
  }

  /** True for the one server that queues the latest night's purge. */
  queueIfDue(): Promise<boolean> {
    const night = localTime(this.clock.now(), PURGE_ZONE)
      .subtract(PURGE_HOUR, 'hours')
      .startOf('day')
      .toDate();
    return this.db.atomically(async () => {
      const claimed = await this.db.query
        .insertInto('purges')
        .values({ night })
        .onConflict(conflict => conflict.doNothing())
        .returning('night')
        .execute();
      await this.purges.enqueue(claimed);
      return claimed.length > 0;
    });
  }

  private async purge(): Promise<void> {
    for (const sweep of SWEEPS) {
      const isOld = sweep.isOlderThan(later(this.clock.now(), -sweep.keptMs));
      if (!sweep.byWatch) await this.drain(sweep, isOld);
      else {
        for await (const ids of this.pagesOfWatches()) {
          await this.drain(sweep, sql`watch_id = ${anyId(ids)} and ${isOld}`);
        }
      }
    }
    // Cut short, so another server finishes it.
    if (this.stopping)
      await this.purges.enqueue([{}], later(this.clock.now(), MINUTE));
  }

  private async drain({ table, blank }: Sweep, isOld: RawBuilder<unknown>) {
    const from = sql.table(table);
    const change = blank
      ? sql`update ${from} set ${blank}`
      : sql`delete from ${from}`;
    // It skips what others have locked, and so waits for nobody.
    const statement = sql`${change} where ctid = any(array(
      select ctid from ${from} where ${isOld} limit ${ROWS_PER_STATEMENT} for no key update skip locked
    ))`;
    for (let isFull = true; isFull && !this.stopping;) {
      const { numAffectedRows } = await statement.execute(this.db.query);
      isFull = Number(numAffectedRows) === ROWS_PER_STATEMENT;
    }
  }

  private async *pagesOfWatches(): AsyncGenerator<string[]> {
    const watches = this.db.query
      .selectFrom('watches')
      .select('id')
      .orderBy('id')
      .limit(WATCHES_PER_PAGE);
    let page = await watches.execute();
    for (let last; (last = page.at(-1));) {
      yield page.map(({ id }) => id);
      page = await watches.where('id', '>', last.id).execute();
    }
  }
}
