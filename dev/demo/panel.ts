import type { WebSocket } from 'ws';
import { messageOf } from '../command-line';
import type { SimulatedWatch } from '../watch/simulated-watch';
import type {
  PanelMessage,
  PanelRequest,
  PanelState,
  Skip,
} from './panel-protocol';

const encode = (message: PanelMessage) => JSON.stringify(message);

/** Keeps every open page up to date, and passes its actions to the watches. */
export class Panel {
  private readonly pages = new Set<WebSocket>();
  private readonly shown = new Map<
    string,
    { watch: SimulatedWatch; wearer: string | null }
  >();
  private pending?: NodeJS.Immediate;
  private lastSent = '';

  constructor(
    private readonly readRest: () => Omit<PanelState, 'watches'>,
    private readonly skipAhead: (skip: Skip) => void,
  ) {}

  show(watch: SimulatedWatch, wearer: string | null): void {
    this.shown.set(watch.identity.imei, { watch, wearer });
    watch.on('change', () => this.refresh());
    this.refresh();
  }

  accept(page: WebSocket): void {
    this.pages.add(page);
    page.on('close', () => this.pages.delete(page));
    page.on('message', (data: Buffer) => {
      try {
        this.perform(JSON.parse(data.toString()) as PanelRequest);
      } catch (error) {
        page.send(encode({ type: 'refused', reason: messageOf(error) }));
      }
    });
    this.lastSent = '';
    this.refresh();
  }

  /** Cheap to call often: a burst becomes one message, and no change becomes none. */
  refresh(): void {
    if (this.pages.size === 0) return;
    this.pending ??= setImmediate(() => {
      this.pending = undefined;
      const message = encode({ type: 'state', state: this.state() });
      if (message === this.lastSent) return;
      this.lastSent = message;
      for (const page of this.pages) page.send(message);
    });
  }

  private perform(request: PanelRequest): void {
    if ('skipTo' in request) return this.skipAhead(request);
    const { imei, action } = request;
    const shown = this.shown.get(imei);
    if (!shown) throw new Error(`No watch has the IMEI ${imei}.`);
    shown.watch.act(action);
  }

  private state(): PanelState {
    const watches = [...this.shown.values()].map(({ watch, wearer }) => ({
      imei: watch.identity.imei,
      pairingCode: watch.identity.pairingCode,
      wearer,
      ...watch.view(),
    }));
    return { watches, ...this.readRest() };
  }
}
