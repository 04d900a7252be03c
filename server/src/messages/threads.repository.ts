import { may } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';

/** One member's place in one thread. */
export interface Seat extends Member {
  threadId: string;
  /** Null in the Family group. */
  watchId: string | null;
  /** They read nothing from before this. */
  joinedAt: Date;
  lastSequence: number;
  readThrough: number;
}

interface Where {
  familyId?: string;
  threadId?: string;
  userId?: string;
  watchId?: string;
}

/** Who is in which thread. It is asked each time, so a change of rights holds at once. */
@Injectable()
export class ThreadsRepository {
  constructor(
    private readonly db: Database,
    private readonly families: FamiliesRepository,
  ) {}

  async seats({ familyId, threadId, userId, watchId }: Where): Promise<Seat[]> {
    const rows = await this.families
      .members()
      .innerJoin('threads', 'threads.familyId', 'memberships.familyId')
      .leftJoin('readMarks', join =>
        join
          .onRef('readMarks.threadId', '=', 'threads.id')
          .onRef('readMarks.userId', '=', 'memberships.userId'),
      )
      .select(({ fn, lit, exists, selectFrom }) => [
        'threads.id as threadId',
        'threads.watchId',
        'memberships.joinedAt',
        'lastSequence',
        fn.coalesce('readThrough', lit(0)).as('readThrough'),
        exists(
          selectFrom('contacts')
            .select('contacts.id')
            .whereRef('contacts.watchId', '=', 'threads.watchId')
            .whereRef('contacts.userId', '=', 'threads.userId'),
        ).as('isContact'),
      ])
      .where(eb =>
        eb('threads.userId', 'is', null).or(
          'threads.userId',
          '=',
          eb.ref('memberships.userId'),
        ),
      )
      .where(eb =>
        eb.and({
          'threads.familyId': familyId,
          'threads.id': threadId,
          'threads.watchId': watchId,
          'memberships.userId': userId,
        }),
      )
      .execute();
    return rows.filter(
      row => !row.watchId || row.isContact || may(row, 'manage'),
    );
  }

  async seat(where: Where & { userId: string }): Promise<Seat | undefined> {
    return (await this.seats(where))[0];
  }

  /** A member's threads. Those that they do not have yet are made. */
  async seatsOf({ familyId, userId }: Member): Promise<Seat[]> {
    await this.makeMissing(familyId, userId);
    return this.seats({ familyId, userId });
  }

  /** Undefined if this user may not write to this child. */
  async seatWithChild(
    where: Required<Omit<Where, 'threadId'>>,
  ): Promise<Seat | undefined> {
    const seat = await this.seat(where);
    if (seat) return seat;
    await this.makeMissing(where.familyId, where.userId);
    return this.seat(where);
  }

  /** Never moves back. Answers whether it moved. */
  async markRead(seat: Seat, readThrough: number): Promise<boolean> {
    const { familyId, userId, threadId } = seat;
    const moved = await this.db.query
      .insertInto('readMarks')
      .values({ familyId, userId, threadId, readThrough })
      .onConflict(conflict =>
        conflict
          .columns(['threadId', 'userId'])
          .doUpdateSet({ readThrough })
          .where('readMarks.readThrough', '<', readThrough),
      )
      .returning('readThrough')
      .execute();
    return moved.length > 0;
  }

  /** The Family group, and a thread with each child. Having a row gives no right to it. */
  private async makeMissing(familyId: string, userId: string): Promise<void> {
    await sql`
      insert into threads (family_id, user_id, watch_id)
      select id, null, null from families where id = ${familyId}
      union all
      select family_id, user_id, watches.id
      from watches join memberships using (family_id)
      where family_id = ${familyId} and user_id = ${userId}
      order by 3
      on conflict do nothing`.execute(this.db.query);
  }
}
