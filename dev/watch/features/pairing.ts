import { LIMITS, type IsoTime } from '@mitaine/contract';
import type { Feature } from '../feature';
import type { WatchLink } from '../link';
import type { PairingSlice } from '../slices/pairing';

export class Pairing implements Feature<'pairing'> {
  private openUntil: IsoTime | null = null;

  constructor(private readonly link: WatchLink) {}

  state(): PairingSlice['state'] {
    return { paired: this.link.paired, openUntil: this.openUntil };
  }

  act(): void {
    // From a backlog, it would open the window long after the hand had left the watch.
    if (!this.link.connected) throw new Error('Pairing needs coverage.');
    void this.open();
  }

  wipe(): void {
    this.openUntil = null;
  }

  private async open(): Promise<void> {
    const outcome = await this.link.send('pairing.open', {});
    if (outcome.type !== 'ack') return;
    this.openUntil = new Date(
      Date.now() + LIMITS.pairingWindowMs,
    ).toISOString();
  }
}
