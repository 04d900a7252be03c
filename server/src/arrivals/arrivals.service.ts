import {
  LIMITS,
  type Arrival,
  type ArrivalChangesDto,
  type ArrivalDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { SettingsSync, type FamilyWatch } from '../commands/settings-sync';
import type { Editor } from '../commands/watch-list';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import { found, Refusal } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { WatchesRepository } from '../watches/watches.repository';
import { ZonesRepository } from '../zones/zones.repository';
import { nextTurn } from './turn';

const COLUMNS = [
  'id',
  'watchId',
  'zoneId',
  'time',
  'weekdays',
  'enabled',
] as const;

/** A watch's expected arrivals. The server alone keeps them: the watch knows of none. */
@Injectable()
export class ArrivalsService {
  constructor(
    sync: SettingsSync,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly families: FamiliesRepository,
    private readonly watches: WatchesRepository,
    private readonly zones: ZonesRepository,
    private readonly events: LiveEvents,
  ) {
    // In a new time zone, the same local times are other instants.
    sync.onChange('clock', async watch => {
      for (const one of await this.list(watch.watchId)) {
        await this.save(watch, one);
      }
    });
  }

  list(watchId: string): Promise<Arrival[]> {
    return this.db.query
      .selectFrom('arrivals')
      .select(COLUMNS)
      .where('watchId', '=', watchId)
      .orderBy('sequence')
      .execute();
  }

  add(editor: Editor, draft: ArrivalDto): Promise<Arrival> {
    const { watchId } = editor;
    const arrival = { ...draft, watchId, enabled: draft.enabled ?? true };
    return this.edit(editor, async () => {
      const turn = await this.turnOf(editor, arrival);
      if ((await this.list(watchId)).length >= LIMITS.arrivalsPerWatch) {
        throw new Refusal('arrival_limit');
      }
      return this.db.query
        .insertInto('arrivals')
        .values({ ...arrival, ...turn })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow();
    });
  }

  change(
    editor: Editor,
    id: string,
    changes: ArrivalChangesDto,
  ): Promise<Arrival> {
    return this.edit(editor, async () =>
      this.save(editor, { ...(await this.find(editor, id)), ...changes }),
    );
  }

  remove(editor: Editor, id: string): Promise<void> {
    return this.edit(editor, async () => {
      await this.find(editor, id);
      await this.db.query.deleteFrom('arrivals').where('id', '=', id).execute();
    });
  }

  private edit<T>(editor: Editor, work: () => Promise<T>): Promise<T> {
    return this.families.inTurn(editor.familyId, async () => {
      const result = await work();
      this.events.listChanged(editor.familyId, 'arrivals');
      return result;
    });
  }

  private async find({ watchId }: FamilyWatch, id: string): Promise<Arrival> {
    return found((await this.list(watchId)).find(one => one.id === id));
  }

  private async save(watch: FamilyWatch, arrival: Arrival): Promise<Arrival> {
    await this.db.query
      .updateTable('arrivals')
      .set({ ...arrival, ...(await this.turnOf(watch, arrival)) })
      .where('id', '=', arrival.id)
      .execute();
    return arrival;
  }

  /** Refuses a zone that is not the family's. */
  private async turnOf(
    { familyId, watchId }: FamilyWatch,
    arrival: Required<ArrivalDto>,
  ) {
    const zones = await this.zones.ofFamily(familyId);
    if (!zones.some(({ id }) => id === arrival.zoneId)) {
      throw new Refusal('invalid_input', { zoneId: 'unknown_zone' });
    }
    const { timeZone } = found(await this.watches.find(watchId));
    return nextTurn(arrival, timeZone, this.clock.now());
  }
}
