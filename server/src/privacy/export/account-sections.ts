import { LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../../config/clock';
import { Database } from '../../database/database';
import { UsersService } from '../../users/users.service';
import type { Sections } from './lazy-json';
import { MessageSections } from './message-sections';
import { pagesOf } from './pages';

/** What is the user's own, whichever families they are still in. Columns are named, so that no secret slips in. */
@Injectable()
export class AccountSections {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly messages: MessageSections,
  ) {}

  of(userId: string): Sections {
    const { query } = this.db;
    return {
      user: () => this.users.describe(userId),
      signIns: () =>
        query
          .selectFrom('signIns')
          .select(['id', 'phoneName', 'createdAt', 'renewedAt'])
          .where('userId', '=', userId)
          .execute(),
      notifiedPhones: () =>
        query
          .selectFrom('pushTokens')
          .select(['signInId', 'platform', 'registeredAt'])
          .select(['allowed', 'ringsWhenSilenced'])
          .where('userId', '=', userId)
          .execute(),
      consents: () =>
        query
          .selectFrom('consents')
          .select(['watchId', 'wording', 'givenAt'])
          .where('userId', '=', userId)
          .execute(),
      acceptedInvites: () =>
        query
          .selectFrom('invites')
          .select(['id', 'familyId', 'email', 'role', 'relation', 'acceptedAt'])
          .where('acceptedBy', '=', userId)
          .execute(),
      sosPractices: () =>
        query
          .selectFrom('sosPractices')
          .select(['id', 'familyId', 'startedAt', 'confirmedAt'])
          .where('userId', '=', userId)
          .execute(),
      calls: () => this.calls(userId),
      activity: () => this.activity(userId),
      formerThreads: () => this.messages.formerThreads(userId),
    };
  }

  private calls(userId: string) {
    const calls = this.db.query
      .selectFrom('calls')
      .select(['id', 'watchId', 'initiator', 'media', 'state'])
      .select(['startedAt', 'answeredAt', 'endedAt'])
      .where('userId', '=', userId)
      .orderBy('id');
    return pagesOf<{ id: string }>((limit, last) =>
      (last ? calls.where('id', '>', last.id) : calls).limit(limit).execute(),
    );
  }

  /** What they did, and what was done to their membership. */
  private activity(userId: string) {
    const entries = this.db.query
      .selectFrom('activity')
      .select(['id', 'seq', 'familyId', 'watchId', 'userId', 'memberId'])
      .select(['action', 'details', 'createdAt'])
      .where(({ or }) => or({ userId, memberId: userId }))
      .where('createdAt', '>=', later(this.clock.now(), -LIMITS.activityMs))
      .orderBy('seq');
    return pagesOf<{ seq: string }>((limit, last) =>
      entries
        .where('seq', '>', last?.seq ?? '0')
        .limit(limit)
        .execute(),
    );
  }
}
