import type { Membership } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Expression } from 'kysely';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { accessOf, type Member } from './member';

@Injectable()
export class FamiliesRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Everyone who is in a family now. Each question of rights starts from this query. */
  members(now: Date | Expression<Date> = this.clock.now()) {
    return this.db.query
      .selectFrom('memberships')
      .select([
        'memberships.familyId',
        'memberships.userId',
        'memberships.role',
        'memberships.canSeeLocation',
        'memberships.isEmergencyContact',
      ])
      .where(is =>
        is('memberships.accessUntil', 'is', null).or(
          'memberships.accessUntil',
          '>',
          now,
        ),
      );
  }

  /** The members, with where and in what language to write to them. */
  recipients() {
    return this.members()
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['users.email', 'users.language']);
  }

  findMember(familyId: string, userId: string): Promise<Member | undefined> {
    return this.members()
      .where('familyId', '=', familyId)
      .where('userId', '=', userId)
      .executeTakeFirst();
  }

  async membershipsOf(userId: string): Promise<Membership[]> {
    const rows = await this.members()
      .select(({ selectFrom }) => [
        'relation',
        'accessUntil',
        // A family goes by its senior admin, so no name outlives an account.
        selectFrom('memberships as admins')
          .innerJoin('users', 'users.id', 'admins.userId')
          .select('displayName')
          .whereRef('admins.familyId', '=', 'memberships.familyId')
          .where('admins.role', '=', 'admin')
          .orderBy('admins.joinedAt')
          .limit(1)
          .as('familyName'),
      ])
      .where('userId', '=', userId)
      .orderBy('joinedAt')
      .execute();
    return rows.map(row => ({
      ...row,
      ...accessOf(row),
      familyName: row.familyName ?? '',
      status: 'active',
    }));
  }

  /** Makes a family with this user as its first admin, and answers its id. */
  async create(userId: string): Promise<string> {
    const now = this.clock.now();
    const { id } = await this.db.query
      .insertInto('families')
      .values({ createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await this.db.query
      .insertInto('memberships')
      .values({
        familyId: id,
        userId,
        role: 'admin',
        relation: 'parent',
        canSeeLocation: true,
        isEmergencyContact: true,
        joinedAt: now,
      })
      .execute();
    return id;
  }

  /** Runs one change to a family at a time, so that its limits hold when requests race. */
  inTurn<T>(familyId: string, change: () => Promise<T>): Promise<T> {
    return this.db.atomically(async () => {
      await this.db.lock(`family:${familyId}`);
      return change();
    });
  }
}
