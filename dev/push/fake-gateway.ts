import { EventEmitter } from 'node:events';
import type {
  PushContent,
  PushGateway,
  PushPayload,
  PushPriority,
} from '@mitaine/server/push/push-gateway';

export interface SentPush extends PushContent {
  userId: string;
  token: string;
  priority: PushPriority;
  sentAt: string;
}

/** Keeps what the server sends, and hands it to whoever listens in place of a phone. */
export class FakePushGateway implements PushGateway {
  readonly sent: SentPush[] = [];
  private readonly arrivals = new EventEmitter<{ push: [SentPush] }>();

  onMessage(handler: (push: SentPush) => void): void {
    this.arrivals.on('push', handler);
  }

  send(
    userId: string,
    { phone: { token }, ...content }: PushPayload,
    priority: PushPriority,
  ) {
    const sentAt = new Date().toISOString();
    const push = { ...content, userId, token, priority, sentAt };
    this.sent.push(push);
    this.arrivals.emit('push', push);
    return Promise.resolve('sent' as const);
  }
}
