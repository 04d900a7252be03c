import type { CommandHandlers, Feature } from '../feature';
import type { WatchLink } from '../link';
import type { SosSlice } from '../slices/sos';
import type { ClassMode } from './class-mode';
import type { Movement } from './movement';

const CALM = { pressedAt: null, sent: false, acknowledgedBy: null };

export class Sos implements Feature<'sos'> {
  readonly commands: CommandHandlers = {
    sosAcknowledged: ({ byName, pressedAt }) => {
      // An answer to an earlier press says nothing of the last one.
      if (pressedAt < this.lastPressedAt) return;
      this.shown = { pressedAt, sent: true, acknowledgedBy: byName };
    },
  };

  private shown: SosSlice['state'] = CALM;
  private lastPressedAt = '';

  constructor(
    private readonly link: WatchLink,
    private readonly movement: Movement,
    private readonly classMode: ClassMode,
  ) {}

  state(): SosSlice['state'] {
    return this.shown;
  }

  act(action: SosSlice['action']): void {
    if (action.type === 'press') void this.press();
    else this.shown = CALM;
  }

  wipe(): void {
    this.shown = CALM;
  }

  private async press(): Promise<void> {
    const pressedAt = new Date().toISOString();
    const press: SosSlice['state'] = { ...CALM, pressedAt };
    this.shown = press;
    this.lastPressedAt = pressedAt;
    this.classMode.lift();
    const outcome = await this.link.send(
      'sos',
      { pressedAt, position: this.movement.fix() },
      { urgent: true },
    );
    press.sent = outcome.type === 'ack';
  }
}
