import type { IsoTime } from './time';

/** What the server can ask of a watch, and the payload of each command. */
export interface CommandPayloads {
  locate: Record<string, never>;
  sosAcknowledged: { byName: string; pressedAt: IsoTime };
}
export type CommandName = keyof CommandPayloads;

/** `synced` once the watch has acknowledged; `failed` when it has not within 5 minutes. */
export type SyncState = 'pending' | 'synced' | 'failed';

export interface Command {
  id: string;
  watchId: string;
  name: CommandName;
  state: SyncState;
  createdAt: IsoTime;
}
