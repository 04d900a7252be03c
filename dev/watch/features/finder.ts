import { LIMITS } from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import type { FinderSlice } from '../slices/settings';
import type { ClassMode } from './class-mode';

/** Rings on request, so that the watch can be found under the sofa. */
export class Finder implements Feature<'finder'> {
  private ringsUntil = 0;
  readonly commands: CommandHandlers = {
    ring: () => {
      // A request made just before class can arrive just after it began.
      if (!this.classMode.inClass)
        this.ringsUntil = Date.now() + LIMITS.findRingMs;
    },
  };

  constructor(private readonly classMode: ClassMode) {}

  state(): FinderSlice['state'] {
    return { ringing: Date.now() < this.ringsUntil };
  }

  act(): void {
    this.ringsUntil = 0;
  }
}
