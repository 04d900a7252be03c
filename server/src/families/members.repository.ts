import type { Language } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { FamiliesRepository } from './families.repository';
import type { Member, StoredAccess } from './member';

export type Seat = Pick<Member, 'familyId' | 'userId'>;

export interface MemberRow extends Seat, StoredAccess {
  joinedAt: Date;
  displayName: string;
  email: string;
  language: Language;
}

const columnsOf = (member: Seat & StoredAccess) => ({
  familyId: member.familyId,
  userId: member.userId,
  role: member.role,
  relation: member.relation,
  canSeeLocation: member.canSeeLocation,
  isEmergencyContact: member.isEmergencyContact,
  accessUntil: member.accessUntil,
});

@Injectable()
export class MembersRepository {
  constructor(
    private readonly db: Database,
    private readonly families: FamiliesRepository,
    private readonly clock: Clock,
  ) {}

  /** The family's members with their names, addresses and languages, seniors first. */
  ofFamily(familyId: string): Promise<MemberRow[]> {
    return this.families
      .recipients()
      .select(['relation', 'accessUntil', 'joinedAt', 'displayName'])
      .where('familyId', '=', familyId)
      .orderBy('joinedAt')
      .execute();
  }

  /** Undefined if the member has gone, or if their access no longer ends then. */
  findEndingAt(
    { familyId, userId }: Seat,
    accessUntil: Date,
  ): Promise<MemberRow | undefined> {
    return this.db.query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .selectAll('memberships')
      .select(['displayName', 'email', 'language'])
      .where(({ and }) => and({ familyId, userId, accessUntil }))
      .executeTakeFirst();
  }

  async save(member: Seat & StoredAccess): Promise<void> {
    const columns = columnsOf(member);
    await this.db.query
      .insertInto('memberships')
      .values({ ...columns, joinedAt: this.clock.now() })
      .onConflict(conflict =>
        conflict.columns(['familyId', 'userId']).doUpdateSet(columns),
      )
      .execute();
  }

  async remove({ familyId, userId }: Seat): Promise<void> {
    await this.db.query
      .deleteFrom('memberships')
      .where(({ and }) => and({ familyId, userId }))
      .execute();
  }
}
