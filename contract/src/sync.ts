/** `synced` once the watch has acknowledged; `failed` when it has not within 5 minutes. */
export type SyncState = 'pending' | 'synced' | 'failed';

/** The commands that carry a whole state, which the watch keeps. */
export const SETTING_NAMES = [
  'clock',
  'contacts',
  'classMode',
  'alarms',
] as const;
export type SettingName = (typeof SETTING_NAMES)[number];

/** Whether every change to a setting, removals included, is on the watch. */
export interface SettingSync {
  id: SettingName;
  syncState: SyncState;
}

/** An entry in one of the lists that a watch keeps. */
export interface WatchItem {
  id: string;
  watchId: string;
  syncState: SyncState;
  /** Deleted, but still on the watch. Only contacts are listed in this state. */
  removing: boolean;
}
