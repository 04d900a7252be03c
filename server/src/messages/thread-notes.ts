import type { Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { MessagesService } from './messages.service';
import { ThreadsRepository } from './threads.repository';

interface MissedCall {
  id: string;
  familyId: string;
  watchId: string;
  userId: string;
  initiator: Message['senderType'];
  media: NonNullable<Message['callMedia']>;
}

/** What other features write in a thread. */
@Injectable()
export class ThreadNotes {
  constructor(
    private readonly threads: ThreadsRepository,
    private readonly messages: MessagesService,
  ) {}

  /** Joins the open transaction, and is harmless to repeat. It neither pushes nor reaches the watch. */
  async missedCall(call: MissedCall): Promise<void> {
    const { id, familyId, watchId, userId } = call;
    const seat = await this.threads.seatWithChild({
      familyId,
      watchId,
      userId,
    });
    if (!seat) return;
    await this.messages.post(seat, call.initiator === 'user' ? userId : null, {
      id,
      kind: 'missed_call',
      callMedia: call.media,
    });
  }
}
