import type { SettingName, SyncState } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Selectable } from 'kysely';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import type { CommandTables } from './commands.tables';

export type Revisions = Selectable<CommandTables['settingRevisions']>;

export interface Revision {
  watchId: string;
  name: SettingName;
  revision: number;
}

/** What became of the change that made `revision`. */
export function syncStateOf(
  revision: number,
  { synced, overdue }: Pick<Revisions, 'synced' | 'overdue'>,
): SyncState {
  if (revision <= synced) return 'synced';
  return revision <= overdue ? 'failed' : 'pending';
}

@Injectable()
export class RevisionsRepository {
  constructor(private readonly db: Database) {}

  of(watchIds: string[]): Promise<Revisions[]> {
    return this.db.query
      .selectFrom('settingRevisions')
      .selectAll()
      .where('watchId', '=', anyId(watchIds))
      .execute();
  }

  /** Also locks the setting until the transaction ends. */
  async next(watchId: string, name: SettingName): Promise<number> {
    const { latest } = await this.db.query
      .insertInto('settingRevisions')
      .values({ watchId, name })
      .onConflict(conflict =>
        conflict.columns(['watchId', 'name']).doUpdateSet(eb => ({
          latest: eb('settingRevisions.latest', '+', 1),
        })),
      )
      .returning('latest')
      .executeTakeFirstOrThrow();
    return latest;
  }

  /** Moves a mark up to a revision that still waits. Answers whether it moved. */
  async mark(
    mark: 'synced' | 'overdue',
    { watchId, name, revision }: Revision,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.update(watchId, name)
      .set(mark, revision)
      .where(mark, '<', revision)
      .where('synced', '<', revision)
      .where('latest', '>=', revision)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  async forgetOverdue(watchId: string, name: SettingName): Promise<void> {
    await this.update(watchId, name).set({ overdue: 0 }).execute();
  }

  private update(watchId: string, name: SettingName) {
    return this.db.query
      .updateTable('settingRevisions')
      .where('watchId', '=', watchId)
      .where('name', '=', name);
  }
}
