import { HOUR, may, type Watch } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlarmsService } from '../../alarms/alarms.service';
import { ArrivalsService } from '../../arrivals/arrivals.service';
import { Clock, later } from '../../config/clock';
import { ContactsService } from '../../contacts/contacts.service';
import type { Member } from '../../families/member';
import { FollowService } from '../../follow/follow.service';
import { HistoryService } from '../../history/history.service';
import { oldestServed } from '../../history/oldest-served';
import { PositionsRepository } from '../../history/positions.repository';
import { found } from '../../http/refusal';
import { PHOTO_TYPE } from '../../media/photo';
import { DaysOffService } from '../../schedules/days-off.service';
import { SchedulesService } from '../../schedules/schedules.service';
import { ChildPhotosService } from '../../watches/child-photos.service';
import { WatchesRepository } from '../../watches/watches.repository';
import type { Sections } from './lazy-json';

const PAGE_MS = 6 * HOUR;

@Injectable()
export class WatchSections {
  constructor(
    private readonly clock: Clock,
    private readonly watches: WatchesRepository,
    private readonly photos: ChildPhotosService,
    private readonly contacts: ContactsService,
    private readonly schedules: SchedulesService,
    private readonly daysOff: DaysOffService,
    private readonly alarms: AlarmsService,
    private readonly arrivals: ArrivalsService,
    private readonly follow: FollowService,
    private readonly history: HistoryService,
    private readonly positions: PositionsRepository,
  ) {}

  of(member: Member, { id, photoUrl }: Watch): Sections {
    const locates = may(member, 'seeLocation');
    return {
      photo: async () =>
        photoUrl && { type: PHOTO_TYPE, base64: await this.photos.read(id) },
      contacts: () => this.contacts.list(id),
      classSchedules: () => this.schedules.list(id),
      daysOff: () => this.daysOff.list(id),
      alarms: () => this.alarms.list(id),
      arrivals: () => this.arrivals.list(id),
      follow: () => (locates ? this.follow.read(id) : null),
      stops: () => (locates ? this.stopsOf(member, id) : []),
      positions: () => (locates ? this.positionsOf(id) : []),
    };
  }

  /** Past the present, since a watch's clock may run a little ahead. */
  private get horizon(): Date {
    return later(this.clock.now(), HOUR);
  }

  private async stopsOf(member: Member, watchId: string) {
    const watch = found(await this.watches.find(watchId));
    const from = oldestServed(this.clock.now());
    return this.history.stopsBetween(member, watch, from, this.horizon);
  }

  private async *positionsOf(watchId: string) {
    let from = oldestServed(this.clock.now());
    while (from < this.horizon) {
      const to = later(from, PAGE_MS);
      yield await this.positions.during(watchId, [from, to]);
      from = to;
    }
  }
}
