import {
  allowsCall,
  LIMITS,
  type CallMemberDto,
  type CallSession,
  type CallWatchFrames,
  type HangUpDto,
  type WatchFrames,
} from '@mitaine/contract';
import type { Feature, FrameHandlers } from '../feature';
import type { WatchLink } from '../link';
import type { CallsSlice } from '../slices/calls';
import type { Phonebook } from './phonebook';

type State = CallsSlice['state'];

const idle = (): State => ({
  call: null,
  pageId: null,
  signals: [],
  unanswered: false,
});

/** The watch's end of a call's signalling. Its sound and picture are a page's. */
export class Calls implements Feature<'calls'> {
  readonly frames: FrameHandlers = {
    'call.ring': ({ call }) => this.learn(call),
    'call.accept': ({ call }) => this.learn(call),
    'call.check': ({ call }) => {
      this.learn(call);
      this.confirm();
    },
    'call.end': ({ call }) => {
      if (call.id !== this.line.call?.id) return;
      this.line = {
        ...idle(),
        unanswered: call.initiator === 'watch' && !call.answeredAt,
      };
    },
    'call.signal': signal => {
      if (signal.callId === this.line.call?.id) this.line.signals.push(signal);
    },
  };

  private line = idle();
  private silentMs = 0;

  constructor(
    private readonly link: WatchLink,
    private readonly phonebook: Phonebook,
  ) {
    link.on('connected', () => this.confirm());
  }

  state(): State {
    return this.line;
  }

  act(action: CallsSlice['action']): void {
    const callId = this.line.call?.id;
    if (action.type === 'hangUp') this.hangUp(action.ending);
    else if (action.type === 'dial') this.dial(action, action.pageId);
    else if (callId && action.type === 'signal') {
      void this.send('call.signal', { ...action.signal, callId });
    } else if (callId && action.type === 'answer' && !this.line.pageId) {
      this.line.pageId = action.pageId;
      void this.endIfRefused(this.send('call.accept', { callId }));
    }
  }

  tick(elapsedMs: number): void {
    this.silentMs += elapsedMs;
    const isInUse = this.line.call ?? this.line.pageId;
    if (isInUse && this.silentMs > LIMITS.callWithoutServerMs)
      this.hangUp('lost');
  }

  wipe(): void {
    this.line = idle();
  }

  private dial({ to, media }: CallMemberDto, pageId: string): void {
    if (this.line.call ?? this.line.pageId) return;
    const contact = this.phonebook
      .state()
      .contacts.find(({ userId }) => userId === to);
    if (!this.link.connected || !allowsCall(contact, media)) {
      this.line.unanswered = true;
      return;
    }
    const line = (this.line = { ...idle(), pageId });
    this.silentMs = 0;
    void this.send('call.ring', { to, media }).then(({ type }) => {
      if (type !== 'ack' && this.line === line)
        this.line = { ...idle(), unanswered: true };
    });
  }

  private learn(call: CallSession): void {
    this.silentMs = 0;
    const { call: current, pageId } = this.line;
    const wasDialled = !current && pageId && call.initiator === 'watch';
    if (call.id === current?.id || wasDialled) {
      this.line.call = call;
    } else if (call.initiator === 'user' && call.state === 'ringing') {
      // Even if the child was dialling: this call has to be answered in its own right.
      this.line = { ...idle(), call };
    } else {
      void this.send('call.end', { callId: call.id, ending: 'lost' });
    }
  }

  private confirm(): void {
    const callId = this.line.call?.id;
    if (callId) void this.endIfRefused(this.send('call.alive', { callId }));
  }

  private hangUp(ending: HangUpDto['ending']): void {
    const callId = this.line.call?.id;
    if (callId) void this.send('call.end', { callId, ending });
    this.line = idle();
  }

  private async endIfRefused(
    outcome: Promise<{ type: string }>,
  ): Promise<void> {
    const { line } = this;
    if ((await outcome).type !== 'ack' && this.line === line)
      this.line = idle();
  }

  private send<Type extends keyof CallWatchFrames>(
    type: Type,
    fields: WatchFrames[Type],
  ) {
    return this.link.send(type, fields, { urgent: true });
  }
}
