import {
  dayAfter,
  MINUTE,
  zoneAround,
  type DayHistory,
  type LocalDay,
  type Stop,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import type { Member } from '../families/member';
import { SurroundingsService } from '../geo/surroundings.service';
import { found } from '../http/refusal';
import { UsersRepository } from '../users/users.repository';
import { localTime } from '../watches/local-time';
import {
  WatchesRepository,
  type WatchRow,
} from '../watches/watches.repository';
import { ZonesRepository } from '../zones/zones.repository';
import { near } from './history.texts';
import { oldestServed } from './oldest-served';
import { PositionsRepository } from './positions.repository';
import { silencesAmong } from './silences';
import { StopStep } from './stop.step';
import { StopsRepository } from './stops.repository';

@Injectable()
export class HistoryService {
  constructor(
    private readonly clock: Clock,
    private readonly watches: WatchesRepository,
    private readonly positions: PositionsRepository,
    private readonly stops: StopsRepository,
    private readonly stopStep: StopStep,
    private readonly zones: ZonesRepository,
    private readonly users: UsersRepository,
    private readonly surroundings: SurroundingsService,
  ) {}

  async day(
    reader: Member,
    watchId: string,
    day: LocalDay,
  ): Promise<DayHistory> {
    const watch = found(await this.watches.find(watchId));
    const now = this.clock.now();
    const oldest = oldestServed(now);
    const dawn = localTime(day, watch.timeZone).toDate();
    if (dawn > now) return { positions: [], stops: [], silences: [] };
    const to = localTime(dayAfter(day), watch.timeZone).toDate();
    const from = dawn > oldest ? dawn : oldest;

    const [positions, stops, before, after] = await Promise.all([
      this.positions.during(watchId, [from, to]),
      from < to ? this.stopsBetween(reader, watch, from, to) : [],
      this.positions.timeOf('last', watchId, [oldest, from]),
      this.positions.timeOf('first', watchId, [to]),
    ]);
    const times = [
      before,
      ...positions.map(({ recordedAt }) => recordedAt),
      after,
    ];
    return { positions, stops, silences: silencesAmong(times, now.getTime()) };
  }

  async stopsBetween(
    reader: Member,
    watch: WatchRow,
    from: Date,
    to: Date,
  ): Promise<Stop[]> {
    if (watch.ruleMemory.stops?.staleFromMs !== undefined) {
      await this.stopStep.rebuild(watch.id);
    }
    const stops = await this.stops.touching(
      watch.id,
      from,
      to,
      oldestServed(this.clock.now()),
    );
    const [arounds, user, zones] = await Promise.all([
      this.surroundings.describe(stops),
      this.users.findBy('id', reader.userId),
      this.zones.ofFamily(watch.familyId),
    ]);
    const { language } = found(user);

    return stops.map((stop, index) => {
      const { lat, lng, arrivedAt, leftAt } = stop;
      const around = arounds[index];
      const end = leftAt ?? this.clock.now();
      return {
        id: `${watch.id}-${arrivedAt.getTime()}`,
        watchId: watch.id,
        lat,
        lng,
        name: zoneAround(zones, stop)?.name ?? null,
        address: around
          ? (around.address ?? near(language, around.locality))
          : null,
        arrivedAt: arrivedAt.toISOString(),
        leftAt: leftAt?.toISOString() ?? null,
        lastFixAt: stop.lastFixAt.toISOString(),
        durationMin: Math.round((end.getTime() - arrivedAt.getTime()) / MINUTE),
      };
    });
  }
}
