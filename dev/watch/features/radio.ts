import type { Feature } from '../feature';
import type { WatchLink } from '../link';
import type { RadioSlice } from '../slices/radio';

export class Radio implements Feature<'radio'> {
  constructor(private readonly link: WatchLink) {}

  state(): RadioSlice['state'] {
    const { enabled, connected, backlog } = this.link;
    return { coverage: enabled, connected, backlog };
  }

  act({ coverage }: RadioSlice['action']): void {
    if (coverage) this.link.enable();
    else this.link.disable();
  }
}
