import type { IsoTime, Position } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { TrackingTables } from '../tracking/tracking.tables';

/** From its start, up to but not including its end, if it has one. */
export type Period = [from: Date, to?: Date];

/** More than a fix every 10 seconds gives in 30 minutes. */
const TRAIL_LENGTH = 200;

const asPosition = (row: TrackingTables['positions']): Position => ({
  ...row,
  recordedAt: row.recordedAt.toISOString(),
  receivedAt: row.receivedAt.toISOString(),
});

@Injectable()
export class PositionsRepository {
  constructor(private readonly db: Database) {}

  async during(watchId: string, period: Period): Promise<Position[]> {
    const rows = await this.within(watchId, period)
      .selectAll()
      .orderBy('recordedAt')
      .execute();
    return rows.map(asPosition);
  }

  /** The newest fixes of half an hour, oldest first. */
  async trail(watchId: string, period: Period): Promise<Position[]> {
    const rows = await this.within(watchId, period)
      .selectAll()
      .orderBy('recordedAt', 'desc')
      .limit(TRAIL_LENGTH)
      .execute();
    return rows.reverse().map(asPosition);
  }

  async timeOf(
    which: 'first' | 'last',
    watchId: string,
    period: Period,
  ): Promise<IsoTime | null> {
    const row = await this.within(watchId, period)
      .select('recordedAt')
      .orderBy('recordedAt', which === 'first' ? 'asc' : 'desc')
      .limit(1)
      .executeTakeFirst();
    return row?.recordedAt.toISOString() ?? null;
  }

  private within(watchId: string, [from, to]: Period) {
    const since = this.db.query
      .selectFrom('positions')
      .where('watchId', '=', watchId)
      .where('recordedAt', '>=', from);
    return to ? since.where('recordedAt', '<', to) : since;
  }
}
