import { LIMITS, MINUTE, SECOND, type PlacedZone } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { NewAlert } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { Clock, later } from '../config/clock';
import { Round } from '../jobs/round';
import { ClassMode } from '../schedules/class-mode';
import { WatchLinks } from '../watch-link/watch-links';
import { ZonesRepository } from '../zones/zones.repository';
import { Listening } from './listening';
import { lastZone, silentIfHeardBy } from './silence-rule';
import { SilenceRepository, type SilentWatch } from './silence.repository';

const BATCH = 100;
const PINGS_NOTED_EVERY_MS = 5 * MINUTE;

function asAlert(watch: SilentWatch, zones: PlacedZone[]): NewAlert {
  const { id: watchId, familyId, lastSeenAt, lastPosition: fix } = watch;
  const own = zones.filter(zone => zone.familyId === familyId);
  const zone = fix ? lastZone(own, fix, watch.ruleMemory.zones) : undefined;
  const recentFrom = later(lastSeenAt, -LIMITS.silentWatchMs);
  return {
    type: 'watch_silent',
    familyId,
    watchId,
    zoneId: zone?.id,
    occurredAt: lastSeenAt,
    position: fix ?? undefined,
    details: {
      zoneName: zone?.name,
      battery: watch.battery ?? undefined,
      noRecentPosition: !fix || new Date(fix.recordedAt) < recentFrom,
    },
    onceKey: lastSeenAt.toISOString(),
  };
}

/** Tells of watches that have gone quiet, and of their return. */
@Injectable()
export class SilenceRound extends Round {
  protected readonly everyMs = 10 * SECOND;

  constructor(
    private readonly clock: Clock,
    private readonly listening: Listening,
    private readonly watches: SilenceRepository,
    private readonly links: WatchLinks,
    private readonly zones: ZonesRepository,
    private readonly classMode: ClassMode,
    private readonly alerts: AlertsService,
  ) {
    super();
  }

  async run(): Promise<void> {
    const now = this.clock.now();
    const heardBy = silentIfHeardBy(await this.listening.extend(now));
    await this.notePings(now);

    const ended = await this.watches.ended();
    while (ended.length > 0) await this.alerts.resolve(ended.splice(0, BATCH));

    if (!heardBy) return;
    const untold = await this.watches.untold(heardBy);
    while (untold.length > 0) await this.tell(untold.splice(0, BATCH), heardBy);
  }

  /** An answered ping is a sign of life that only this process knows of, and a crash would lose. */
  private async notePings(now: Date): Promise<void> {
    const idle = await this.watches.idleHere(later(now, -PINGS_NOTED_EVERY_MS));
    await this.watches.noteHeard(
      idle.map(id => ({ id, at: this.links.of(id)?.heardAt })),
    );
  }

  private async tell(watchIds: string[], heardBy: Date): Promise<void> {
    const watches = await this.watches.stillSilent(watchIds, heardBy);
    const zones = await this.zones.ofFamilies(watches.map(one => one.familyId));
    const inClass = await this.classMode.untilEach(watchIds);
    await this.alerts.raise(
      watches
        .map(watch => asAlert(watch, zones))
        .filter(({ zoneId, watchId }) => !(zoneId && inClass.has(watchId))),
    );
  }
}
