import type { ActivityAction, ActivityDetails } from '@mitaine/contract';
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
  details?: ActivityDetails;
}

/** Who did what in a family. `ActivityInterceptor` calls it for the routes under a family. */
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
