import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import { unattended } from '../logging/unattended';

/**
 * A look at the database that every server takes every few seconds, for work
 * that comes due by the thousand and would be too slow as one job each.
 */
export abstract class Round implements OnApplicationBootstrap, OnModuleDestroy {
  protected abstract readonly everyMs: number;
  private timer?: NodeJS.Timeout;
  private running?: Promise<unknown>;

  /** Must be harmless to run on several servers at once. */
  abstract run(): Promise<void>;

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.running ??= unattended(this.constructor.name, this.run()).then(
        () => (this.running = undefined),
      );
    }, this.everyMs);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
  }
}
