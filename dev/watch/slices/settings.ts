import type {
  AlarmEntry,
  LocalHour,
  PhonebookEntry,
  WatchClock,
} from '@mitaine/contract';

/** A feature that only obeys the server. */
type NoAction = { type: never };

export interface ClockSlice {
  state: WatchClock;
  action: NoAction;
}

export interface PhonebookSlice {
  state: { contacts: PhonebookEntry[] };
  action: NoAction;
}

export interface ClassModeSlice {
  /** When the class under way ends. Null outside class, and after an SOS. */
  state: { until: LocalHour | null };
  action: NoAction;
}

export interface AlarmsSlice {
  state: { alarms: AlarmEntry[]; ringing: AlarmEntry[] };
  action: { type: 'stop' };
}

export interface FinderSlice {
  state: { ringing: boolean };
  action: { type: 'stop' };
}
