import { SECOND, type Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { PushService } from '../push/push.service';
import { MessagesRepository } from './messages.repository';
import { messagePushText } from './messages.texts';
import { ThreadsRepository, type Seat } from './threads.repository';

const READ_WITHIN_MS = 1.5 * SECOND;

interface Unread {
  familyId: string;
  watchId?: string;
  threadId: string;
  sequence: number;
}

/**
 * A phone that shows a thread marks each new message read at once. Whoever has
 * not done so is not looking, whatever their socket seems to say.
 */
@Injectable()
export class MessagePushes {
  private readonly checks: Queue<Unread>;

  constructor(
    jobs: Jobs,
    private readonly clock: Clock,
    private readonly threads: ThreadsRepository,
    private readonly messages: MessagesRepository,
    private readonly pushes: PushService,
  ) {
    this.checks = jobs.define({
      name: 'message-unread',
      handle: unread => this.push(unread),
    });
  }

  unlessReadSoon(seat: Seat, { sequence }: Message): Promise<void> {
    const { familyId, threadId } = seat;
    return this.checks.enqueue(
      [{ familyId, watchId: seat.watchId ?? undefined, threadId, sequence }],
      later(this.clock.now(), READ_WITHIN_MS),
    );
  }

  private async push({ sequence, ...ids }: Unread): Promise<void> {
    const { threadId } = ids;
    const message = await this.messages.at(threadId, sequence);
    if (!message) return;
    const only = (await this.threads.seats({ threadId }))
      .filter(({ readThrough }) => readThrough < sequence)
      .map(({ userId }) => userId);
    await this.pushes.send([
      {
        to: { right: 'belong', only, except: message.senderId },
        data: { type: 'message', ...ids },
        text: language => messagePushText(message, language),
        tone: 'alert',
        category: 'messages',
        collapseKey: threadId,
      },
    ]);
  }
}
