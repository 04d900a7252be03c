import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import type { Caller, CallerInFamily } from './caller';

type RemovalHook = (signInId: string) => Promise<unknown>;

@Injectable()
export class SignInsRepository {
  private readonly removalHooks: RemovalHook[] = [];

  constructor(
    private readonly db: Database,
    private readonly families: FamiliesRepository,
    private readonly clock: Clock,
  ) {}

  /** Undefined if the password changed while it was being checked. */
  begin(
    user: {
      id: string;
      passwordHash: string;
    },
    phoneName?: string,
  ): Promise<Caller | undefined> {
    const now = this.clock.now();
    return this.db.atomically(async () => {
      const unchanged = await this.db.query
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forShare()
        .executeTakeFirst();
      return (
        unchanged &&
        this.db.query
          .insertInto('signIns')
          .values({
            userId: user.id,
            phoneName,
            createdAt: now,
            renewedAt: now,
          })
          .returning(['id as signInId', 'userId'])
          .executeTakeFirst()
      );
    });
  }

  /** The one query that a request's rights cost. Undefined if the sign-in has ended. */
  async find(
    { signInId, userId }: Caller,
    { familyId, watchId }: { familyId?: string; watchId?: string } = {},
  ): Promise<CallerInFamily | undefined> {
    let member = this.families
      .members()
      .where('userId', '=', userId)
      .where('familyId', '=', anyId(familyId ? [familyId] : []));
    if (watchId) {
      member = member.where('familyId', '=', ({ selectFrom }) =>
        selectFrom('watches').select('familyId').where('id', '=', watchId),
      );
    }
    const row = await this.db.query
      .selectFrom('signIns')
      .leftJoin(member.as('member'), join => join.onTrue())
      .selectAll('member')
      .where('id', '=', signInId)
      .executeTakeFirst();
    return row && { signInId, userId, member: row.role && (row as Member) };
  }

  ofUser(userId: string) {
    return this.db.query
      .selectFrom('signIns')
      .select(['id', 'phoneName', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .execute();
  }

  async renew(signInId: string): Promise<void> {
    await this.db.query
      .updateTable('signIns')
      .set({ renewedAt: this.clock.now() })
      .where('id', '=', signInId)
      .execute();
  }

  /** Runs `hook` for each sign-in that ends, in the same transaction if there is one. */
  afterRemoval(hook: RemovalHook): void {
    this.removalHooks.push(hook);
  }

  /** Deletes a user's sign-ins, all of them unless told otherwise, and answers their ids. */
  async remove(
    userId: string,
    { only, except }: { only?: string; except?: string },
  ): Promise<string[]> {
    let query = this.db.query
      .deleteFrom('signIns')
      .where('userId', '=', userId);
    if (only) query = query.where('id', '=', only);
    if (except) query = query.where('id', '!=', except);
    const ids = (await query.returning('id').execute()).map(({ id }) => id);
    for (const hook of this.removalHooks) {
      for (const id of ids) await hook(id);
    }
    return ids;
  }
}
