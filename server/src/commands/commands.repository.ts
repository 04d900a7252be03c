import { Injectable } from '@nestjs/common';
import type { Selectable } from 'kysely';
import { Database } from '../database/database';
import { anyId, json } from '../database/sql';
import type { CommandTables } from './commands.tables';

export type CommandRow = Selectable<CommandTables['commands']>;
export type SettledCommand = CommandRow & { familyId: string };

@Injectable()
export class CommandsRepository {
  constructor(private readonly db: Database) {}

  insert(
    watchIds: string[],
    command: Pick<CommandRow, 'name' | 'payload' | 'createdAt'>,
  ): Promise<CommandRow[]> {
    return this.db.query
      .insertInto('commands')
      .columns(['watchId', 'name', 'payload', 'createdAt'])
      .expression(({ selectFrom, val }) =>
        selectFrom('watches')
          .select([
            'id',
            val(command.name).as('name'),
            json(command.payload).as('payload'),
            val(command.createdAt).as('createdAt'),
          ])
          .where('id', '=', anyId(watchIds)),
      )
      .returningAll()
      .execute();
  }

  /** Each watch's newest command of each name, which stands for the older ones. */
  waiting(watchIds: string[], since: Date): Promise<CommandRow[]> {
    return this.db.query
      .selectFrom('commands')
      .distinctOn(['watchId', 'name'])
      .selectAll()
      .where('watchId', '=', anyId(watchIds))
      .where('createdAt', '>', since)
      .orderBy('watchId')
      .orderBy('name')
      .orderBy('sequence', 'desc')
      .execute();
  }

  /** Removes a command, and the older ones of its name. */
  removeThrough(watchId: string, id: string): Promise<SettledCommand[]> {
    return this.removal()
      .where('commands.watchId', '=', watchId)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('commands as acked')
            .select('acked.id')
            .where('acked.id', '=', id)
            .where('acked.watchId', '=', watchId)
            .whereRef('acked.name', '=', 'commands.name')
            .whereRef('acked.sequence', '>=', 'commands.sequence'),
        ),
      )
      .execute();
  }

  remove(ids: string[]): Promise<SettledCommand[]> {
    return this.removal().where('commands.id', '=', anyId(ids)).execute();
  }

  private removal() {
    return this.db.query
      .deleteFrom('commands')
      .using('watches')
      .whereRef('watches.id', '=', 'commands.watchId')
      .returningAll('commands')
      .returning('watches.familyId');
  }
}
