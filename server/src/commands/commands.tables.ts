import type {
  CommandName,
  CommandPayloads,
  SettingName,
} from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { Json } from '../database/sql';

/** The columns of every list that a watch keeps. */
export interface ItemColumns {
  id: Generated<string>;
  sequence: Generated<string>;
  watchId: string;
  /** The revision of its setting in which the item last changed. */
  revision: number;
  removing: Generated<boolean>;
}

export interface CommandTables {
  settingRevisions: {
    watchId: string;
    name: SettingName;
    latest: Generated<number>;
    /** The highest revision that the watch has acknowledged. */
    synced: Generated<number>;
    /** The highest revision whose ack did not come in time. */
    overdue: Generated<number>;
  };
  /** Only requests that wait for their ack. */
  commands: {
    id: Generated<string>;
    sequence: Generated<string>;
    watchId: string;
    name: CommandName;
    payload: Json<CommandPayloads[CommandName]>;
    createdAt: Date;
  };
}
