import { LIMITS, type LatLng, type ZoneState } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { json } from '../database/sql';
import { oldestServed } from '../history/oldest-served';
import type { RuleMemory } from '../tracking/rule-memory';
import { lockedWatches } from '../watches/locked-watches';
import { zoneStatesOf } from './zone-memory';

export interface RememberingWatch {
  id: string;
  ruleMemory: RuleMemory;
}

/** Zone states live in each watch's rule memory, where a batch of fixes finds them for free. */
@Injectable()
export class ZoneStatesRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Like positions, nothing older than 7 days is served. */
  async ofFamily(familyId: string): Promise<ZoneState[]> {
    const oldest = oldestServed(this.clock.now()).toISOString();
    const watches = await this.db.query
      .selectFrom('watches')
      .select(['id', 'ruleMemory', 'lastPosition'])
      .where('familyId', '=', familyId)
      .execute();
    return watches
      .filter(({ lastPosition }) => (lastPosition?.recordedAt ?? '') >= oldest)
      .flatMap(({ id, ruleMemory }) => zoneStatesOf(id, ruleMemory.zones))
      .map(state =>
        (state.changedAt ?? '') < oldest
          ? { ...state, changedAt: null }
          : state,
      );
  }

  lockWatches(familyId: string): Promise<RememberingWatch[]> {
    return lockedWatches(this.db)
      .select('ruleMemory')
      .where('familyId', '=', familyId)
      .execute();
  }

  async save({ id, ruleMemory }: RememberingWatch): Promise<void> {
    await this.db.query
      .updateTable('watches')
      .set({ ruleMemory: json(ruleMemory) })
      .where('id', '=', id)
      .execute();
  }

  async lastUsablePlace(watchId: string): Promise<LatLng | null> {
    const place = await this.db.query
      .selectFrom('positions')
      .select(['lat', 'lng'])
      .where('watchId', '=', watchId)
      .where('recordedAt', '>=', oldestServed(this.clock.now()))
      .where('accuracyM', '<=', LIMITS.usableAccuracyM)
      .orderBy('recordedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return place ?? null;
  }
}
