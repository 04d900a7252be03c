import type { Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import type { Member } from '../../families/member';
import { MEDIA_TYPES } from '../../media/formats';
import { MessagesRepository } from '../../messages/messages.repository';
import { ThreadsRepository } from '../../messages/threads.repository';
import { pagesOf } from './pages';

type Reader = (limit: number, last?: Message) => Promise<Message[]>;

@Injectable()
export class MessageSections {
  constructor(
    private readonly db: Database,
    private readonly threadRows: ThreadsRepository,
    private readonly messages: MessagesRepository,
  ) {}

  async threads({ familyId, userId }: Member) {
    const seats = await this.threadRows.seats({ familyId, userId });
    return seats.map(seat => ({
      id: seat.threadId,
      watchId: seat.watchId,
      messages: this.withMedia(seat.watchId, (limit, last) =>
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
      return { id: threadId, watchId, messages: this.withMedia(watchId, read) };
    });
  }

  private withMedia(watchId: string | null, read: Reader) {
    return () =>
      pagesOf<Message>(async (limit, last) =>
        (await read(limit, last)).map(message => ({
          ...message,
          media: message.mediaPath && (() => this.mediaOf(watchId, message)),
        })),
      );
  }

  private async mediaOf(watchId: string | null, { threadId, id }: Message) {
    const { format, content } = await this.messages.media(
      { threadId, watchId },
      id,
    );
    return { type: MEDIA_TYPES[format], base64: content };
  }
}
