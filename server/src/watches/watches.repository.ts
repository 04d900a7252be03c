import { Injectable } from '@nestjs/common';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { Database } from '../database/database';
import type { WatchTables } from './watches.tables';

type WatchesTable = WatchTables['watches'];
export type WatchRow = Selectable<WatchesTable>;
export type WatchChanges = Updateable<WatchesTable>;

@Injectable()
export class WatchesRepository {
  constructor(private readonly db: Database) {}

  ofFamily(familyId: string): Promise<WatchRow[]> {
    return this.db.query
      .selectFrom('watches')
      .selectAll()
      .where('familyId', '=', familyId)
      .orderBy('pairedAt')
      .execute();
  }

  find(id: string): Promise<WatchRow | undefined> {
    return this.db.query
      .selectFrom('watches')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
  }

  insert(watch: Insertable<WatchesTable>): Promise<WatchRow> {
    return this.db.query
      .insertInto('watches')
      .values(watch)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  update(id: string, changes: WatchChanges): Promise<WatchRow | undefined> {
    return this.db.query
      .updateTable('watches')
      .set({ ...changes, id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  }
}
