import {
  isFresh,
  MINUTE,
  type PlacedZone,
  type Position,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { NewAlert } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import { CommandsService } from '../commands/commands.service';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { LiveEvents } from '../realtime/live-events';
import type { Track, TrackStep } from '../tracking/track';
import { ActiveZones, type FencedTrack } from './active-zones';
import { judge, type Crossing } from './crossing';

const ASK_AT_MOST_EVERY_MS = MINUTE;

interface ZoneCrossing extends Crossing<PlacedZone> {
  /** The deciding fix, which names the watch. */
  position: Position;
}

const isWanted = ({ zone, inside }: ZoneCrossing) =>
  inside ? zone.notifyEnter : zone.notifyExit;

const asAlert = ({ zone, inside, position }: ZoneCrossing): NewAlert => ({
  type: inside ? 'zone_enter' : 'zone_exit',
  familyId: zone.familyId,
  watchId: position.watchId,
  zoneId: zone.id,
  occurredAt: new Date(position.recordedAt),
  position,
  details: { zoneName: zone.name },
});

/** Judges each fix against its family's zones. It makes no query unless something happens. */
@Injectable()
export class CrossingStep implements TrackStep {
  constructor(
    private readonly db: Database,
    private readonly activeZones: ActiveZones,
    private readonly alerts: AlertsService,
    private readonly commands: CommandsService,
    private readonly events: LiveEvents,
    private readonly clock: Clock,
  ) {}

  async follow(tracks: Track[]): Promise<void> {
    const now = this.clock.now().getTime();
    const fenced = await this.activeZones.around(tracks);
    const outcomes = fenced.map(one => advance(one, now));
    const crossings = outcomes.flatMap(outcome => outcome.crossings);

    for (const crossing of crossings) this.announce(crossing);
    this.db.alongside(
      this.alerts.raise(crossings.filter(isWanted).map(asAlert)),
    );
    const toAsk = outcomes.filter(({ asks }) => asks).map(one => one.watchId);
    this.db.alongside(this.commands.request(toAsk, 'locate', {}));
  }

  private announce({ zone, inside, position }: ZoneCrossing): void {
    this.events.streamToFamily(zone.familyId, 'seeLocation', 'zone.crossed', {
      familyId: zone.familyId,
      watchId: position.watchId,
      zoneId: zone.id,
      inside,
      changedAt: position.recordedAt,
    });
  }
}

/** One watch's crossings in this batch, and whether to ask it for a confirming fix. */
function advance({ track, memory, zones }: FencedTrack, now: number) {
  const crossings: ZoneCrossing[] = [];
  let inDoubt = false;
  for (const { position, isLate } of track.fixes) {
    const judgement = isLate ? undefined : judge(memory, zones, position);
    if (!judgement) continue;
    for (const one of judgement.crossings) crossings.push({ ...one, position });
    inDoubt =
      judgement.worthConfirming &&
      isFresh(Date.parse(position.recordedAt), now);
  }
  const asks = inDoubt && now - (memory.askedAt ?? 0) >= ASK_AT_MOST_EVERY_MS;
  if (asks) memory.askedAt = now;
  return { watchId: track.watchId, crossings, asks };
}
