import { randomUUID } from 'node:crypto';
import type { Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql, type InferResult } from 'kysely';
import { Clock } from '../config/clock';
import { Sealer } from '../crypto/sealer';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import { found } from '../http/refusal';
import type { Media } from '../media/formats';
import type { Content } from './content';
import type { Seat } from './threads.repository';

/** A user's id, or null for the thread's watch. */
export type Sender = string | null;

/** A member's seat, or a watch's claim to a thread: that it is this watch's is checked too. */
type View = Pick<Seat, 'threadId' | 'watchId'> & { joinedAt?: Date };

const EVER = new Date(0);

const withSenders = (db: Database) =>
  db.query
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .leftJoin('users', 'users.id', 'messages.userId')
    .leftJoin('watches', 'watches.id', 'threads.watchId')
    .selectAll('messages')
    .select([
      'threads.familyId',
      'threads.watchId',
      sql<string>`coalesce(users.id, watches.id)`.as('senderId'),
      sql<string>`coalesce(display_name, child_name)`.as('senderName'),
    ]);

type Row = InferResult<ReturnType<typeof withSenders>>[number];

@Injectable()
export class MessagesRepository {
  constructor(
    private readonly db: Database,
    private readonly sealer: Sealer,
    private readonly clock: Clock,
  ) {}

