import {
  LIMITS,
  type AlertDetails,
  type AlertType,
  type Fix,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql, type ExpressionBuilder } from 'kysely';
import { Clock, later } from '../config/clock';
import { builtOnce, type BlankOf } from '../database/built-once';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import type { Tables } from '../database/tables';
import type { Member } from '../families/member';
import type { AlertRow } from './alerts.tables';
import { typesSeenBy } from './visibility';

export interface NewAlert {
  type: AlertType;
  familyId: string;
  watchId: string;
  occurredAt: Date;
  zoneId?: string;
  position?: Omit<Fix, 'source'>;
  details?: AlertDetails;
  /** A second alert with the same watch, type and key is not raised. */
  onceKey?: string;
}

/** What an alert told of came to an end at that time. */
export interface Resolution {
  id: string;
  at: Date | string;
}

/** What an `AlertRow` has beside the table's own columns. */
export function alertNames({
  selectFrom,
}: ExpressionBuilder<Tables, 'alerts'>) {
  const watch = selectFrom('watches').whereRef('id', '=', 'alerts.watchId');
  return [
    watch.select('childName').$asScalar().$notNull().as('childName'),
    watch.select('timeZone').$asScalar().$notNull().as('timeZone'),
    selectFrom('users')
      .select('displayName')
      .whereRef('users.id', '=', 'alerts.acknowledgedBy')
      .as('acknowledgedByName'),
  ];
}

const GIVEN_AT_FIRST = [
  'id',
  'createdAt',
  'familyId',
  'watchId',
  'type',
  'zoneId',
  'occurredAt',
  'onceKey',
  'details',
  'lat',
  'lng',
  'accuracyM',
  'positionAt',
] as const;

@Injectable()
export class AlertsRepository {
  private readonly insertAll = builtOnce(
    (blank: BlankOf<{ alerts: string; now: Date }>) =>
      this.db.query
        .insertInto('alerts')
        .columns(GIVEN_AT_FIRST)
        .expression(
          sql`
            select gen_random_uuid(), ${blank('now')}, "familyId", "watchId", type, "zoneId",
              "occurredAt", "onceKey", coalesce(details, '{}'),
              lat, lng, ceil("accuracyM"), "recordedAt"
            from json_to_recordset(${blank('alerts')}) as alert (
              "familyId" uuid, "watchId" uuid, type text, "zoneId" uuid,
              "occurredAt" timestamptz, "onceKey" text, details json, position json
            ), json_to_record(coalesce(position, '{}')) as fix (
              lat float8, lng float8, "accuracyM" float8, "recordedAt" timestamptz
            )
          `,
        )
        .onConflict(conflict => conflict.doNothing())
        .returning([...GIVEN_AT_FIRST, 'sequence', 'mailed', 'repeats'])
        .returning(['resolvedAt', 'acknowledgedBy', 'acknowledgedAt'])
        .returning(alertNames),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Answers those that were not raised before, in order. */
  insert(alerts: NewAlert[]): Promise<AlertRow[]> {
    return this.insertAll(this.db, {
      alerts: JSON.stringify(alerts),
      now: this.clock.now(),
    });
  }

  /** Answers those that were still open. */
  resolve(resolutions: Resolution[]): Promise<AlertRow[]> {
    const times = Object.fromEntries(resolutions.map(({ id, at }) => [id, at]));
    return this.db.query
      .updateTable('alerts')
      .set({ resolvedAt: sql`(${json(times)} ->> id::text)::timestamptz` })
      .where('id', '=', anyId(Object.keys(times)))
      .where('resolvedAt', 'is', null)
      .returningAll()
      .returning(alertNames)
      .execute();
  }

  find(member: Member, id: string): Promise<AlertRow | undefined> {
    return this.rowsFor(member).where('id', '=', id).executeTakeFirst();
  }

  page(member: Member, limit: number, before?: AlertRow): Promise<AlertRow[]> {
    return this.rowsFor(member)
      .$if(!!before, query =>
        query.where(
          sql<boolean>`(occurred_at, sequence) < (${before?.occurredAt}, ${before?.sequence})`,
        ),
      )
      .orderBy('occurredAt', 'desc')
      .orderBy('sequence', 'desc')
      .limit(limit)
      .execute();
  }

  openSos(member: Member): Promise<AlertRow[]> {
    return this.rowsFor(member)
      .distinctOn('watchId')
      .where('type', '=', 'sos')
      .where('acknowledgedAt', 'is', null)
      .orderBy('watchId')
      .orderBy('sequence', 'desc')
      .execute();
  }

  /** What came before the member joined is not news to them. */
  async countUnread(member: Member): Promise<number> {
    const own = (table: 'alertReads' | 'memberships') =>
      this.db.query
        .selectFrom(table)
        .where('familyId', '=', member.familyId)
        .where('userId', '=', member.userId);
    const read = own('alertReads').select('throughSequence');
    const { unread } = await this.seenBy(member)
      .select(sql<number>`count(*)::integer`.as('unread'))
      .where('createdAt', '>=', own('memberships').select('joinedAt'))
      .where('sequence', '>', sql<string>`coalesce(${read}, 0)`)
      .executeTakeFirstOrThrow();
    return unread;
  }

  async markRead({ familyId, userId }: Member): Promise<void> {
    await sql`
      insert into alert_reads (family_id, user_id, through_sequence)
      select ${familyId}::uuid, ${userId}::uuid, coalesce(max(sequence), 0)
      from alerts where family_id = ${familyId}
      on conflict (family_id, user_id) do update
        set through_sequence = excluded.through_sequence
    `.execute(this.db.query);
  }

  private rowsFor(member: Member) {
    return this.seenBy(member).selectAll().select(alertNames);
  }

  private seenBy(member: Member) {
    return this.db.query
      .selectFrom('alerts')
      .where('familyId', '=', member.familyId)
      .where('type', 'in', typesSeenBy(member))
      .where('occurredAt', '>=', later(this.clock.now(), -LIMITS.alertLifeMs));
  }
}
