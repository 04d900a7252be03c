import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import {
  LIMITS,
  SECOND,
  type HelloAckFrame,
  type ServerFrame,
} from '@mitaine/contract';
import type { WebSocket } from 'ws';
import type { Clock } from '../config/clock';
import { gatherWrites } from '../gather-writes';
import {
  errorFrame,
  FrameRefusal,
  readFrame,
  type Frame,
  type PairedWatch,
} from './frame';

const CLOSE_CODES = {
  server_stopping: 1001,
  hello_failed: 4001,
  pairing_changed: 4002,
  replaced: 4003,
};
type CloseReason = keyof typeof CLOSE_CODES;

/** Above what a watch may leave unanswered, so one that keeps to that is always heard. */
const PAUSE_AT_UNANSWERED = 2 * LIMITS.framesUnanswered;
const MAX_UNREAD_BYTES = 16 * LIMITS.bodyBytes;
const CLOSE_WAIT_MS = 2 * SECOND;

type Greeting = Omit<HelloAckFrame, 'type' | 'id'>;

interface LinkHandlers {
  greet: (link: Link, hello: Frame) => Promise<Greeting>;
  greeted: (link: Link) => void;
  dispatch: (link: Link, frame: Frame) => Promise<unknown>;
}

/** One watch's connection: reads its frames, answers each once, and holds a fast sender back. */
export class Link {
  readonly id = randomUUID();
  /** Only claimed, until the hello is acknowledged. */
  imei = '';
  watch?: PairedWatch;
  heardAt: Date;

  private stage: 'new' | 'greeting' | 'open' = 'new';
  private closing?: CloseReason;
  private helloAck?: HelloAckFrame;
  private readonly behindHello: Frame[] = [];
  private readonly helloTimer: NodeJS.Timeout;
  private unanswered = 0;
  private pingUnanswered = false;
  private lastTurn?: Promise<unknown>;

  constructor(
    private readonly socket: WebSocket,
    private readonly wire: Writable,
    private readonly clock: Clock,
    private readonly handlers: LinkHandlers,
  ) {
    this.heardAt = clock.now();
    this.helloTimer = setTimeout(
      () => this.close('hello_failed'),
      LIMITS.helloWithinMs,
    );
    socket.on('message', (data: Buffer) => this.receive(data));
    socket.on('pong', () => this.hear());
    socket.on('close', () => clearTimeout(this.helloTimer));
    // ws has already sent the close code that says what was wrong.
    socket.on('error', () => undefined);
  }

  get isGreeted(): boolean {
    return this.stage === 'open';
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    if (!this.isOpen) return;
    if (this.unanswered > 1) gatherWrites(this.wire);
    this.socket.send(JSON.stringify(frame));
  }

  /** Calls back as soon as the connection has room for more frames. */
  onceDrained(next: () => void): void {
    if (this.wire.writableNeedDrain) this.wire.once('drain', next);
    else next();
  }

  /** Cuts the link if nothing has been heard since the ping before. */
  ping(): void {
    if (this.pingUnanswered) return this.socket.terminate();
    this.pingUnanswered = true;
    this.socket.ping();
  }

  /** Takes no more frames, answers those that it has taken, then closes. */
  close(reason: CloseReason): void {
    this.closing ??= reason;
    if (this.unanswered > 0) return;
    this.socket.close(CLOSE_CODES[this.closing], this.closing);
    setTimeout(() => this.socket.terminate(), CLOSE_WAIT_MS).unref();
  }

  /** Frames behind one that must be sent again fail with it, so that none overtakes it. */
  inTurn(handle: () => Promise<unknown>): Promise<unknown> {
    const turn = Promise.resolve(this.lastTurn)
      .catch((error: unknown) => {
        if (!(error instanceof FrameRefusal)) throw error;
      })
      .then(handle)
      .finally(() => {
        if (this.lastTurn === turn) this.lastTurn = undefined;
      });
    return (this.lastTurn = turn);
  }

  private hear(): void {
    this.heardAt = this.clock.now();
    this.pingUnanswered = false;
  }

  private receive(data: Buffer): void {
    if (this.closing) return;
    this.hear();
    const frame = readFrame(data.toString());
    if (!frame) this.refuse('', new FrameRefusal('malformed_frame'));
    else if (this.stage === 'open') this.handle(frame);
    else if (this.stage === 'greeting') this.behindHello.push(frame);
    else void this.greet(frame);

    if (this.unanswered + this.behindHello.length >= PAUSE_AT_UNANSWERED) {
      this.socket.pause();
    }
  }

  private async greet(hello: Frame): Promise<void> {
    this.stage = 'greeting';
    clearTimeout(this.helloTimer);
    try {
      const greeting = await this.handlers.greet(this, hello);
      this.helloAck = { type: 'ack', id: hello.id, ...greeting };
      this.send(this.helloAck);
      this.stage = 'open';
      this.handlers.greeted(this);
      for (const frame of this.behindHello.splice(0)) this.handle(frame);
    } catch (error) {
      this.refuse(hello.id, error);
      this.close('hello_failed');
    }
  }

  private handle(frame: Frame): void {
    const { id, type } = frame;
    if (type === 'hello' && id === this.helloAck?.id) {
      const serverTime = this.clock.now().toISOString();
      return this.send({ ...this.helloAck, serverTime });
    }
    this.unanswered++;
    const refuse = (error: unknown) => {
      this.refuse(id, error);
      this.noteAnswer();
    };
    try {
      // An async function would take twice the memory for each frame that waits.
      this.handlers.dispatch(this, frame).then(() => {
        this.send({ type: 'ack', id });
        this.noteAnswer();
      }, refuse);
    } catch (error) {
      refuse(error);
    }
  }

  private noteAnswer(): void {
    this.unanswered--;
    if (this.socket.isPaused && this.unanswered <= LIMITS.framesUnanswered) {
      this.socket.resume();
    }
    if (this.closing) this.close(this.closing);
  }

  private refuse(id: string, error: unknown): void {
    const frame = errorFrame(id, error);
    this.send(frame);
    if (frame.code === 'not_paired' && this.watch)
      this.close('pairing_changed');
  }
}
