import type { ActivityAction } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { json } from '../database/sql';

export interface ActivityEntry {
  familyId: string;
  /** Who did it. Null when the server did. */
  userId: string | null;
  action: ActivityAction;
  /** The user to whom it was done. */
  memberId?: string;
  watchId?: string;
  /** Never a person's name, an address or a place: those must go when their owner does. */
  details?: object;
}

/** Who did what in a family. */
@Injectable()
export class ActivityLog {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Writes in the current transaction, so a refused change leaves no entry. */
  async record({ details = {}, ...entry }: ActivityEntry): Promise<void> {
    await this.db.query
      .insertInto('activity')
      .values({ ...entry, details: json(details), createdAt: this.clock.now() })
      .execute();
  }
}
