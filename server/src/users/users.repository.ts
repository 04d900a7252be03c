import { Injectable } from '@nestjs/common';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { Database } from '../database/database';
import type { UserTables } from './users.tables';

type UsersTable = UserTables['users'];
export type UserRow = Selectable<UsersTable>;

@Injectable()
export class UsersRepository {
  constructor(private readonly db: Database) {}

  /** Undefined if the address is taken. */
  insert(user: Insertable<UsersTable>): Promise<UserRow | undefined> {
    return this.db.query
      .insertInto('users')
      .values(user)
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
  }

  findBy(
    column: 'id' | 'email' | 'confirmationHash',
    value: string | Buffer,
  ): Promise<UserRow | undefined> {
    return this.db.query
      .selectFrom('users')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();
  }

  /** Notification choices are merged, so that two phones can each change one. */
  async update(id: string, changes: Updateable<UsersTable>): Promise<void> {
    await this.db.query
      .updateTable('users')
      .set({
        ...changes,
        notifications: sql`notifications || ${changes.notifications ?? {}}`,
      })
      .where('id', '=', id)
      .execute();
  }
}
