import { LIMITS, type PushTokenDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { Clock } from '../config/clock';
import { builtOnce, type BlankOf } from '../database/built-once';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { FamiliesRepository } from '../families/families.repository';
import type { MemberPhone, PhonesByFamily } from './push';
import type { Phone } from './push-gateway';

@Injectable()
export class PushTokensRepository {
  private readonly memberPhones = builtOnce(
    (blank: BlankOf<{ familyIds: string[]; now: Date }>) =>
      this.families
        .members(blank('now'))
        .innerJoin('users', 'users.id', 'memberships.userId')
        .innerJoin('pushTokens', 'pushTokens.userId', 'memberships.userId')
        .select(['users.language', 'users.notifications'])
        .select(['token', 'platform', 'ringsWhenSilenced'])
        .where('familyId', '=', anyId(blank('familyIds'))),
  );

  constructor(
    private readonly db: Database,
    private readonly families: FamiliesRepository,
    private readonly clock: Clock,
  ) {}

  /** Gives the token to this sign-in, whoever had it. Past the limit, the sign-in's oldest go. */
  async register(
    { userId, signInId }: Caller,
    phone: PushTokenDto,
  ): Promise<void> {
    const row = {
      token: phone.token,
      userId,
      signInId,
      platform: phone.platform,
      allowed: phone.allowed ?? true,
      ringsWhenSilenced: phone.ringsWhenSilenced ?? false,
      registeredAt: this.clock.now(),
      reminded: false,
    };
    await this.db.query
      .insertInto('pushTokens')
      .values(row)
      .onConflict(conflict => conflict.column('token').doUpdateSet(row))
      .execute();
    await this.db.query
      .deleteFrom('pushTokens')
      .where('token', 'in', ({ selectFrom }) =>
        selectFrom('pushTokens')
          .select('token')
          .where('signInId', '=', signInId)
          .orderBy('registeredAt', 'desc')
          .offset(LIMITS.pushTokensPerSignIn),
      )
      .execute();
  }

  find(userId: string, token: string): Promise<Phone | undefined> {
    return this.db.query
      .selectFrom('pushTokens')
      .select(['token', 'platform', 'ringsWhenSilenced'])
      .where(({ and }) => and({ userId, token }))
      .executeTakeFirst();
  }

  async remove(token: string): Promise<void> {
    await this.db.query
      .deleteFrom('pushTokens')
      .where('token', '=', token)
      .execute();
  }

  /** The phones of these families' present members, by family. */
  async phonesOf(familyIds: string[]): Promise<PhonesByFamily> {
    const now = this.clock.now();
    const phones = await this.memberPhones(this.db, { familyIds, now });
    const byFamily = new Map(familyIds.map(id => [id, [] as MemberPhone[]]));
    for (const phone of phones) byFamily.get(phone.familyId)?.push(phone);
    return byFamily;
  }
}
