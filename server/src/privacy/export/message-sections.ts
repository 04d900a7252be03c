import type { Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Sealer } from '../../crypto/sealer';
import { Database } from '../../database/database';
import type { Member } from '../../families/member';
import { found } from '../../http/refusal';
import { MEDIA_TYPES, type MediaFormat } from '../../media/formats';
import { MessagesRepository } from '../../messages/messages.repository';
import { ThreadsRepository } from '../../messages/threads.repository';
import { pagesOf } from './pages';

const SLICE_BYTES = 128 * 1024;
const HEAD_BYTES = 100;

interface Slice {
  mediaFormat: MediaFormat;
  head: Buffer;
  slice: Buffer;
}

type Reader = (limit: number, last?: Message) => Promise<Message[]>;

@Injectable()
export class MessageSections {
  constructor(
    private readonly db: Database,
    private readonly sealer: Sealer,
    private readonly threadRows: ThreadsRepository,
    private readonly messages: MessagesRepository,
  ) {}

  async threads({ familyId, userId }: Member) {
    const seats = await this.threadRows.seats({ familyId, userId });
    return seats.map(seat => ({
      id: seat.threadId,
      watchId: seat.watchId,
      messages: this.withMedia((limit, last) =>
        this.messages.page(seat, limit, last?.id),
      ),
    }));
  }

  /** What the user wrote where they can no longer read, as in a family that they left. */
  async formerThreads(userId: string) {
    const seats = await this.threadRows.seats({ userId });
    const readFrom = new Map(seats.map(one => [one.threadId, one.joinedAt]));
    const written = await this.db.query
      .selectFrom('messages')
      .innerJoin('threads', 'threads.id', 'threadId')
      .select(({ fn }) => [
        'threadId',
        'watchId',
        fn.min('createdAt').as('since'),
      ])
      .where('messages.userId', '=', userId)
      .groupBy(['threadId', 'watchId'])
      .execute();
    return written.flatMap(({ threadId, watchId, since }) => {
      const until = readFrom.get(threadId);
      if (until && until <= since) return [];
      const read: Reader = (limit, last) =>
        this.messages.sentBy(
          { threadId, userId, until },
          limit,
          last?.sequence,
        );
      return { id: threadId, watchId, messages: this.withMedia(read) };
    });
  }

  private withMedia(read: Reader) {
    return () =>
      pagesOf<Message>(async (limit, last) =>
        (await read(limit, last)).map(message => ({
          ...message,
          media: message.mediaPath && (() => this.mediaOf(message)),
        })),
      );
  }

  /** By slices: decoding a whole clip's answer at once would keep an SOS waiting. */
  private async mediaOf(message: Message): Promise<object> {
    const slices: Buffer[] = [];
    const first = await this.sliceOf(message, 0);
    let latest = first;
    while (latest.slice.length > 0) {
      slices.push(latest.slice);
      latest = await this.sliceOf(message, slices.length * SLICE_BYTES);
      // Key rotation has just rewritten it.
      if (!latest.head.equals(first.head)) return this.mediaOf(message);
    }
    return {
      type: MEDIA_TYPES[first.mediaFormat],
      base64: this.sealer.open(Buffer.concat(slices)),
    };
  }

  private async sliceOf({ threadId, sequence }: Message, offset: number) {
    const { rows } = await sql<Slice>`
      select media_format, substr(content, 1, ${HEAD_BYTES}) as head,
        substr(content, ${offset + 1}, ${SLICE_BYTES}) as slice
      from messages join message_media using (thread_id, sequence)
      where thread_id = ${threadId} and sequence = ${sequence}
    `.execute(this.db.query);
    return found(rows[0]);
  }
}
