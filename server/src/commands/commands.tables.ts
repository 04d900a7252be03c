import type { CommandName, CommandPayloads } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { Json } from '../database/sql';

export interface CommandTables {
  /** Only commands that wait for their ack. */
  commands: {
    id: Generated<string>;
    sequence: Generated<string>;
    watchId: string;
    name: CommandName;
    payload: Json<CommandPayloads[CommandName]>;
    createdAt: Date;
  };
}
