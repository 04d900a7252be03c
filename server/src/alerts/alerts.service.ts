import { may, type Language } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import { LiveEvents } from '../realtime/live-events';
import { AlertsRepository, type NewAlert } from './alerts.repository';
import type { AlertRow } from './alerts.tables';
import { ALERT_KINDS } from './kinds';
import { asAlert, seesPosition } from './visibility';

export interface Recipient extends Member {
  email: string;
  language: Language;
}

/** Raises alerts, and tells of each those whom its kind names. */
@Injectable()
export class AlertsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly alerts: AlertsRepository,
    private readonly families: FamiliesRepository,
    private readonly events: LiveEvents,
  ) {}

  /** Stores, emits and pushes them in the current transaction, and answers those that were new. */
  async raise(alerts: NewAlert[], known?: Recipient[]): Promise<AlertRow[]> {
    if (alerts.length === 0) return [];
    return this.db.atomically(async () => {
      const rows = await this.alerts.insert(alerts);
      const members =
        known ?? (await this.recipients(rows.map(row => row.familyId)));
      for (const row of rows) this.announce('alert.new', row, members);
      return rows;
    });
  }

  recipients(familyIds: string[]): Promise<Recipient[]> {
    return this.families
      .members()
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['email', 'language'])
      .where('familyId', '=', anyId(familyIds))
      .execute();
  }

  announce(
    event: 'alert.new' | 'alert.changed',
    row: AlertRow,
    members: Member[],
  ): void {
    const { familyId, type } = row;
    const { seenBy } = ALERT_KINDS[type];
    const view = (located: boolean) => asAlert(row, located, this.clock.now());
    if (seenBy === 'seeLocation') {
      return this.events.streamToFamily(familyId, seenBy, event, view(true));
    }
    for (const located of [true, false]) {
      const userIds = members
        .filter(member => member.familyId === familyId && may(member, seenBy))
        .filter(member => seesPosition(member, type) === located)
        .map(member => member.userId);
      this.events.toUsers(userIds, event, view(located));
    }
  }
}
