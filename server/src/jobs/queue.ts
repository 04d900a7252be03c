import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND } from '@mitaine/contract';
import { sql } from 'kysely';
import type PgBoss from 'pg-boss';
import type { Clock } from '../config/clock';
import { Batcher } from '../database/batcher';
import type { Database } from '../database/database';
import { anyId } from '../database/sql';
import { logFailure, unattended } from '../logging/unattended';
import { throughPool, throughScope } from './connections';
import { deleteJobs } from './delete-jobs';

export interface QueueOptions<Data> {
  name: string;
  /** May run twice for one job, so it must be harmless to repeat. Throwing retries it. */
  handle: (data: Data) => Promise<unknown>;
  /** How many run at once on one server. A slow job delays no other. */
  concurrency?: number;
  /** After this, the job's server is taken for dead and another runs it. */
  timeoutMs?: number;
  retryEveryMs?: number;
  retryForMs?: number;
  /** A slower pace for the jobs that have long been failing. */
  slowRetry?: { when: (data: Data) => boolean; everyMs: number };
  /** The pause after finding a few jobs, so that those that follow share their queries. */
  gatherMs?: number;
  /** Runs on the connections kept for SOS. */
  urgent?: boolean;
  /** Also runs on this schedule, in UTC, once across all servers. */
  cron?: string;
}

/** Hundreds of jobs started in one turn of the event loop would keep an SOS waiting. */
const STARTED_AT_ONCE = 20;

const DEFAULTS = {
  concurrency: 4,
  timeoutMs: 30 * SECOND,
  retryEveryMs: 5 * SECOND,
  retryForMs: 7 * DAY,
};

/**
 * One kind of job. pg-boss's own workers settle a batch as a whole and keep
 * what is done; this one settles each job alone, and deletes it.
 */
export class Queue<Data extends object> {
  readonly options: QueueOptions<Data> & typeof DEFAULTS;
  private readonly bookkeeping: PgBoss.ConnectionOptions;
  private readonly running = new Set<Promise<void>>();
  private fetching?: Promise<void>;
  private mayHaveJobs = false;
  private working = false;

  private readonly finished = new Batcher((ids: string[]) =>
    this.onOwnPool(() =>
      this.boss.deleteJob(this.options.name, ids, this.bookkeeping),
    ),
  );

  constructor(
    options: QueueOptions<Data>,
    private readonly boss: PgBoss,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    this.options = { ...DEFAULTS, ...options };
    // An SOS waits for the disk once, to be stored. To forget that its job ran is only to repeat it.
    this.bookkeeping = options.urgent
      ? throughPool(db.unflushedPool)
      : throughScope(db);
  }

  /** Adds jobs in the current transaction. Those with no time start right after the commit. */
  enqueue(jobs: Data[], at?: Date): Promise<void> {
    return this.insert(
      jobs.map(data => ({ data })),
      at,
    );
  }

  /** As `enqueue`, in place of the jobs that have the same `field`. */
  async replace(field: keyof Data & string, jobs: Data[]): Promise<void> {
    if (jobs.length === 0) return;
    const newer = jobs.map(data => ({ id: randomUUID(), data }));
    // In no transaction, two at once could each discard the other's jobs.
    await this.db.atomically(() =>
      Promise.all([
        this.discard(
          field,
          jobs.flatMap(data => data[field] ?? []),
          newer.map(({ id }) => id),
        ),
        this.insert(newer),
      ]),
    );
  }

  /**
   * Drops, in the current transaction, the jobs whose `field` has one of these
   * values. One that is running finishes, but is not tried again.
   */
  async discard(
    field: keyof Data & string,
    values: unknown[],
    sparedIds: string[] = [],
  ): Promise<void> {
    if (values.length === 0) return;
    await deleteJobs(
      this.db,
      sql`name = ${this.options.name} and data ->> ${field} = any(${values})
        and not id = ${anyId(sparedIds)}`,
    );
  }

  start(): void {
    this.working = true;
    this.wake();
  }

  wake(): void {
    this.mayHaveJobs = true;
    this.fill();
  }

  /** Resolves once nothing is being fetched or run here. */
  async idle(): Promise<void> {
    while (this.fetching ?? this.running.size > 0) {
      await this.fetching;
      await Promise.all(this.running);
    }
  }

  stop(): Promise<void> {
    this.working = false;
    return this.idle();
  }

  private async insert(
    jobs: { id?: string; data: Data }[],
    at?: Date,
  ): Promise<void> {
    if (jobs.length === 0) return;
    const { name, timeoutMs, retryEveryMs, retryForMs } = this.options;
    // pg-boss keeps PostgreSQL's time, so it is told a delay and not an instant.
    const delayMs = at ? at.getTime() - this.clock.now().getTime() : 0;
    await this.boss.insert(
      jobs.map(job => ({
        ...job,
        name,
        startAfter: `${Math.max(0, delayMs)} milliseconds`,
        expireInSeconds: Math.ceil(timeoutMs / SECOND),
        retryDelay: Math.ceil(retryEveryMs / SECOND),
        retryLimit: Math.ceil(retryForMs / retryEveryMs),
      })),
      throughScope(this.db, { keepsPlans: true }),
    );
    if (delayMs <= 0) this.db.afterCommit(() => this.wake());
  }

  private onOwnPool(work: () => Promise<void>): Promise<void> {
    return this.options.urgent ? this.db.urgently(work) : this.db.apart(work);
  }

  private fill(): void {
    const room = this.options.concurrency - this.running.size;
    if (!this.working || !this.mayHaveJobs || this.fetching || room <= 0)
      return;
    this.mayHaveJobs = false;
    this.fetching = unattended(
      `Fetching ${this.options.name} jobs`,
      this.onOwnPool(() => this.take(Math.min(room, STARTED_AT_ONCE))),
    ).then(() => {
      this.fetching = undefined;
      this.fill();
    });
  }

  private async take(batchSize: number): Promise<void> {
    const jobs = await this.boss.fetch<Data>(this.options.name, {
      batchSize,
      ...this.bookkeeping,
    });
    if (jobs.length === batchSize) this.mayHaveJobs = true;
    for (const job of jobs) {
      const run = unattended('Settling a job', this.run(job)).then(() => {
        this.running.delete(run);
        this.fill();
      });
      this.running.add(run);
    }
    const { gatherMs } = this.options;
    const isTrickle = jobs.length > 0 && jobs.length < batchSize;
    if (gatherMs && isTrickle) await sleep(gatherMs);
  }

  private async slowDown(id: string, data: Data): Promise<void> {
    const { name, slowRetry } = this.options;
    if (!slowRetry?.when(data)) return;
    await sql`
      update pgboss.job set retry_delay = ${Math.ceil(slowRetry.everyMs / SECOND)}
      where name = ${name} and id = ${id}
    `.execute(this.db.query);
  }

  private async run({ id, name, data }: PgBoss.Job<Data>): Promise<void> {
    try {
      await this.options.handle(data);
    } catch (error) {
      logFailure(`A ${name} job`, error);
      await this.slowDown(id, data);
      await this.boss.fail(name, id, {}, this.bookkeeping);
      return;
    }
    await this.finished.add(id);
  }
}
