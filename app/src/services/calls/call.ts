import {
  LIMITS,
  SECOND,
  type CallMedia,
  type CallSession,
  type CallSignal,
  type HangUpDto,
} from '@mitaine/contract';
import type { CallDevice, Capture } from '../../device/calls';
import type { LiveSocket } from '../live/socket';
import { Store } from '../store';
import { MediaLink } from './mediaLink';
import { ask, sendHangUp } from './requests';
import {
  firstView,
  OUTCOME_OF_ENDING,
  outcomeOfRefusal,
  type CallOutcome,
  type CallView,
} from './view';

/** The server ends an unanswered call. This is for when its word does not come. */
const RING_AT_MOST_MS = LIMITS.callRingMs + 2 * SECOND;

export interface CallParts {
  socket: LiveSocket;
  device: CallDevice;
  onOver: () => void;
}

/** One call on this phone. Every way out goes through `finish`, which closes the microphone. */
export class Call {
  readonly view: Store<CallView>;
  /** Unknown until the server has taken a call that this phone places. */
  id?: string;
  /** Whether the server has given the call to this phone, and not another of the user's. */
  private claim: 'none' | 'asked' | 'granted' = 'none';
  private capture?: Capture;
  private link?: MediaLink;
  private silence?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly parts: CallParts,
    readonly watchId: string,
    readonly media: CallMedia,
  ) {
    this.view = new Store(firstView('preparing', media));
  }

  get isOver() {
    return this.view.get().stage === 'over';
  }

  async dial() {
    const { watchId, media, parts } = this;
    if (!(await this.openMicrophone())) return;
    const answer = await ask(parts.socket, 'call.ring', { watchId, media });
    if ('code' in answer) return this.finish(outcomeOfRefusal(answer));
    this.id = answer.id;
    if (this.isOver) return this.tellEnd();
    this.claim = 'granted';
    this.show({ stage: 'ringing' });
    parts.device.sound.ringBack(media);
    this.learn(answer);
  }

  ring(session: CallSession) {
    this.id = session.id;
    this.show({ stage: 'incoming' });
    this.parts.device.sound.ring();
    this.learn(session);
  }

  readonly answer = async () => {
    const { id: callId, parts } = this;
    if (!callId || this.view.get().stage !== 'incoming') return;
    this.show({ stage: 'connecting' });
    parts.device.sound.stop();
    if (!(await this.openMicrophone())) return;
    this.claim = 'asked';
    const answer = await ask(parts.socket, 'call.accept', { callId });
    if (!('code' in answer)) {
      this.claim = 'granted';
      this.learn(answer);
    } else if (['not_found', 'wrong_call_state'].includes(answer.code)) {
      this.finish('elsewhere');
    } else {
      this.giveUp(outcomeOfRefusal(answer));
    }
  };

  readonly hangUp = () => {
    if (!this.isOver) this.tellEnd();
    this.finish(null);
  };

  readonly dismiss = () => this.view.set({ ...this.view.get(), outcome: null });

  readonly setMinimized = (minimized: boolean) => this.show({ minimized });

  readonly toggleMute = () => {
    const muted = !this.view.get().muted;
    this.capture?.setMuted(muted);
    this.show({ muted });
  };

  readonly toggleSpeaker = () => {
    const speaker = !this.view.get().speaker;
    this.parts.device.sound.setSpeaker(speaker);
    this.show({ speaker });
  };

  readonly flipCamera = () => {
    const facing = this.view.get().facing === 'user' ? 'environment' : 'user';
    // A phone with one camera keeps it.
    this.capture?.face(facing).then(
      () => this.show({ facing }),
      () => undefined,
    );
  };

  /** Takes in what the server says of this call. */
  learn(session: CallSession) {
    if (this.isOver) return;
    const { state, ending } = session;
    const isMine = this.claim === 'granted';
    if (ending) return this.finish(isMine ? OUTCOME_OF_ENDING[ending] : null);
    if (state === 'ringing') {
      this.silence ??= setTimeout(
        () => (isMine ? this.giveUp('unavailable') : this.finish(null)),
        RING_AT_MOST_MS,
      );
    } else if (isMine) this.converse(session);
    else if (this.claim === 'none') this.finish('elsewhere');
  }

  receive(signal: CallSignal) {
    this.link?.receive(signal);
  }

  /** Tells the server that this phone is still there, and catches up on what it missed. */
  async confirm() {
    if (!this.id || this.isOver) return;
    const answer = await ask(this.parts.socket, 'call.alive', {
      callId: this.id,
    });
    if (!('code' in answer)) this.learn(answer);
    else if (answer.code === 'not_found')
      this.finish(this.claim === 'granted' ? 'ended' : null);
  }

  private async openMicrophone(): Promise<boolean> {
    const capture = await this.parts.device
      .capture(this.media)
      .catch(() => this.finish('microphone'));
    if (!capture) return false;
    // The call can end while the phone asks for permission.
    if (this.isOver) {
      capture.release();
      return false;
    }
    this.capture = capture;
    capture.setMuted(this.view.get().muted);
    this.show({ ownVideo: capture.video });
    return true;
  }

  private converse(call: CallSession) {
    const { socket, device } = this.parts;
    // Out of the server's reach, nobody could take this call's right away.
    clearTimeout(this.silence);
    this.silence = setTimeout(
      () => this.giveUp('lost'),
      LIMITS.callWithoutServerMs,
    );
    if (this.link) this.link.iceServers = call.iceServers;
    if (this.link || !this.capture) return;

    this.show({ stage: 'connecting', answeredAt: call.answeredAt });
    device.sound.talk(this.media);
    // Left alone, the phone picks the route itself, and prefers a headset.
    const { speaker } = this.view.get();
    if (speaker !== (this.media === 'video')) device.sound.setSpeaker(speaker);
    this.link = new MediaLink({
      side: 'user',
      call,
      capture: this.capture,
      send: signal =>
        void ask(socket, 'call.signal', { ...signal, callId: call.id }),
      onConnected: isUp =>
        this.show({ stage: isUp ? 'active' : 'reconnecting' }),
      onVideo: theirVideo => this.show({ theirVideo }),
      onLost: () => this.giveUp('lost'),
    });
  }

  private giveUp(outcome: CallOutcome) {
    this.tellEnd('lost');
    this.finish(outcome);
  }

  private tellEnd(ending?: HangUpDto['ending']) {
    if (this.id) sendHangUp(this.parts.socket, { callId: this.id, ending });
  }

  private finish(outcome: CallOutcome | null) {
    if (this.isOver) return;
    const goesUnsaid = outcome === 'ended' && this.view.get().minimized;
    this.show({
      stage: 'over',
      outcome: goesUnsaid ? null : outcome,
      ownVideo: null,
      theirVideo: null,
      minimized: false,
    });
    clearTimeout(this.silence);
    this.link?.close();
    this.capture?.release();
    this.capture = undefined;
    this.parts.device.sound.stop();
    this.parts.onOver();
  }

  private show(changes: Partial<CallView>) {
    if (!this.isOver) this.view.set({ ...this.view.get(), ...changes });
  }
}
