import { SECOND } from '@mitaine/contract';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
  type OnModuleInit,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { logFailure } from '../logging/unattended';
import { throughPool } from './connections';
import { Queue, type QueueOptions } from './queue';

type AnyQueue = Omit<Queue<never>, 'enqueue' | 'discard'>;

/** What must happen later. Jobs live in PostgreSQL, so any server can run them. */
@Injectable()
export class Jobs
  implements OnModuleInit, OnApplicationBootstrap, BeforeApplicationShutdown
{
  readonly queues: AnyQueue[] = [];
  private readonly boss: PgBoss;
  private polling?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    this.boss = new PgBoss({
      ...throughPool(db.sidePool),
      // Maintenance is what frees the jobs of a killed server.
      maintenanceIntervalSeconds: 1,
      archiveCompletedAfterSeconds: 120,
      deleteAfterMinutes: 1,
    });
    this.boss.on('error', error => logFailure('The job queue', error));
  }

  /** Declares a kind of job. Call it from a constructor. */
  define<Data extends object>(options: QueueOptions<Data>): Queue<Data> {
    const queue = new Queue(options, this.boss, this.db, this.clock);
    this.queues.push(queue);
    return queue;
  }

  onModuleInit(): Promise<void> {
    return this.db.exclusively('migrations', async () => {
      await this.boss.start();
      for (const { name, cron } of this.queues.map(queue => queue.options)) {
        await this.boss.createQueue(name);
        if (cron) await this.boss.schedule(name, cron, {});
      }
    });
  }

  onApplicationBootstrap(): void {
    for (const queue of this.queues) queue.start();
    this.polling = setInterval(() => {
      for (const queue of this.queues) queue.wake();
    }, SECOND);
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearInterval(this.polling);
    await Promise.all(this.queues.map(queue => queue.stop()));
    await this.boss.stop({ graceful: false });
  }
}
