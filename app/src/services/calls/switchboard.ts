import type { CallMedia, CallSession, CallSignalDto } from '@mitaine/contract';
import type { CallDevice } from '../../device/calls';
import { fetchIncomingCalls } from '../api/calls';
import type { Http } from '../api/client';
import type { LiveSocket } from '../live/socket';
import { onWake } from '../phoneState';
import { Store } from '../store';
import { Call } from './call';

/** Keeps the phone to one call at a time, and hands that call the server's events. */
export class Switchboard {
  readonly current = new Store<Call | null>(null);
  /** The calls that have rung here, so that none rings twice. */
  private readonly rung = new Set<string>();
  private isOpen = false;

  constructor(
    private readonly socket: LiveSocket,
    private readonly http: Http,
    private readonly device: CallDevice,
  ) {}

  /** Returns how to close, which hangs up. */
  open() {
    const { socket } = this;
    const listen = (how: 'on' | 'off') => {
      socket[how]('connect', this.catchUp);
      socket[how]('call.ring', this.offer);
      socket[how]('call.accept', this.learn);
      socket[how]('call.end', this.learn);
      socket[how]('call.check', this.check);
      socket[how]('call.signal', this.signal);
    };
    const stopWaking = onWake(this.catchUp);
    this.isOpen = true;
    listen('on');
    if (socket.connected) this.catchUp();
    return () => {
      this.isOpen = false;
      listen('off');
      stopWaking();
      this.current.get()?.hangUp();
    };
  }

  dial(watchId: string, media: CallMedia) {
    if (this.ongoing) this.ongoing.setMinimized(false);
    else void this.begin(watchId, media).dial();
  }

  private get ongoing() {
    const call = this.current.get();
    return call?.isOver ? null : call;
  }

  private withId(id: string) {
    return this.ongoing?.id === id ? this.ongoing : null;
  }

  private readonly learn = (session: CallSession) =>
    this.withId(session.id)?.learn(session);

  private readonly check = ({ id }: CallSession) =>
    void this.withId(id)?.confirm();

  private readonly signal = (signal: CallSignalDto) =>
    this.withId(signal.callId)?.receive(signal);

  /** A call that comes during another rings when that one is over, if it still can. */
  private readonly offer = (session: CallSession) => {
    const isNew = session.initiator === 'watch' && !this.rung.has(session.id);
    if (!isNew || !this.isOpen || this.ongoing) return;
    this.rung.add(session.id);
    const call = this.begin(session.watchId, session.media);
    call.ring(session);
    return call;
  };

  private readonly catchUp = () => {
    if (!this.isOpen) return;
    void this.ongoing?.confirm();
    fetchIncomingCalls(this.http).then(
      // It may have ended while the list was on its way.
      sessions =>
        sessions.forEach(session => void this.offer(session)?.confirm()),
      // The socket's next connection asks again.
      () => undefined,
    );
  };

  private begin(watchId: string, media: CallMedia) {
    const { socket, device } = this;
    const call = new Call(
      { socket, device, onOver: this.catchUp },
      watchId,
      media,
    );
    this.current.set(call);
    return call;
  }
}
