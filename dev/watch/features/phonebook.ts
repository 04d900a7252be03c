import type { CommandHandlers, Feature } from '../feature';
import { KeptSetting } from '../kept-setting';
import type { PhonebookSlice } from '../slices/settings';

type State = PhonebookSlice['state'];

export class Phonebook implements Feature<'phonebook'> {
  private readonly kept = new KeptSetting<State>({ contacts: [] });
  readonly commands: CommandHandlers = { contacts: this.kept.take };

  state(): State {
    return { contacts: this.kept.value.contacts };
  }

  wipe(): void {
    this.kept.wipe();
  }
}
