import { may, type Language } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import type { PhonesByFamily, Push } from '../push/push';
import { PushService } from '../push/push.service';
import { LiveEvents } from '../realtime/live-events';
import {
  AlertsRepository,
  type NewAlert,
  type Resolution,
} from './alerts.repository';
import type { AlertRow } from './alerts.tables';
import { ALERT_KINDS } from './kinds';
import { asAlert, seesPosition } from './visibility';
import { wordsOf } from './words';

interface Recipient extends Member {
  email: string;
  language: Language;
}

/** Some of those who see it do not see its position. */
const hasTwoViews = ({ type }: AlertRow) =>
  ALERT_KINDS[type].seenBy !== 'seeLocation';

function pushOf(row: AlertRow, now: Date): Push {
  const { type, familyId, watchId, id: alertId } = row;
  const kind = ALERT_KINDS[type];
  const { pushedTo, category } = kind;
  const { manner, texts } = (row.resolvedAt && kind.followUp) ?? kind;
  return {
    to: { right: pushedTo },
    data: { type, familyId, watchId, alertId },
    text: language => texts[language](wordsOf(row, language, now)),
    category,
    ...manner(row),
  };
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
    private readonly pushes: PushService,
  ) {}

  /** Stores, emits and pushes them in the current transaction, and answers those that were new. */
  async raise(alerts: NewAlert[], members?: Member[]): Promise<AlertRow[]> {
    if (alerts.length === 0) return [];
    return this.db.atomically(async () => {
      const [rows, phones] = await Promise.all([
        this.alerts.insert(alerts),
        this.pushes.phonesOf(alerts),
      ]);
      await this.push(rows, phones);
      await this.announce('alert.new', rows, members);
      return rows;
    });
  }

  /** Closes these alerts and sends each one's follow-up, once. */
  async resolve(resolutions: Resolution[]): Promise<void> {
    if (resolutions.length === 0) return;
    await this.db.atomically(async () => {
      const rows = await this.alerts.resolve(resolutions);
      await this.push(rows);
      await this.announce('alert.changed', rows);
    });
  }

  push(rows: AlertRow[], phones?: PhonesByFamily): Promise<void> {
    const pushes = rows.map(row => pushOf(row, this.clock.now()));
    return this.pushes.send(pushes, phones);
  }

  async recipients(familyIds: string[]): Promise<Recipient[]> {
    if (familyIds.length === 0) return [];
    return this.families
      .recipients()
      .where('familyId', '=', anyId(familyIds))
      .execute();
  }

  /** Each member gets their own view. A caller that has read the members saves a query. */
  async announce(
    event: 'alert.new' | 'alert.changed',
    rows: AlertRow[],
    members?: Member[],
  ): Promise<void> {
    const now = this.clock.now();
    members ??= await this.recipients(
      rows.filter(hasTwoViews).map(row => row.familyId),
    );
    for (const row of rows) {
      const { familyId, type } = row;
      const { seenBy } = ALERT_KINDS[type];
      if (!hasTwoViews(row)) {
        this.events.streamToFamily(
          familyId,
          seenBy,
          event,
          asAlert(row, true, now),
        );
        continue;
      }
      for (const located of [true, false]) {
        const userIds = members
          .filter(member => member.familyId === familyId && may(member, seenBy))
          .filter(member => seesPosition(member, type) === located)
          .map(member => member.userId);
        this.events.toUsers(userIds, event, asAlert(row, located, now));
      }
    }
  }
}
