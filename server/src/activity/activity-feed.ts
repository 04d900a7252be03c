import { LIMITS, type Activity, type FeedPageDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { Looks } from './looks';

const PAGE_LENGTH = 50;

@Injectable()
export class ActivityFeed {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly looks: Looks,
  ) {}

  /** Newest first. Nothing comes before an entry that has been purged. */
  async page(
    familyId: string,
    { before, limit = PAGE_LENGTH }: FeedPageDto,
  ): Promise<Activity[]> {
    await this.looks.stored();
    const oldest = later(this.clock.now(), -LIMITS.activityMs);
    let entries = this.db.query
      .selectFrom('activity')
      .leftJoin('users as author', 'author.id', 'activity.userId')
      .leftJoin('users as member', 'member.id', 'activity.memberId')
      .leftJoin('watches', 'watches.id', 'activity.watchId')
      .select(['activity.id', 'action', 'details', 'activity.createdAt'])
      .select(['userId', 'author.displayName as userName'])
      .select(['memberId', 'member.displayName as memberName'])
      .select(['watchId', 'childName'])
      .where('activity.familyId', '=', familyId)
      .where('activity.createdAt', '>=', oldest);
    if (before) {
      const last = this.db.query
        .selectFrom('activity')
        .select('seq')
        .where(({ and }) => and({ id: before, familyId }));
      entries = entries.where('seq', '<', last);
    }
    const rows = await entries.orderBy('seq', 'desc').limit(limit).execute();
    return rows.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
