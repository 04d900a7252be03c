import { randomUUID } from 'node:crypto';
import { DAY } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import {
  isMeantFor,
  type MemberPhone,
  type PhonesByFamily,
  type Push,
} from './push';
import { PushQueues, type PushJob } from './push-queues';
import { PushTokensRepository } from './push-tokens.repository';

const slotOf = ({ token }: MemberPhone, collapseKey: string) =>
  `${token} ${collapseKey}`;

function jobFor(push: Push, phone: MemberPhone, now: number): PushJob {
  const { data, tone, collapseKey } = push;
  const lifeMs = push.lifeMs ?? (tone === 'sos' ? 7 * DAY : DAY);
  return {
    userId: phone.userId,
    familyId: push.outlivesFamily ? undefined : data.familyId,
    watchId: data.watchId,
    token: phone.token,
    right: push.to.right,
    slot: collapseKey && slotOf(phone, collapseKey),
    queuedAt: now,
    content: {
      id: randomUUID(),
      ...push.text(phone.language),
      data,
      tone,
      collapseKey,
      expiresAt: now + lifeMs,
    },
  };
}

@Injectable()
export class PushService {
  constructor(
    private readonly tokens: PushTokensRepository,
    private readonly queues: PushQueues,
    private readonly clock: Clock,
  ) {}

  /** For a caller that can ask before it knows its pushes, and so wait once less. */
  phonesOf(subjects: { familyId: string }[]): Promise<PhonesByFamily> {
    return this.tokens.phonesOf(subjects.map(({ familyId }) => familyId));
  }

  /** Queues a job for each phone in the current transaction. Many pushes cost no more queries than one. */
  async send(pushes: Push[], phones?: PhonesByFamily): Promise<void> {
    if (pushes.length === 0) return;
    phones ??= await this.phonesOf(pushes.map(push => push.data));
    const now = this.clock.now().getTime();
    await this.queues.enqueue(
      pushes.flatMap(push =>
        (phones.get(push.data.familyId) ?? [])
          .filter(phone => isMeantFor(push, phone))
          .map(phone => jobFor(push, phone, now)),
      ),
    );
  }

  /** Takes back a family's pushes of tone `sos` that still wait under this key. */
  async withdrawUrgent(familyId: string, collapseKey: string): Promise<void> {
    const phones = (await this.tokens.phonesOf([familyId])).get(familyId) ?? [];
    await this.queues.discardUrgent(
      phones.map(phone => slotOf(phone, collapseKey)),
    );
  }
}
