import { Injectable } from '@nestjs/common';
import type { Insertable, Updateable } from 'kysely';
import { Database } from '../database/database';
import type { CallRow, CallTables } from './calls.tables';

export type CallOwner =
  { watchId: string } | { userId: string } | { signInId: string };

@Injectable()
export class CallsRepository {
  constructor(private readonly db: Database) {}

  byId(id: string) {
    return this.db.query.selectFrom('calls').selectAll().where('id', '=', id);
  }

  /** The calls that ring or are active, oldest first. */
  open() {
    return this.db.query
      .selectFrom('calls')
      .selectAll()
      .where('endedAt', 'is', null)
      .orderBy('startedAt');
  }

  openOf(owner: CallOwner) {
    return this.open().where(is => is.and(owner));
  }

  insert(call: Insertable<CallTables['calls']>): Promise<CallRow> {
    return this.db.query
      .insertInto('calls')
      .values(call)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  update(
    id: string,
    changes: Updateable<CallTables['calls']>,
  ): Promise<CallRow> {
    return this.db.query
      .updateTable('calls')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Runs one change to a call at a time, across servers. */
  locked<T>(
    id: string,
    change: (call: CallRow | undefined) => Promise<T>,
  ): Promise<T> {
    return this.db.atomically(async () =>
      change(await this.byId(id).forUpdate().executeTakeFirst()),
    );
  }

  childOf(watchId: string) {
    return this.db.query
      .selectFrom('watches')
      .select(['familyId', 'childName'])
      .where('id', '=', watchId)
      .executeTakeFirst();
  }
}
