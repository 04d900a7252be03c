import { EventEmitter } from 'node:events';
import {
  SECOND,
  type CommandName,
  type CommandPayloads,
  type ServerFrames,
} from '@mitaine/contract';
import type { Feature } from './feature';
import { createFeatures, type WatchOptions } from './features';
import type { WatchIdentity } from './identity';
import { WatchLink } from './link';
import type { WatchAction, WatchView } from './slices';

const TICK_MS = SECOND;

/** A watch on the real watch link. It hands ticks, actions, frames and commands to its features. */
export class SimulatedWatch extends EventEmitter<{ change: [] }> {
  readonly link: WatchLink;
  readonly features: ReturnType<typeof createFeatures>;
  private clock?: NodeJS.Timeout;

  constructor(
    serverUrl: string,
    readonly identity: WatchIdentity,
    options: WatchOptions = {},
  ) {
    super();
    this.link = new WatchLink(serverUrl, identity);
    this.features = createFeatures(this.link, options);

    this.link.on('frame', frame => {
      if (frame.type === 'command') this.obey(frame);
      else this.receive(frame.type, frame);
    });
    this.link.on('pairingChanged', () => {
      this.tellEach(feature => feature.wipe?.());
    });
    this.link.on('disconnected', () => this.emit('change'));
  }

  /** From here on it answers the server, but does nothing unasked until `startClock`. */
  connect(): Promise<void> {
    this.link.enable();
    return this.link.untilConnected();
  }

  startClock(): void {
    const tick = () => this.tellEach(feature => feature.tick?.(TICK_MS));
    this.clock ??= setInterval(tick, TICK_MS);
    tick();
  }

  close(): void {
    clearInterval(this.clock);
    this.link.close();
  }

  view(): WatchView {
    return Object.fromEntries(
      Object.entries(this.features).map(([name, each]) => [name, each.state()]),
    ) as WatchView;
  }

  act(action: WatchAction): void {
    if (!Object.hasOwn(this.features, action.feature)) {
      throw new Error(`The watch has no feature named ${action.feature}.`);
    }
    const feature: Feature = this.features[action.feature];
    feature.act?.(action);
    this.emit('change');
  }

  /** A command that no feature knows gets no ack, so the server never takes it for done. */
  private obey<Name extends CommandName>(command: {
    id: string;
    name: Name;
    payload: CommandPayloads[Name];
  }): void {
    this.tellEach(feature => {
      const handle = feature.commands?.[command.name];
      if (!handle) return;
      handle(command.payload);
      void this.link.send('command.ack', { commandId: command.id });
    });
  }

  private receive<Type extends keyof ServerFrames>(
    type: Type,
    frame: ServerFrames[Type],
  ): void {
    this.tellEach(feature => feature.frames?.[type]?.(frame));
  }

  private tellEach(tell: (feature: Feature) => void): void {
    for (const feature of Object.values(this.features)) tell(feature);
    this.emit('change');
  }
}
