import {
  LIMITS,
  SECOND,
  type CallSession,
  type CallSide,
  type CallSignal,
  type IceServer,
} from '@mitaine/contract';
import type {
  Capture,
  Description,
  PeerConfiguration,
  PeerConnection,
} from '../../device/calls';

/** A connection that drops often comes back by itself within this. */
const HEALS_WITHIN_MS = 2 * SECOND;
const OFFER_EVERY_MS = 8 * SECOND;

interface MediaLinkParts {
  side: CallSide;
  call: Pick<CallSession, 'media' | 'iceServers'>;
  capture: Capture;
  send: (signal: CallSignal) => void;
  onConnected: (isConnected: boolean) => void;
  onVideo: (video: string) => void;
  onLost: () => void;
}

/**
 * Sets up an answered call's media, and restores it when it drops. Only the
 * phone offers, so offers never cross, and any lost signal costs one more round.
 */
export class MediaLink {
  /** The newest credentials for the relay, which the next round uses. */
  iceServers: IceServer[];
  private readonly peer: PeerConnection;
  private round = 0;
  /** The round whose description has come from the other side. */
  private describedRound = 0;
  /** Between servers, a candidate can overtake its description. */
  private candidates: CallSignal[] = [];
  private steps: Promise<unknown> = Promise.resolve();
  private isConnected = false;
  private isClosed = false;
  private nextOffer?: ReturnType<typeof setTimeout>;
  private deadline?: ReturnType<typeof setTimeout>;

  constructor(private readonly parts: MediaLinkParts) {
    this.iceServers = parts.call.iceServers;
    this.peer = parts.capture.connect(this.configuration, {
      onCandidate: ({ candidate: sdp, sdpMid }) => {
        if (sdp)
          this.send({ kind: 'candidate', sdp, sdpMid: sdpMid ?? undefined });
      },
      onConnected: isConnected => this.follow(isConnected),
      onVideo: parts.onVideo,
    });
    this.seek(0);
  }

  receive(signal: CallSignal) {
    this.inTurn(async () => {
      if (signal.round < this.round) return;
      if (signal.kind === 'candidate') this.candidates.push(signal);
      else if (signal.round <= this.describedRound) return;
      else if (this.parts.side === 'watch') await this.takeOffer(signal);
      else if (signal.round === this.round) await this.take('answer', signal);
      await this.addCandidates();
    });
  }

  close() {
    this.isClosed = true;
    this.stopSeeking();
    this.peer.close();
  }

  /** Sound and picture share one route, and so one place on the relay. */
  private get configuration(): PeerConfiguration {
    return { iceServers: this.iceServers, bundlePolicy: 'max-bundle' };
  }

  private follow(isConnected: boolean) {
    if (this.isClosed || isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    if (isConnected) this.stopSeeking();
    else this.seek(HEALS_WITHIN_MS);
    this.parts.onConnected(isConnected);
  }

  private seek(afterMs: number) {
    this.deadline = setTimeout(this.parts.onLost, LIMITS.callSilenceMs);
    if (this.parts.side === 'watch') return;
    if (afterMs > 0) this.nextOffer = setTimeout(() => this.offer(), afterMs);
    else this.offer();
  }

  private stopSeeking() {
    clearTimeout(this.deadline);
    clearTimeout(this.nextOffer);
  }

  private offer() {
    this.nextOffer = setTimeout(() => this.offer(), OFFER_EVERY_MS);
    this.inTurn(async () => {
      this.begin(this.round + 1);
      const offer = await this.peer.createOffer({
        iceRestart: this.round > 1,
        // A phone whose camera was refused still sees the child.
        offerToReceiveVideo: this.parts.call.media === 'video',
      });
      await this.give('offer', offer);
    });
  }

  private async takeOffer(signal: CallSignal) {
    await this.take('offer', signal);
    this.begin(signal.round);
    await this.give('answer', await this.peer.createAnswer());
  }

  private begin(round: number) {
    if (this.round > 0) this.peer.setConfiguration(this.configuration);
    this.round = round;
  }

  private async take(type: Description['type'], { sdp, round }: CallSignal) {
    await this.peer.setRemoteDescription({ type, sdp });
    this.describedRound = round;
  }

  private give(type: Description['type'], { sdp = '' }) {
    this.send({ kind: type, sdp });
    return this.peer.setLocalDescription({ type, sdp });
  }

  private addCandidates() {
    const due = this.candidates.filter(
      ({ round }) => round === this.describedRound,
    );
    this.candidates = this.candidates.filter(
      ({ round }) => round > this.describedRound,
    );
    return Promise.allSettled(
      due.map(({ sdp, sdpMid }) =>
        this.peer.addIceCandidate({ candidate: sdp, sdpMid }),
      ),
    );
  }

  private send(signal: Omit<CallSignal, 'round'>) {
    if (!this.isClosed) this.parts.send({ ...signal, round: this.round });
  }

  /** A step that fails ends nothing: the next round, or the deadline, deals with it. */
  private inTurn(step: () => Promise<void>) {
    this.steps = this.steps
      .then(() => (this.isClosed ? undefined : step()))
      .catch(() => undefined);
  }
}
