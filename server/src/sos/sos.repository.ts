import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { alertNames } from '../alerts/alerts.repository';
import type { AlertRow } from '../alerts/alerts.tables';
import { Database } from '../database/database';
import { lockedWatches } from '../watches/locked-watches';

@Injectable()
export class SosRepository {
  constructor(private readonly db: Database) {}

  lastReport(watchId: string) {
    return this.db.query
      .selectFrom('watches')
      .select(['lastPosition', 'battery'])
      .where('id', '=', watchId)
      .executeTakeFirst();
  }

  /** A batch of fixes may hold the watch's row. With `skip`, this then does nothing. */
  async markWatch(
    watchId: string,
    startedAt: Date,
    ifHeld: 'skip' | 'wait',
  ): Promise<void> {
    const watch = lockedWatches(this.db).where('id', '=', watchId);
    await this.db.query
      .updateTable('watches')
      .set({ lastSosAt: sql`greatest(last_sos_at, ${startedAt})` })
      .where('id', '=', ifHeld === 'skip' ? watch.skipLocked() : watch)
      .execute();
  }

  claimMail(alertId: string): Promise<AlertRow | undefined> {
    return this.change()
      .set({ mailed: true })
      .where('id', '=', alertId)
      .where('mailed', '=', false)
      .executeTakeFirst();
  }

  /** Nothing if that repeat was sent, the SOS was acknowledged, or its watch has a newer one. */
  claimRepeat(alertId: string, repeat: number): Promise<AlertRow | undefined> {
    return this.change()
      .set({ repeats: repeat })
      .where('id', '=', alertId)
      .where('repeats', '<', repeat)
      .where('acknowledgedAt', 'is', null)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('alerts as newer')
              .select('newer.id')
              .whereRef('newer.watchId', '=', 'alerts.watchId')
              .whereRef('newer.type', '=', 'alerts.type')
              .whereRef('newer.sequence', '>', 'alerts.sequence'),
          ),
        ),
      )
      .executeTakeFirst();
  }

  /** Acknowledges this SOS and its watch's earlier ones, and answers those that were still open. */
  acknowledgeThrough(
    sos: AlertRow,
    acknowledgedBy: string,
    acknowledgedAt: Date,
  ): Promise<AlertRow[]> {
    return this.change()
      .set({ acknowledgedBy, acknowledgedAt })
      .where('watchId', '=', sos.watchId)
      .where('type', '=', sos.type)
      .where('sequence', '<=', sos.sequence)
      .where('acknowledgedAt', 'is', null)
      .execute();
  }

  private change() {
    return this.db.query
      .updateTable('alerts')
      .returningAll()
      .returning(alertNames);
  }
}
