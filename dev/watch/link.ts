import { EventEmitter, once } from 'node:events';
import {
  LIMITS,
  LINK_PATH,
  SECOND,
  SOS_LINK_PATH,
  type HelloAckFrame,
  type ServerFrame,
  type WatchFrames,
  type WatchFrameType,
} from '@mitaine/contract';
import { nanoid } from 'nanoid';
import { WebSocket } from 'ws';
import type { WatchIdentity } from './identity';
import { Outbox, type Outcome } from './outbox';

const FIRST_RETRY_MS = SECOND / 4;
const LONGEST_RETRY_MS = 30 * SECOND;
/** The server pings twice within this, so a link that stays silent is dead. */
const SILENCE_MS = 70 * SECOND;
const WAIT_MS = 15 * SECOND;

interface LinkEvents {
  frame: [ServerFrame];
  /** The watch now belongs to another child, or to none. Its backlog is already gone. */
  pairingChanged: [];
  connected: [];
  disconnected: [];
}

interface SendOptions {
  /** Goes at once, ahead of the backlog and outside its count. */
  urgent?: boolean;
  /** For a frame whose id the watch also keeps elsewhere. */
  id?: string;
}

/** The watch's end of the watch link. It knows how frames travel, and nothing of what they mean. */
export class WatchLink extends EventEmitter<LinkEvents> {
  private readonly outbox = new Outbox();
  private socket?: WebSocket;
  private reconnection?: NodeJS.Timeout;
  private failures = 0;
  private wanted = false;
  private greeted = false;
  /** Undefined until the first hello, since a simulated watch has no storage. */
  private pairingId?: string | null;

  constructor(
    readonly serverUrl: string,
    readonly identity: WatchIdentity,
  ) {
    super();
  }

  get enabled(): boolean {
    return this.wanted;
  }

  get connected(): boolean {
    return this.greeted;
  }

  get paired(): boolean {
    return Boolean(this.pairingId);
  }

  get backlog(): number {
    return this.outbox.size;
  }

  /** Connects, and reconnects until `disable`. */
  enable(): void {
    if (this.wanted) return;
    this.wanted = true;
    this.failures = 0;
    this.connect();
  }

  /** Cuts the connection and keeps the backlog. */
  disable(): void {
    this.wanted = false;
    clearTimeout(this.reconnection);
    this.disconnect();
  }

  close(): void {
    this.disable();
    this.outbox.wipe();
  }

  /** Never rejects, so a sender that does not care how the frame ends need not wait. */
  send<Type extends Exclude<WatchFrameType, 'hello'>>(
    type: Type,
    fields: WatchFrames[Type],
    { urgent, id = nanoid() }: SendOptions = {},
  ): Promise<Outcome> {
    const isFirstSos = type === 'sos' && !this.outbox.holdsSos;
    const outcome = this.outbox.add({ ...fields, id, type }, { urgent });
    if (isFirstSos) this.hurry();
    return outcome;
  }

  untilConnected(): Promise<void> {
    return this.until('connected', () => this.connected);
  }

  untilPaired(): Promise<void> {
    return this.until('paired', () => this.connected && this.paired);
  }

  private async until(state: string, reached: () => boolean): Promise<void> {
    const signal = AbortSignal.timeout(WAIT_MS);
    try {
      while (!reached()) await once(this, 'connected', { signal });
    } catch {
      throw new Error(`Watch ${this.identity.imei} is still not ${state}.`);
    }
  }

  /** Waits neither for the next try nor for one under way, which a crowded server may keep in line. */
  private hurry(): void {
    if (!this.wanted || this.socket?.readyState === WebSocket.OPEN) return;
    this.disable();
    this.enable();
  }

  private connect(): void {
    const path = this.outbox.holdsSos ? SOS_LINK_PATH : LINK_PATH;
    const socket = new WebSocket(new URL(path, this.serverUrl), {
      handshakeTimeout: LIMITS.helloWithinMs,
    });
    const silence = setTimeout(() => socket.terminate(), SILENCE_MS);
    const { imei, secret } = this.identity;
    this.socket = socket;

    socket.on('open', () =>
      socket.send(
        JSON.stringify({ id: nanoid(), type: 'hello', imei, secret }),
      ),
    );
    socket.on('ping', () => silence.refresh());
    socket.on('message', (data: Buffer) => {
      silence.refresh();
      if (this.socket !== socket) return;
      this.receive(JSON.parse(data.toString()) as ServerFrame, socket);
    });
    // Every error is followed by a close, which deals with it.
    socket.on('error', () => undefined);
    socket.on('close', () => {
      clearTimeout(silence);
      if (this.socket === socket) this.reconnectLater();
    });
  }

  private receive(frame: ServerFrame, socket: WebSocket): void {
    if (frame.type === 'ack' && 'pairingId' in frame) {
      this.begin(frame, socket);
    } else if (frame.type === 'error' && !this.greeted) {
      this.reconnectLater();
    } else if (frame.type === 'ack' || frame.type === 'error') {
      this.outbox.answer(frame);
    }
    this.emit('frame', frame);
  }

  private begin({ pairingId }: HelloAckFrame, socket: WebSocket): void {
    const before = this.pairingId;
    this.pairingId = pairingId;
    this.greeted = true;
    this.failures = 0;
    // The wipe comes first, or one child's backlog would reach the next family.
    if (before !== undefined && before !== pairingId) {
      this.outbox.wipe();
      this.emit('pairingChanged');
    }
    this.outbox.resume(frame => socket.send(JSON.stringify(frame)));
    this.emit('connected');
  }

  private disconnect(): void {
    this.socket?.terminate();
    this.socket = undefined;
    this.greeted = false;
    this.outbox.pause();
    this.emit('disconnected');
  }

  private reconnectLater(): void {
    const ceilingMs = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    // The random share keeps a fleet from coming back all at once.
    const delayMs = ceilingMs * (0.5 + Math.random() / 2);
    this.reconnection = setTimeout(() => this.connect(), delayMs);
    this.disconnect();
  }
}
