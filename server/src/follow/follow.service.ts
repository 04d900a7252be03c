import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE, SECOND, type Follow } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { FamilyWatch } from '../commands/settings-sync';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { PositionsRepository } from '../history/positions.repository';
import { LiveEvents } from '../realtime/live-events';
import { SosHooks } from '../sos/sos-hooks';
import { WatchLinks, type Addressed } from '../watch-link/watch-links';
import { WatchesRepository } from '../watches/watches.repository';
import type { FollowTables } from './follow.tables';

type FollowRow = FollowTables['follows'];

const LONGEST_MS = LIMITS.followMinutes * MINUTE;

const asFrame = ({ watchId, askedAt, until }: FollowRow): Addressed => [
  watchId,
  {
    type: 'command',
    // The fixes show that the watch obeys, so its ack has nothing to settle.
    id: `follow.${randomUUID()}`,
    name: 'follow',
    payload: {
      askedAt: askedAt.toISOString(),
      until: until.toISOString(),
      everyS: LIMITS.followEveryMs / SECOND,
    },
  },
];

/** Follow is only an end time, which the watch and the phones each keep to: nothing has to run to end it. */
@Injectable()
export class FollowService {
  constructor(
    hooks: SosHooks,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: WatchLinks,
    private readonly events: LiveEvents,
    private readonly watches: WatchesRepository,
    private readonly positions: PositionsRepository,
  ) {
    hooks.afterSos(sos => this.startForSos(sos));
    links.catchUp(async arrived => {
      // A watch that missed a stop may still be following.
      const rows = await this.endingAfter(
        arrived.map(({ watchId }) => watchId),
        later(clock.now(), -LONGEST_MS),
      );
      return rows.map(asFrame);
    });
  }

  async read(watchId: string): Promise<Follow> {
    const [running] = await this.endingAfter([watchId], this.clock.now());
    if (!running)
      return { watchId, startedAt: null, until: null, positions: [] };
    const { startedAt, until } = running;
    return {
      watchId,
      startedAt: startedAt.toISOString(),
      until: until.toISOString(),
      positions: await this.positions.trail(watchId, [startedAt, until]),
    };
  }

  async set(watch: FamilyWatch, minutes: number): Promise<Follow> {
    await this.order(watch, now => later(now, minutes * MINUTE));
    return this.read(watch.watchId);
  }

  private async startForSos(watch: FamilyWatch): Promise<void> {
    const pressedAt = (await this.watches.find(watch.watchId))?.lastSosAt;
    if (!pressedAt) return;
    const end = later(pressedAt, LONGEST_MS);
    await this.order(watch, (_now, running) =>
      running && running.until > end ? running.until : end,
    );
  }

  /** Gives Follow a new end. One that is running keeps its start, and so its trail. */
  private order(
    { familyId, watchId }: FamilyWatch,
    endFrom: (now: Date, running?: FollowRow) => Date,
  ): Promise<void> {
    return this.db.atomically(async () => {
      await this.db.lock(`follow:${watchId}`);
      const askedAt = this.clock.now();
      const [running] = await this.endingAfter([watchId], askedAt);
      const row = {
        watchId,
        askedAt,
        startedAt: running?.startedAt ?? askedAt,
        until: endFrom(askedAt, running),
      };
      await this.db.query
        .insertInto('follows')
        .values(row)
        .onConflict(conflict => conflict.column('watchId').doUpdateSet(row))
        .execute();
      this.links.send([asFrame(row)]);
      this.events.toFamily(familyId, 'seeLocation', 'family.changed', {
        familyId,
        subject: 'follow',
      });
    });
  }

  private endingAfter(watchIds: string[], time: Date): Promise<FollowRow[]> {
    return this.db.query
      .selectFrom('follows')
      .selectAll()
      .where('watchId', '=', anyId(watchIds))
      .where('until', '>', time)
      .execute();
  }
}
