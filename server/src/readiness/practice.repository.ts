import type { SosPractice } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database';
import type { Seat } from '../families/members.repository';
import type { ReadinessTables } from './readiness.tables';

@Injectable()
export class PracticeRepository {
  constructor(private readonly db: Database) {}

  async find(familyId: string, since: Date): Promise<SosPractice | undefined> {
    const rows = await this.db.query
      .selectFrom('sosPractices')
      .innerJoin('users', 'users.id', 'userId')
      .leftJoin('users as starter', 'starter.id', 'startedBy')
      .selectAll('sosPractices')
      .select(['users.displayName', 'starter.displayName as startedByName'])
      .where('familyId', '=', familyId)
      .where('startedAt', '>=', since)
      .orderBy('users.displayName')
      .execute();
    const [first] = rows;
    return (
      first && {
        id: first.id,
        familyId,
        startedAt: first.startedAt.toISOString(),
        startedByName: first.startedByName,
        endsAt: first.endsAt.toISOString(),
        recipients: rows.map(({ userId, displayName, confirmedAt }) => ({
          userId,
          displayName,
          confirmedAt: confirmedAt?.toISOString() ?? null,
        })),
      }
    );
  }

  async replace(
    familyId: string,
    rows: ReadinessTables['sosPractices'][],
  ): Promise<void> {
    const { query } = this.db;
    await query
      .deleteFrom('sosPractices')
      .where('familyId', '=', familyId)
      .execute();
    await query.insertInto('sosPractices').values(rows).execute();
  }

  /** Keeps the first confirmation. Answers nothing if that practice did not go to them. */
  confirm({ familyId, userId }: Seat, id: string, now: Date) {
    return this.db.query
      .updateTable('sosPractices')
      .set({ confirmedAt: sql`coalesce(confirmed_at, ${now})` })
      .where(({ and }) => and({ id, familyId, userId }))
      .returning('id')
      .executeTakeFirst();
  }

  /** Answers whether one was under way. */
  async end(familyId: string, now: Date): Promise<boolean> {
    const { numUpdatedRows } = await this.db.query
      .updateTable('sosPractices')
      .set({ endsAt: now })
      .where('familyId', '=', familyId)
      .where('endsAt', '>', now)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }
}
