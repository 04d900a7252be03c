import {
  SocketMessageDto,
  type Message,
  type SentMessage,
  type Thread,
  type WatchMessageDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Member } from '../families/member';
import { found, Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import type { Media } from '../media/formats';
import { LiveEvents } from '../realtime/live-events';
import { PhoneRequests } from '../realtime/phone-requests';
import { ClassMode } from '../schedules/class-mode';
import type { PairedWatch } from '../watch-link/frame';
import { contentOf, type Content } from './content';
import { MessagePushes } from './message-pushes';
import { MessagesRepository, type Sender } from './messages.repository';
import { ThreadsRepository, type Seat } from './threads.repository';
import { WatchDelivery } from './watch-delivery';

@Injectable()
export class MessagesService {
  constructor(
    requests: PhoneRequests,
    private readonly db: Database,
    private readonly threads: ThreadsRepository,
    private readonly messages: MessagesRepository,
    private readonly events: LiveEvents,
    private readonly pushes: MessagePushes,
    private readonly delivery: WatchDelivery,
    private readonly classMode: ClassMode,
    private readonly limits: RateLimits,
  ) {
    requests.on('message.send', SocketMessageDto, async ({ userId }, form) => {
      const seat = await threads.seat({ userId, threadId: form.threadId });
      return this.sendAsMember(found(seat), await contentOf(form));
    });
  }

  /** The children first, then the Family group. */
  async threadsOf(member: Member): Promise<Thread[]> {
    const seats = await this.threads.seatsOf(member);
    const threads = await Promise.all(seats.map(seat => this.summary(seat)));
    return threads.sort((a, b) => a.type.localeCompare(b.type));
  }

  async sendAsMember(seat: Seat, content: Content): Promise<SentMessage> {
    const message = await this.post(seat, seat.userId, content);
    if (!seat.watchId) return { ...message, heldUntil: null };
    this.delivery.wake(seat.watchId);
    const until = await this.classMode.until(seat.watchId);
    return { ...message, heldUntil: until?.toISOString() ?? null };
  }

  async sendAsWatch(
    { familyId, watchId }: PairedWatch,
    form: WatchMessageDto,
    upload?: Buffer,
  ): Promise<Message> {
    const seat = found(
      await this.threads.seatWithChild({ familyId, watchId, userId: form.to }),
    );
    return this.post(seat, null, await contentOf(form, upload));
  }

  /** Stores a message and tells the phones in its thread, once however often it is sent. */
  post(seat: Seat, sender: Sender, content: Content): Promise<Message> {
    const { familyId, threadId, userId, watchId } = seat;
    return this.db.atomically(async () => {
      const added = await this.messages.add(threadId, sender, content);
      const { message } = added;
      if (!added.isNew) return message;
      if (content.media) await this.charge(message.senderId, content.media);

      if (watchId) this.events.toUsers([userId], 'message.new', message);
      else this.events.toFamily(familyId, 'belong', 'message.new', message);
      const isForPhones = !watchId || !sender;
      if (isForPhones && message.kind !== 'missed_call') {
        await this.pushes.unlessReadSoon(seat, message);
      }
      return message;
    });
  }

  /** Not `rate_limited`, which a phone or a watch would retry for days, with its texts waiting behind. */
  private async charge(senderId: string, { content }: Media): Promise<void> {
    const fits = await this.limits.take(
      ['mediaBytesPerSender', senderId],
      content.length,
    );
    if (!fits) throw new Refusal('media_limit');
  }

  private async summary(seat: Seat): Promise<Thread> {
    const { threadId: id, familyId, watchId, readThrough } = seat;
    const [lastMessage = null] = await this.messages.page(seat, 1);
    const lastSequence = lastMessage?.sequence ?? 0;
    return {
      id,
      familyId,
      type: watchId ? 'child' : 'group',
      watchId,
      lastMessage,
      readThrough,
      unreadCount:
        lastSequence > readThrough
          ? await this.messages.unreadCount({ ...seat, lastSequence })
          : 0,
    };
  }
}
