import { MINUTE, parseDto, StatusFrameDto } from '@mitaine/contract';
import type { Feature } from '../feature';
import type { WatchLink } from '../link';
import type { BatterySlice } from '../slices/battery';

const DRAIN_MS_PER_PERCENT = 10 * MINUTE;
const CHARGE_MS_PER_PERCENT = MINUTE;
/** It goes on its charger here, so that a demo left running keeps reporting. */
const CHARGE_FROM_PERCENT = 3;

export class Battery implements Feature<'battery'> {
  private charging = false;

  constructor(
    private readonly link: WatchLink,
    private level: number,
  ) {
    link.on('connected', () => this.report());
  }

  get percent(): number {
    return Math.round(this.level);
  }

  state(): BatterySlice['state'] {
    return { percent: this.percent, charging: this.charging };
  }

  act({ percent }: BatterySlice['action']): void {
    if (parseDto(StatusFrameDto, { battery: percent }).fields) {
      throw new Error('The battery takes a whole number from 0 to 100.');
    }
    this.charging = false;
    this.setLevel(percent);
  }

  tick(elapsedMs: number): void {
    if (this.level <= CHARGE_FROM_PERCENT) this.charging = true;
    if (this.level >= 100) this.charging = false;
    const msPerPercent = this.charging
      ? CHARGE_MS_PER_PERCENT
      : -DRAIN_MS_PER_PERCENT;
    this.setLevel(Math.min(100, this.level + elapsedMs / msPerPercent));
  }

  private setLevel(level: number): void {
    const before = this.percent;
    this.level = level;
    if (this.percent !== before) this.report();
  }

  /** A status has no time of its own, so none is left waiting in the backlog. */
  private report(): void {
    if (!this.link.connected || !this.link.paired) return;
    void this.link.send('status', { battery: this.percent });
  }
}
