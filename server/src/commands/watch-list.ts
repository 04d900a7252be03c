import {
  rulesOf,
  type DtoClass,
  type ErrorCode,
  type SettingName,
  type SyncState,
  type WatchItem,
} from '@mitaine/contract';
import { Inject } from '@nestjs/common';
import type { Kysely, Selectable } from 'kysely';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { found, Refusal, validated } from '../http/refusal';
import type { CommandTables, ItemColumns } from './commands.tables';
import { syncStateOf } from './revisions.repository';
import { SettingsSync, type FamilyWatch } from './settings-sync';

type ListTable = 'contacts' | 'classSchedules' | 'daysOff' | 'alarms';
type ListTables = CommandTables & Record<ListTable, ItemColumns>;
type Row = Selectable<ItemColumns>;

/** Who edits which watch. */
export interface Editor extends FamilyWatch {
  userId: string;
}

export interface ListKind<Dto extends object> {
  table: ListTable;
  setting: SettingName;
  /** Its fields are the table's own columns. */
  dto: DtoClass<Dto>;
  limit: number;
  whenFull: ErrorCode;
}

export type Item<Dto> = WatchItem & Required<Dto>;
type Entry<Dto> = Required<Dto> & { id: string };

/** A list that admins edit and a watch keeps, with its limit and each item's sync state. */
export abstract class WatchList<Dto extends object> {
  @Inject() protected readonly db!: Database;
  @Inject() protected readonly sync!: SettingsSync;
  protected abstract readonly kind: ListKind<Dto>;
  private fieldNames?: string[];

  async list(watchId: string): Promise<Item<Dto>[]> {
    const { table, setting } = this.kind;
    const marks = this.tables
      .selectFrom('settingRevisions')
      .select(['synced', 'overdue'])
      .where('watchId', '=', watchId)
      .where('name', '=', setting);
    const rows = await this.tables
      .selectFrom([table, marks.as('marks')])
      .selectAll()
      .where('watchId', '=', watchId)
      .orderBy('sequence')
      .execute();
    return rows.map(row => this.shown(row, syncStateOf(row.revision, row)));
  }

  /** What each of these watches should hold, by watch id. */
  async entries(watchIds: string[]): Promise<Map<string, Entry<Dto>[]>> {
    const lists = new Map<string, Entry<Dto>[]>(watchIds.map(id => [id, []]));
    for (const row of await this.kept(watchIds).execute()) {
      lists.get(row.watchId)?.push({ id: row.id, ...this.fieldsOf(row) });
    }
    return lists;
  }

  add(editor: Editor, draft: Dto): Promise<Item<Dto>> {
    const { table, limit, whenFull } = this.kind;
    const { watchId } = editor;
    return this.write(editor, async revision => {
      const columns = (await this.columnsFor?.(editor, draft)) ?? draft;
      const others = await this.kept([watchId]).execute();
      if (others.length >= limit) throw new Refusal(whenFull);
      const row = await this.tables
        .insertInto(table)
        .values({ ...columns, watchId, revision })
        .returningAll()
        .executeTakeFirstOrThrow();
      return this.shown(row, 'pending');
    });
  }

  change(
    editor: Editor,
    id: string,
    changes: Partial<Dto>,
  ): Promise<Item<Dto>> {
    return this.rewrite(editor, id, before => {
      // Rules between fields hold for the result, not only for what was sent.
      const after = validated(this.kind.dto, { ...before, ...changes });
      return this.columnsFor?.(editor, after, before) ?? after;
    });
  }

  remove(editor: Editor, id: string): Promise<Item<Dto> | void> {
    return this.write(editor, async () => {
      await this.find(editor, id);
      await this.tables
        .deleteFrom(this.kind.table)
        .where('id', '=', id)
        .execute();
    });
  }

  /** A list's own rules: refuses an item, or gives the columns to store for it. */
  protected columnsFor?(
    editor: Editor,
    item: Dto,
    before?: Required<Dto>,
  ): Promise<object>;

  protected rewrite(
    editor: Editor,
    id: string,
    columnsFrom: (before: Required<Dto>) => Promise<object> | object,
  ): Promise<Item<Dto>> {
    return this.write(editor, async revision => {
      const before = this.fieldsOf(await this.find(editor, id));
      const row = await this.tables
        .updateTable(this.kind.table)
        .set({ ...(await columnsFrom(before)), revision })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
      return this.shown(found(row), 'pending');
    });
  }

  private write<T>(editor: Editor, work: (revision: number) => Promise<T>) {
    return this.sync.change(editor, this.kind.setting, work);
  }

  private async find({ watchId }: Editor, id: string): Promise<Row> {
    return found(
      await this.kept([watchId]).where('id', '=', id).executeTakeFirst(),
    );
  }

  private kept(watchIds: string[]) {
    return this.tables
      .selectFrom(this.kind.table)
      .selectAll()
      .where('watchId', '=', anyId(watchIds))
      .where('removing', '=', false)
      .orderBy('sequence');
  }

  private fieldsOf(row: Record<string, unknown>): Required<Dto> {
    const names = (this.fieldNames ??= [...rulesOf(this.kind.dto).keys()]);
    return Object.fromEntries(
      names.map(name => [name, row[name]]),
    ) as Required<Dto>;
  }

  private shown(row: Row, syncState: SyncState): Item<Dto> {
    const { id, watchId, removing } = row;
    return { id, watchId, ...this.fieldsOf(row), syncState, removing };
  }

  /** The database, seen through the columns that all lists share. */
  private get tables() {
    return this.db.query as unknown as Kysely<ListTables>;
  }
}
