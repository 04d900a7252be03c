import { LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import { keyedDigest } from '../crypto/digests';
import { Database } from '../database/database';
import type { UserRow } from '../users/users.repository';

type Owner = Pick<UserRow, 'id' | 'email'>;

@Injectable()
export class ResetCodesRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  async replace(user: Owner, code: string): Promise<void> {
    const row = {
      userId: user.id,
      codeHash: this.hashOf(user, code),
      expiresAt: later(this.clock.now(), LIMITS.resetCodeLifeMs),
    };
    await this.db.query
      .insertInto('resetCodes')
      .values(row)
      .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
      .execute();
  }

  /** True at most once for a code. */
  async redeem(user: Owner, code: string): Promise<boolean> {
    const { numDeletedRows } = await this.db.query
      .deleteFrom('resetCodes')
      .where('userId', '=', user.id)
      .where('codeHash', '=', this.hashOf(user, code))
      .where('expiresAt', '>', this.clock.now())
      .executeTakeFirst();
    return numDeletedRows > 0;
  }

  async revoke(userId: string): Promise<void> {
    await this.db.query
      .deleteFrom('resetCodes')
      .where('userId', '=', userId)
      .execute();
  }

  /** With the address in it, a code mailed just as the address changes is void too. */
  private hashOf({ id, email }: Owner, code: string): Buffer {
    return keyedDigest(this.settings.JWT_SECRET, `${id} ${email} ${code}`);
  }
}
