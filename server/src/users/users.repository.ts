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

  findBy(column: 'id' | 'email', value: string): Promise<UserRow | undefined> {
    return this.db.query
      .selectFrom('users')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();
  }

  /** Locks the user until the transaction ends. Undefined if their password has changed since. */
  holdWithPassword({
    id,
    passwordHash,
  }: UserRow): Promise<UserRow | undefined> {
    return this.db.query
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where('passwordHash', '=', passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  /** Whether this is their address. If so, it stays theirs until the transaction ends. */
  async holdAddress(id: string, email: string): Promise<boolean> {
    const user = await this.db.query
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .where('email', '=', email)
      .forShare()
      .executeTakeFirst();
    return user !== undefined;
  }

  /** False if the address has changed since it was read. */
  async expectConfirmation(
    { id, email }: Pick<UserRow, 'id' | 'email'>,
    confirmationHash: Buffer,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.db.query
      .updateTable('users')
      .set({ confirmationHash })
      .where('id', '=', id)
      .where('email', '=', email)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** One statement, so that an old address's link can never confirm a new address. */
  confirm(confirmationHash: Buffer): Promise<UserRow | undefined> {
    return this.db.query
      .updateTable('users')
      .set({ emailConfirmed: true })
      .where('confirmationHash', '=', confirmationHash)
      .returningAll()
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
