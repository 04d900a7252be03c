import { Injectable } from '@nestjs/common';
import type { Insertable, Selectable } from 'kysely';
import { Database } from '../database/database';
import type { InviteTables } from './invites.tables';

type InvitesTable = InviteTables['invites'];
export type InviteRow = Selectable<InvitesTable>;
export type NewInvite = Insertable<InvitesTable>;

@Injectable()
export class InvitesRepository {
  constructor(private readonly db: Database) {}

  /** Expired ones too, which can be sent again. */
  unused(familyId: string): Promise<InviteRow[]> {
    return this.db.query
      .selectFrom('invites')
      .selectAll()
      .where('familyId', '=', familyId)
      .where('acceptedAt', 'is', null)
      .orderBy('email')
      .execute();
  }

  findByToken(tokenHash: Buffer) {
    return this.db.query
      .selectFrom('invites')
      .leftJoin('users', 'users.id', 'invites.invitedBy')
      .selectAll('invites')
      .select('users.displayName as inviterName')
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
  }

  insert(invite: NewInvite): Promise<InviteRow> {
    return this.db.query
      .insertInto('invites')
      .values(invite)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async update(invite: InviteRow): Promise<void> {
    await this.db.query
      .updateTable('invites')
      .set(invite)
      .where('id', '=', invite.id)
      .execute();
  }

  async markUsed(
    id: string,
    acceptedBy: string,
    acceptedAt: Date,
  ): Promise<void> {
    await this.db.query
      .updateTable('invites')
      .set({ acceptedBy, acceptedAt, invitedBy: null })
      .where('id', '=', id)
      .execute();
  }

  async wasUsedBy(user: { id: string; email: string }): Promise<boolean> {
    const used = await this.db.query
      .selectFrom('invites')
      .select('id')
      .where('acceptedBy', '=', user.id)
      .where('email', '=', user.email)
      .executeTakeFirst();
    return used !== undefined;
  }

  /** Answers whether there was any. */
  async removeUnused(
    familyId: string,
    column: 'id' | 'email' | 'invitedBy',
    value: string,
  ): Promise<boolean> {
    const { numDeletedRows } = await this.db.query
      .deleteFrom('invites')
      .where('familyId', '=', familyId)
      .where(column, '=', value)
      .where('acceptedAt', 'is', null)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }
}
