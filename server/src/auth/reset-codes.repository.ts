import { LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import { keyedDigest } from '../crypto/digests';
import { Database } from '../database/database';

@Injectable()
export class ResetCodesRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  async replace(userId: string, code: string): Promise<void> {
    const row = {
      userId,
      codeHash: this.hashOf(userId, code),
      expiresAt: later(this.clock.now(), LIMITS.resetCodeLifeMs),
    };
    await this.db.query
      .insertInto('resetCodes')
      .values(row)
      .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
      .execute();
  }

  /** True at most once for a code. */
  async redeem(userId: string, code: string): Promise<boolean> {
    const { numDeletedRows } = await this.db.query
      .deleteFrom('resetCodes')
      .where('userId', '=', userId)
      .where('codeHash', '=', this.hashOf(userId, code))
      .where('expiresAt', '>', this.clock.now())
      .executeTakeFirst();
    return numDeletedRows > 0;
  }

  private hashOf(userId: string, code: string): Buffer {
    return keyedDigest(this.settings.JWT_SECRET, `${userId} ${code}`);
  }
}
