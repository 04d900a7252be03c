import { HOUR, may, MINUTE, SECOND, type Right } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Batcher } from '../database/batcher';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { Metrics } from '../metrics/metrics';
import { RELAY_TIMEOUT_MS } from './gorush-gateway';
import { PushGateway, type Phone, type PushContent } from './push-gateway';
import { PushTokensRepository } from './push-tokens.repository';

/** One push to one phone. */
export interface PushJob {
  userId: string;
  /** Without it, no right is needed. */
  familyId?: string;
  watchId?: string;
  token: string;
  right: Right;
  /** Of the jobs that share a slot, only the newest waits. */
  slot?: string;
  queuedAt: number;
  content: PushContent;
}

const PACE = {
  // A job mostly waits for the relay, so many can hang before any other is held up.
  concurrency: 250,
  timeoutMs: RELAY_TIMEOUT_MS + 2 * SECOND,
  retryEveryMs: 2 * SECOND,
};

@Injectable()
export class PushQueues {
  private readonly urgent: Queue<PushJob>;
  private readonly everyday: Queue<PushJob>;
  private readonly lookups = new Batcher((jobs: PushJob[]) =>
    this.entitledPhones(jobs),
  );
  private readonly urgentLookups = new Batcher((jobs: PushJob[]) =>
    this.db.urgently(() => this.entitledPhones(jobs)),
  );

  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly gateway: PushGateway,
    private readonly tokens: PushTokensRepository,
    private readonly clock: Clock,
    private readonly metrics: Metrics,
  ) {
    this.urgent = jobs.define({
      ...PACE,
      name: 'sos-push',
      urgent: true,
      slowRetry: this.slowerAfter(HOUR),
      handle: async job => this.deliver(job, await this.urgentLookups.add(job)),
    });
    this.everyday = jobs.define({
      ...PACE,
      name: 'push',
      gatherMs: 50,
      slowRetry: this.slowerAfter(MINUTE),
      handle: async job => this.deliver(job, await this.lookups.add(job)),
    });
  }

  async enqueue(jobs: PushJob[]): Promise<void> {
    const newest = new Map(jobs.map(job => [job.slot ?? job.content.id, job]));
    for (const queue of [this.urgent, this.everyday]) {
      const its = [...newest.values()].filter(
        job => (job.content.tone === 'sos') === (queue === this.urgent),
      );
      await queue.replace('slot', its);
    }
  }

  discardUrgent(slots: string[]): Promise<void> {
    return this.urgent.discard('slot', slots);
  }

  /** Neither a long outage nor a token that is always refused may keep the database busy. */
  private slowerAfter(ms: number) {
    return {
      when: (job: PushJob) => this.clock.now().getTime() - job.queuedAt >= ms,
      everyMs: 30 * SECOND,
    };
  }

  private async deliver(job: PushJob, phone?: Phone): Promise<void> {
    const { userId, token, content } = job;
    if (!phone || content.expiresAt <= this.clock.now().getTime()) return;
    const outcome = await this.gateway
      .send(
        userId,
        { ...content, phone },
        content.tone === 'notice' ? 'normal' : 'high',
      )
      .catch((error: unknown) => {
        this.metrics.pushes.inc({ outcome: 'failed' });
        throw error;
      });
    this.metrics.pushes.inc({ outcome });
    if (outcome === 'sent' && content.tone === 'sos') {
      const delayMs = this.clock.now().getTime() - job.queuedAt;
      this.metrics.sosDelay.observe(delayMs / SECOND);
    }
    if (outcome === 'dead_token') await this.tokens.remove(token);
  }

  /** Each job's phone, unless it changed hands or its owner lost the right while the job waited. */
  private async entitledPhones(jobs: PushJob[]) {
    const phones = await this.tokens.phonesOf(
      jobs.flatMap(job => job.familyId ?? []),
    );
    return Promise.all(
      jobs.map(async ({ familyId, userId, token, right }) =>
        familyId
          ? phones
              .get(familyId)
              ?.find(
                phone =>
                  phone.token === token &&
                  phone.userId === userId &&
                  may(phone, right),
              )
          : this.tokens.find(userId, token),
      ),
    );
  }
}
