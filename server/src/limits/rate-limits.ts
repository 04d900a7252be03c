import { SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { InjectSettings, type Settings } from '../config/settings';
import { keyedDigest } from '../crypto/digests';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import { RATES, type RateName } from './rates';

type Count = [rate: RateName, subject: string];

/** Counts outside the caller's transaction, so that a refused attempt still counts. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly db: Database,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  /** Counts one more, and refuses past the limit. */
  async spend(...count: Count): Promise<void> {
    if (!(await this.take(count, 1))) throw new Refusal('rate_limited');
  }

  /** Counts `amount` more, unless that would pass the limit. Answers whether it did. */
  async take(count: Count, amount: number): Promise<boolean> {
    const { limiter, key } = this.counter(count);
    const { consumedPoints } = await limiter.penalty(key, amount);
    if (consumedPoints <= limiter.points) return true;
    await limiter.reward(key, amount);
    return false;
  }

  /** Each kind has its own count, so a flood of messages stops no call and no acknowledgement. */
  spendWrite(sender: string, kind: string): Promise<void> {
    return this.spend('writesPerSenderAndKind', `${sender} ${kind}`);
  }

  /**
   * Counts a guess only if it finds nothing. It is charged first and refunded
   * after, so that guesses sent all at once cannot outrun the count.
   */
  async guess<T>(
    counts: Count[],
    attempt: () => Promise<T | undefined>,
  ): Promise<T | undefined> {
    const toRefund: Count[] = [];
    try {
      for (const count of counts) {
        await this.spend(...count);
        toRefund.push(count);
      }
      const result = await attempt();
      if (result === undefined) toRefund.length = 0;
      return result;
    } finally {
      await Promise.all(
        toRefund
          .map(count => this.counter(count))
          .map(({ limiter, key }) => limiter.reward(key)),
      );
    }
  }

  async forget(...count: Count): Promise<void> {
    const { limiter, key } = this.counter(count);
    await limiter.delete(key);
  }

  private counter([rate, subject]: Count) {
    return {
      // Subjects are e-mail and network addresses, which the table need not hold.
      key: keyedDigest(this.settings.JWT_SECRET, subject).toString('base64url'),
      limiter: new RateLimiterPostgres({
        storeClient: this.db.sidePool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: rate,
        points: RATES[rate].count,
        duration: RATES[rate].perMs / SECOND,
      }),
    };
  }
}
