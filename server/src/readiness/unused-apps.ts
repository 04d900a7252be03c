import { LIMITS, may } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { FamiliesRepository } from '../families/families.repository';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { MailService } from '../mail/mail.service';
import { reminderMail } from './unused-apps.texts';

const USERS_PER_JOB = 200;

/** Phones stop pushes to an app that goes unopened for months, so its emergency contact is told first. */
@Injectable()
export class UnusedApps {
  private readonly reminders: Queue<object>;

  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly families: FamiliesRepository,
    private readonly mail: MailService,
  ) {
    this.reminders = jobs.define({
      name: 'unused-apps',
      // Daytime from coast to coast.
      cron: '0 18 * * *',
      handle: () => db.atomically(() => this.remind()),
    });
  }

  /** The app registers its phone each time that it is opened. */
  get usedSince(): Date {
    return later(this.clock.now(), -LIMITS.unusedAppMs);
  }

  private async remind(): Promise<void> {
    const userIds = await this.claimUsers();
    if (userIds.size === USERS_PER_JOB) await this.reminders.enqueue([{}]);
    const members = await this.families
      .recipients()
      .where('userId', '=', anyId([...userIds]))
      .execute();
    for (const member of members) {
      const { userId, email, language } = member;
      if (may(member, 'receiveSos') && userIds.delete(userId)) {
        await this.mail.send(email, reminderMail(language), { userId });
      }
    }
  }

  /** Those whose phones have all gone unused since the last reminder. */
  private async claimUsers(): Promise<Set<string>> {
    const absent = this.db.query
      .selectFrom('pushTokens')
      .select('userId')
      .where('allowed', '=', true)
      .groupBy('userId')
      .having(({ fn }) => fn.max('registeredAt'), '<', this.usedSince)
      .having(({ fn }) => fn('bool_and', ['reminded']), '=', false)
      .limit(USERS_PER_JOB);
    const phones = await this.db.query
      .updateTable('pushTokens')
      .set({ reminded: true })
      .where('userId', 'in', absent)
      .where('reminded', '=', false)
      .returning('userId')
      .execute();
    return new Set(phones.map(({ userId }) => userId));
  }
}