  /**
   * Stores a message, unless this sender has already sent its id. Call it in a
   * transaction: the thread stays locked, so sequences follow the order of commits.
   */
  async add(
    threadId: string,
    userId: Sender,
    { id: givenId, body, media, ...details }: Content,
  ): Promise<{ message: Message; isNew: boolean }> {
    const thread = await this.db.query
      .selectFrom('threads')
      .select('lastSequence')
      .where('id', '=', threadId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const sequence = found(thread).lastSequence + 1;

    const namesakes = await this.db.query
      .selectFrom('messages')
      .select(['givenId', 'userId', 'sequence'])
      .where(eb =>
        eb.or([
          eb.and({ threadId, givenId }),
          eb.and({ threadId, id: givenId }),
        ]),
      )
      .execute();
    const earlier = namesakes.find(
      row => row.givenId === givenId && row.userId === userId,
    );
    if (earlier) {
      const message = found(await this.at(threadId, earlier.sequence));
      return { message, isNew: false };
    }

    await this.db.query
      .with('advanced', db =>
        db
          .updateTable('threads')
          .set({ lastSequence: sequence })
          .where('id', '=', threadId),
      )
      .insertInto('messages')
      .values({
        ...details,
        threadId,
        sequence,
        id: namesakes.length > 0 ? randomUUID() : givenId,
        givenId,
        userId,
        body: body ? this.sealer.seal(body) : null,
        mediaFormat: media?.format,
        delivered: details.kind === 'missed_call',
        createdAt: this.clock.now(),
      })
      .execute();
    if (media) {
      const content = this.sealer.seal(media.content);
      await this.db.query
        .insertInto('messageMedia')
        .values({ threadId, sequence, content })
        .execute();
    }
    return { message: found(await this.at(threadId, sequence)), isNew: true };
  }

  async at(threadId: string, sequence: number): Promise<Message | undefined> {
    const row = await this.inThread(threadId)
      .where('sequence', '=', sequence)
      .executeTakeFirst();
    return row && this.opened(row);
  }

  /** Newest first. */
  async page(seat: Seat, limit: number, before?: string): Promise<Message[]> {
    let query = this.shownTo(seat);
    let top = sql`(select last_sequence from threads where id = ${seat.threadId})`;
    if (before) {
      const cursor = await query
        .where('messages.id', '=', before)
        .executeTakeFirst();
      query = query.where('sequence', '<', found(cursor).sequence);
      top = sql.val(found(cursor).sequence - 1);
    }
    // The planner takes any thread for one of average length, and would sort a long one whole.
    // Sequences have gaps only where a sender was deleted, so this range is nearly always the page.
    const range = query.where(
      'sequence',
      '>',
      sql<number>`${top}::integer - ${limit}`,
    );
    const page = await this.newest(range, limit);
    const isWhole = page.length === limit || page.at(-1)?.sequence === 1;
    return isWhole ? page : this.newest(query, limit);
  }

  /** A user's own messages in a thread, newest first, whether or not they still read it. */
  async sentBy(
    {
      threadId,
      userId,
      until,
    }: { threadId: string; userId: string; until?: Date },
    limit: number,
    beforeSequence?: number,
  ): Promise<Message[]> {
    let query = this.inThread(threadId).where('messages.userId', '=', userId);
    if (until) query = query.where('messages.createdAt', '<', until);
    if (beforeSequence) query = query.where('sequence', '<', beforeSequence);
    return this.newest(query, limit);
  }

  async unreadCount(seat: Seat): Promise<number> {
    const { count } = await this.shownTo(seat)
      .clearSelect()
      .select(sql<number>`count(*)::integer`.as('count'))
      .where('sequence', '>', seat.readThrough)
      .where('sequence', '<=', seat.lastSequence)
      .where('messages.userId', 'is distinct from', seat.userId)
      .executeTakeFirstOrThrow();
    return count;
  }

  async media(view: View, messageId: string): Promise<Media> {
    const row = await this.shownTo(view)
      .innerJoin('messageMedia', join =>
        join
          .onRef('messageMedia.threadId', '=', 'messages.threadId')
          .onRef('messageMedia.sequence', '=', 'messages.sequence'),
      )
      .clearSelect()
      .select(['mediaFormat', 'content'])
      .where('messages.id', '=', messageId)
      .executeTakeFirst();
    const { mediaFormat, content } = found(row);
    return { format: found(mediaFormat), content: this.sealer.open(content) };
  }

  /** Marks what others sent `recipient` up to `sequence`, and answers what that changed. */
  markDelivered(
    { threadId, watchId, joinedAt = EVER }: View,
    recipient: Sender,
    sequence: number,
  ) {
    return this.db.query
      .updateTable('messages')
      .from('threads')
      .set({ delivered: true })
      .whereRef('threads.id', '=', 'messages.threadId')
      .where('threads.id', '=', threadId)
      .where('threads.watchId', 'is not distinct from', watchId)
      .where(sql<boolean>`not delivered`)
      .where('sequence', '<=', sequence)
      .where('messages.createdAt', '>=', joinedAt)
      .where('messages.userId', 'is distinct from', recipient)
      .returning(['messages.id', 'messages.userId', 'sequence', 'familyId'])
      .execute();
  }

  /** Each watch's oldest messages that it does not have, past the sequences in `sentThrough`. */
  async waitingFor(
    watchIds: string[],
    sentThrough: Record<string, number>,
    perThread: number,
  ): Promise<[watchId: string, message: Message][]> {
    const sent = sql<number>`coalesce((${json(sentThrough)} ->> threads.id::text)::integer, 0)`;
    const rows = await this.db.query
      .selectFrom('threads')
      .innerJoin('users', 'users.id', 'threads.userId')
      .innerJoinLateral(
        ({ selectFrom }) =>
          selectFrom('messages')
            .selectAll('messages')
            .whereRef('threadId', '=', 'threads.id')
            .where(sql<boolean>`not delivered`)
            .where('messages.userId', 'is not', null)
            .where('sequence', '>', sent)
            .orderBy('sequence')
            .limit(perThread)
            .as('waiting'),
        join => join.onTrue(),
      )
      .selectAll('waiting')
      .select([
        'familyId',
        'watchId',
        'users.id as senderId',
        'displayName as senderName',
      ])
      .where('watchId', '=', anyId(watchIds))
      .orderBy('sequence')
      .$narrowType<{ watchId: string }>()
      .execute();
    return rows.map(row => [row.watchId, this.opened(row)]);
  }

  private async newest(query: ReturnType<typeof withSenders>, limit: number) {
    const rows = await query.orderBy('sequence', 'desc').limit(limit).execute();
    return rows.map(row => this.opened(row));
  }

  private inThread(threadId: string) {
    return withSenders(this.db).where('messages.threadId', '=', threadId);
  }

  private shownTo({ threadId, watchId, joinedAt = EVER }: View) {
    return this.inThread(threadId)
      .where('threads.watchId', 'is not distinct from', watchId)
      .where('messages.createdAt', '>=', joinedAt);
  }

  private opened(row: Row): Message {
    const { givenId, userId, watchId, delivered, body, mediaFormat, ...shown } =
      row;
    const { familyId, threadId, id } = row;
    return {
      ...shown,
      senderType: userId ? 'user' : 'watch',
      body: body && this.sealer.open(body).toString(),
      mediaPath:
        mediaFormat &&
        `/families/${familyId}/threads/${threadId}/media/${id}.${mediaFormat}`,
      state: delivered ? 'delivered' : 'sent',
      createdAt: row.createdAt.toISOString(),
    };
  }
}
