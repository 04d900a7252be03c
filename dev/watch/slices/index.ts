import type { BatterySlice } from './battery';
import type { MessagesSlice } from './messages';
import type { CallsSlice } from './calls';
import type { MovementSlice } from './movement';
import type { PairingSlice } from './pairing';
import type { RadioSlice } from './radio';
import type { SosSlice } from './sos';
import type {
  AlarmsSlice,
  ClassModeSlice,
  ClockSlice,
  FinderSlice,
  PhonebookSlice,
} from './settings';
import type { TrackingSlice } from './tracking';

/** What each feature of the watch shows and can be asked. Types only, so that a browser can import them. */
export interface WatchSlices {
  radio: RadioSlice;
  pairing: PairingSlice;
  clock: ClockSlice;
  phonebook: PhonebookSlice;
  classMode: ClassModeSlice;
  alarms: AlarmsSlice;
  finder: FinderSlice;
  messages: MessagesSlice;
  calls: CallsSlice;
  battery: BatterySlice;
  movement: MovementSlice;
  sos: SosSlice;
  tracking: TrackingSlice;
}

export type FeatureName = keyof WatchSlices;

export type WatchView = { [Name in FeatureName]: WatchSlices[Name]['state'] };

export type WatchAction<Name extends FeatureName = FeatureName> = {
  [Each in Name]: { feature: Each } & WatchSlices[Each]['action'];
}[Name];
