import {
  LIMITS,
  type CallNews,
  type CallSession,
  type CallSide,
  type CallSignalDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import { found } from '../http/refusal';
import { ThreadNotes } from '../messages/thread-notes';
import type { Push } from '../push/push';
import { PushService } from '../push/push.service';
import { LiveEvents } from '../realtime/live-events';
import { WatchLinks } from '../watch-link/watch-links';
import { CallsRepository } from './calls.repository';
import type { CallRow } from './calls.tables';
import { MISSED, RINGING } from './calls.texts';
import { turnCredentials } from './turn-credentials';

/** Tells a call's two parties of it, wherever they are connected. */
@Injectable()
export class CallAnnouncer {
  constructor(
    private readonly calls: CallsRepository,
    private readonly events: LiveEvents,
    private readonly links: WatchLinks,
    private readonly pushes: PushService,
    private readonly notes: ThreadNotes,
    private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  sessionOf(call: CallRow): CallSession {
    const { id, familyId, watchId, userId, initiator, media, state } = call;
    const channel = `call-${id}`;
    return {
      id,
      familyId,
      watchId,
      userId,
      initiator,
      media,
      channel,
      state,
      startedAt: call.startedAt.toISOString(),
      answeredAt: call.answeredAt?.toISOString() ?? null,
      endedAt: call.endedAt?.toISOString() ?? null,
      ending: call.ending,
      iceServers:
        state === 'active'
          ? [turnCredentials(this.settings, channel, this.clock.now())]
          : [],
    };
  }

  /** All of the member's phones hear it, so that those that did not answer stop ringing. */
  tell(type: CallNews, row: CallRow): CallSession {
    const call = this.sessionOf(row);
    this.events.toUsers([call.userId], type, call);
    this.links.send([[call.watchId, { type, call }]]);
    return call;
  }

  relay(
    { watchId, signInId }: CallRow,
    from: CallSide,
    signal: CallSignalDto,
  ): void {
    if (from === 'user') {
      this.links.send([[watchId, { type: 'call.signal', ...signal }]]);
    } else if (signInId) {
      this.events.toSignIn(signInId, 'call.signal', signal);
    }
  }

  async ringing(call: CallRow): Promise<void> {
    await this.push(call, 'call', RINGING, {
      tone: 'call',
      lifeMs: LIMITS.callRingMs,
    });
  }

  async missed(call: CallRow): Promise<void> {
    await this.notes.missedCall(call);
    await this.push(call, 'missed_call', MISSED, { tone: 'alert' });
  }

  /** A member is not pushed about a call that they placed themselves. */
  private async push(
    { id: callId, familyId, watchId, userId, initiator, media }: CallRow,
    type: string,
    wording: typeof RINGING,
    manner: Pick<Push, 'tone' | 'lifeMs'>,
  ): Promise<void> {
    if (initiator === 'user') return;
    const { childName } = found(await this.calls.childOf(watchId));
    await this.pushes.send([
      {
        ...manner,
        to: { right: 'belong', only: [userId] },
        data: { type, familyId, watchId, callId },
        text: language => wording[language](childName, media),
        collapseKey: `call-${callId}`,
      },
    ]);
  }
}
