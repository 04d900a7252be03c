import { HOUR } from '@mitaine/contract';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../config/clock';
import { Batcher } from '../database/batcher';
import { Database } from '../database/database';
import { json } from '../database/sql';
import type { Member } from '../families/member';
import { logFailure } from '../logging/unattended';

type Viewer = Pick<Member, 'familyId' | 'userId'>;
type Seen = 'position' | 'history';

interface Look extends Viewer {
  seen: Seen;
  viewedHour: number;
  createdAt: Date;
}

/** Logs who was given a child's position or history: one entry for each person and hour. */
@Injectable()
export class Looks implements OnModuleDestroy {
  private readonly noted = new Map<string, Seen>();
  private readonly writes = new Batcher((looks: Look[]) => this.write(looks));
  private hour = 0;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Nobody waits for it, and only the first in an hour reaches the database. */
  note({ familyId, userId }: Viewer, seen: Seen): void {
    const createdAt = this.clock.now();
    const viewedHour = Math.floor(createdAt.getTime() / HOUR);
    if (viewedHour !== this.hour) this.noted.clear();
    this.hour = viewedHour;

    const key = familyId + userId;
    const before = this.noted.get(key);
    if (before === seen || before === 'history') return;
    this.noted.set(key, seen);
    this.writes
      .add({ familyId, userId, seen, viewedHour, createdAt })
      .catch((error: unknown) => {
        // Their next look tries again.
        this.noted.delete(key);
        logFailure('Logging a view', error);
      });
  }

  /** Resolves once all that this server has noted is stored. */
  stored(): Promise<void> {
    return this.writes.idle();
  }

  onModuleDestroy(): Promise<void> {
    return this.stored();
  }

  private async write(looks: Look[]): Promise<void> {
    // One statement cannot change a row twice, and a later look only ever says more.
    const latest = new Map(
      looks.map(look => [look.familyId + look.userId + look.viewedHour, look]),
    );
    await this.db.query
      .insertInto('activity')
      .values(
        [...latest.values()].map(({ seen, ...look }) => ({
          ...look,
          action: 'location_viewed' as const,
          details: json({ history: seen === 'history' }),
        })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['familyId', 'userId', 'viewedHour'])
          .doUpdateSet({ details: json({ history: true }) })
          .where(sql<boolean>`(excluded.details->>'history')::boolean`),
      )
      .execute();
  }
}
