import { may, type Watch } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { SettingsSync } from '../commands/settings-sync';
import { Clock } from '../config/clock';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import { oldestServed } from '../history/oldest-served';
import { found } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { classLiftedUntil } from '../schedules/class-lift';
import { knownTimeZone } from './local-time';
import { watchClock } from './watch-clock';
import {
  WatchesRepository,
  type WatchChanges,
  type WatchRow,
} from './watches.repository';

@Injectable()
export class WatchesService {
  constructor(
    private readonly watches: WatchesRepository,
    private readonly events: LiveEvents,
    private readonly clock: Clock,
    private readonly families: FamiliesRepository,
    private readonly sync: SettingsSync,
  ) {}

  async list(member: Member): Promise<Watch[]> {
    const rows = await this.watches.ofFamily(member.familyId);
    return rows.map(row => this.shownTo(member, row));
  }

  async describe(member: Member, watchId: string): Promise<Watch> {
    return this.shownTo(member, found(await this.watches.find(watchId)));
  }

  async change(
    member: Member,
    watchId: string,
    changes: WatchChanges,
  ): Promise<Watch> {
    const timeZone = changes.timeZone && knownTimeZone(changes.timeZone);
    const watch = { familyId: member.familyId, watchId };
    return this.families.inTurn(watch.familyId, async () => {
      const row = found(
        await this.watches.update(watchId, { ...changes, timeZone }),
      );
      this.events.listChanged(watch.familyId, 'watches');
      if (timeZone) {
        await this.sync.changed(watch, 'clock', 'classMode', 'alarms');
      } else if (changes.classModeEnabled !== undefined) {
        await this.sync.changed(watch, 'classMode');
      }
      return this.shownTo(member, row);
    });
  }

  private shownTo(member: Member, row: WatchRow): Watch {
    const { id, familyId, photoId, lastPosition } = row;
    const now = this.clock.now();
    const showsPosition =
      may(member, 'seeLocation') &&
      lastPosition &&
      new Date(lastPosition.recordedAt) >= oldestServed(now);
    return {
      id,
      familyId,
      imei: row.imei,
      childName: row.childName,
      birthYear: row.birthYear,
      photoUrl:
        photoId && `/families/${familyId}/watches/${id}/photo?v=${photoId}`,
      state: 'paired',
      timeZone: row.timeZone,
      clock: watchClock(row.timeZone, now),
      classModeEnabled: row.classModeEnabled,
      classLiftedUntil: classLiftedUntil(row.lastSosAt, now),
      online: row.serverId !== null,
      battery: row.battery,
      lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
      lastPosition: showsPosition ? lastPosition : null,
    };
  }
}
