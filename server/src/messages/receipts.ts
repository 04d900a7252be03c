import { LIMITS, type ReceiptDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { LiveEvents } from '../realtime/live-events';
import { MessagesRepository } from './messages.repository';
import { ThreadsRepository, type Seat } from './threads.repository';

/** Records what recipients have and have read. A sender is told of the first only. */
@Injectable()
export class Receipts {
  constructor(
    private readonly threads: ThreadsRepository,
    private readonly messages: MessagesRepository,
    private readonly events: LiveEvents,
  ) {}

  async fromPhone(seat: Seat, receipt: ReceiptDto): Promise<void> {
    const { familyId, threadId, userId } = seat;
    const sequence = Math.min(receipt.sequence, seat.lastSequence);
    await this.delivered(seat, userId, sequence);
    if (receipt.read && (await this.threads.markRead(seat, sequence))) {
      const read = { familyId, threadId, sequence };
      this.events.toUsers([userId], 'thread.read', read);
    }
  }

  async delivered(
    ...receipt: Parameters<MessagesRepository['markDelivered']>
  ): Promise<void> {
    const [{ threadId }] = receipt;
    const changed = await this.messages.markDelivered(...receipt);
    changed.sort((a, b) => a.sequence - b.sequence);
    const newest = changed.slice(-LIMITS.messagesPerPageMax);
    for (const { userId: senderId, ...message } of newest) {
      if (!senderId) continue;
      this.events.toUsers([senderId], 'message.state', {
        ...message,
        threadId,
        senderId,
        state: 'delivered',
      });
    }
  }
}
