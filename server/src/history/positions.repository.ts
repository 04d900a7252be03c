import type { IsoTime, Position } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { asIsoTime } from '../database/sql';

/** From its start, up to but not including its end, if it has one. */
export type Period = [from: Date, to?: Date];

/** More than a fix every 10 seconds gives in 30 minutes. */
const TRAIL_LENGTH = 200;

@Injectable()
export class PositionsRepository {
  constructor(private readonly db: Database) {}

  during(watchId: string, period: Period): Promise<Position[]> {
    return this.inOrder('asc', watchId, period).execute();
  }

  /** The newest fixes of half an hour, oldest first. */
  async trail(watchId: string, period: Period): Promise<Position[]> {
    const newest = this.inOrder('desc', watchId, period).limit(TRAIL_LENGTH);
    return (await newest.execute()).reverse();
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

  private inOrder(order: 'asc' | 'desc', watchId: string, period: Period) {
    return this.within(watchId, period)
      .select(['id', 'watchId', 'lat', 'lng', 'accuracyM', 'source'])
      .select([asIsoTime('recordedAt'), asIsoTime('receivedAt')])
      .orderBy('positions.recordedAt', order);
  }

  private within(watchId: string, [from, to]: Period) {
    const since = this.db.query
      .selectFrom('positions')
      .where('watchId', '=', watchId)
      .where('recordedAt', '>=', from);
    return to ? since.where('recordedAt', '<', to) : since;
  }
}
