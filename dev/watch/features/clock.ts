import type { WatchClock } from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import { KeptSetting } from '../kept-setting';

export class LocalClock implements Feature<'clock'> {
  // Until the server speaks, the watch takes its offset from the network, here this computer.
  private readonly kept = new KeptSetting<WatchClock>({
    utcOffsetMin: -new Date().getTimezoneOffset(),
    lastChange: null,
    nextChange: null,
  });
  readonly commands: CommandHandlers = { clock: this.kept.take };

  state(): WatchClock {
    return this.kept.value;
  }

  wipe(): void {
    this.kept.wipe();
  }
}
