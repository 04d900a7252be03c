import { Injectable } from '@nestjs/common';
import { ActivityLog } from '../../activity/activity-log';
import { CallsService } from '../../calls/calls.service';
import { Database } from '../../database/database';
import { anyId } from '../../database/sql';
import type { Member } from '../../families/member';
import { MembersService } from '../../families/members.service';
import { found } from '../../http/refusal';
import { LiveEvents } from '../../realtime/live-events';
import { WatchLinks } from '../../watch-link/watch-links';
import { lockedWatches } from '../../watches/locked-watches';
import {
  WatchesRepository,
  type WatchRow,
} from '../../watches/watches.repository';
import { Farewells } from './farewells';
import { Traces } from './traces';

@Injectable()
export class Unpairing {
  constructor(
    private readonly db: Database,
    private readonly members: MembersService,
    private readonly watches: WatchesRepository,
    private readonly calls: CallsService,
    private readonly links: WatchLinks,
    private readonly events: LiveEvents,
    private readonly activity: ActivityLog,
    private readonly traces: Traces,
    private readonly farewells: Farewells,
  ) {}

  unpair(admin: Member, watchId: string): Promise<void> {
    const { familyId, userId } = admin;
    return this.members.actAs(admin, 'manage', async (by, everyone) => {
      const watches = [found(await this.watches.find(watchId))];
      await this.activity.record({
        familyId,
        userId,
        action: 'watch_unpaired',
      });
      await this.farewells.send('watch_unpaired', { by, everyone, watches });
      await this.erase(watches);
      this.events.listChanged(familyId, 'watches');
    });
  }

  /**
   * Call it in the family's turn, and late in the transaction: once a watch's
   * row is locked, a batch with one of its fixes waits, other watches' and all.
   */
  async erase(watches: WatchRow[]): Promise<void> {
    const { query } = this.db;
    const ids = watches.map(({ id }) => id);
    for (const watchId of ids)
      await this.calls.endAllOf({ watchId }, 'not_allowed');
    // These would cascade, but they are the bulk, and go without that lock.
    for (const table of ['threads', 'positions'] as const) {
      await query.deleteFrom(table).where('watchId', '=', anyId(ids)).execute();
    }

    const locked = lockedWatches(this.db).where('id', '=', anyId(ids));
    await query.deleteFrom('watches').where('id', 'in', locked).execute();
    await this.traces.eraseInTransit('watchId', ids);
    for (const watch of watches) {
      await this.traces.returnToStock(watch);
      this.links.changePairing(watch.imei);
    }
  }
}
