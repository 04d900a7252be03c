import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Sealer } from '../../crypto/sealer';
import { Database } from '../../database/database';
import { deleteJobs } from '../../jobs/delete-jobs';
import { LiveEvents } from '../../realtime/live-events';
import type { UserRow } from '../../users/users.repository';
import type { WatchRow } from '../../watches/watches.repository';

/** Deletes what no foreign key ties to its owner. */
@Injectable()
export class Traces {
  constructor(
    private readonly db: Database,
    private readonly sealer: Sealer,
    private readonly events: LiveEvents,
  ) {}

  /** Jobs, waiting or given up, and large events on their way between servers. */
  async eraseInTransit(
    owner: 'watchId' | 'familyId' | 'userId',
    ids: string[],
  ): Promise<void> {
    if (ids.length === 0) return;
    const isTheirs = sql`data ->> ${owner} = any(${ids})`;
    await deleteJobs(this.db, isTheirs);
    await sql`
      with archived as (delete from pgboss.archive where ${isTheirs})
      delete from socket_io_attachments using unnest(${ids}::text[]) as owner
      where position(convert_to(owner, 'UTF8') in payload) > 0
    `.execute(this.db.query);
  }

  /** Leaves of the device only that it was paired once, so that its next owner must tap Pair. */
  async returnToStock({ imei, pairedAt }: WatchRow): Promise<void> {
    await this.db.query
      .with('frames', db =>
        // The tap that opened this pairing stays known, so that it cannot open another.
        db
          .deleteFrom('handledFrames')
          .where('imei', '=', imei)
          .where('handledAt', '>', pairedAt),
      )
      .updateTable('stock')
      .set({ pairingOpenedAt: null })
      .where('imei', '=', imei)
      .execute();
  }

  /** Empties the open phones of each family that could show the user's name or messages. */
  async eraseFromPhones(userId: string): Promise<void> {
    const { query } = this.db;
    const families = await query
      .selectFrom('messages')
      .innerJoin('threads', 'threads.id', 'threadId')
      .select('familyId')
      .where('messages.userId', '=', userId)
      .union(
        query
          .selectFrom('memberships')
          .select('familyId')
          .where('userId', '=', userId),
      )
      .execute();
    for (const { familyId } of families) {
      this.events.toFamily(familyId, 'belong', 'rights.changed', { familyId });
    }
  }

  /** Others' records that name the user: answers kept for a repeated write, word of who took an SOS, invitations. */
  async eraseMentions({ id, email, displayName }: UserRow): Promise<void> {
    const { query } = this.db;
    const theirFamilies = query
      .selectFrom('memberships')
      .select('familyId')
      .where('userId', '=', id)
      .union(
        query
          .selectFrom('activity')
          .select('familyId')
          .where('memberId', '=', id),
      )
      .union(
        query
          .selectFrom('invites')
          .select('familyId')
          .where('email', '=', email),
      );
    const kept = await query
      .selectFrom('idempotencyKeys')
      .select(['userId', 'key', 'answer'])
      .where('familyId', 'in', theirFamilies)
      .execute();
    for (const { answer, ...write } of kept) {
      const text = this.sealer.open(answer);
      if (!text.includes(id) && !text.includes(`"${email}"`)) continue;
      await query
        .deleteFrom('idempotencyKeys')
        .where(({ and }) => and(write))
        .execute();
    }

    await query
      .deleteFrom('commands')
      .where(
        'watchId',
        'in',
        query
          .selectFrom('alerts')
          .select('watchId')
          .where('acknowledgedBy', '=', id),
      )
      .where(sql`payload ->> 'byName'`, '=', displayName)
      .execute();

    const invites = await query
      .deleteFrom('invites')
      .where('email', '=', email)
      .returning('familyId')
      .execute();
    for (const { familyId } of invites)
      this.events.listChanged(familyId, 'invites');
  }
}
