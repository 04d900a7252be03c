import type { AlarmEntry } from './alarms';
import type { ClassPlan } from './class-mode';
import type { PhonebookEntry } from './contacts';
import type { FollowOrder } from './follow';
import type { SettingName, SyncState } from './sync';
import type { IsoTime } from './time';
import type { WatchClock } from './watch-clock';

export interface SettingStates {
  clock: WatchClock & { timeZone: string };
  contacts: { contacts: PhonebookEntry[] };
  classMode: ClassPlan;
  alarms: { alarms: AlarmEntry[] };
}

/** A watch keeps the state with the highest `revision` that it has seen. */
type SettingPayloads = {
  [Name in SettingName]: SettingStates[Name] & { revision: number };
};

/** What the server can ask of a watch, and the payload of each command. */
export interface CommandPayloads extends SettingPayloads {
  locate: Record<string, never>;
  sosAcknowledged: { byName: string; pressedAt: IsoTime };
  ring: Record<string, never>;
  follow: FollowOrder;
}
export type CommandName = keyof CommandPayloads;

export interface CommandOutcome {
  id: string;
  watchId: string;
  name: CommandName;
  state: SyncState;
}

export interface Command extends CommandOutcome {
  createdAt: IsoTime;
}
