import {
  LIMITS,
  may,
  type ActivityDetails,
  type PlacedZone,
  type Zone,
  type ZoneChangesDto,
  type ZoneDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { ActivityLog } from '../activity/activity-log';
import { changeOf } from '../activity/logged-writes';
import { FamiliesRepository } from '../families/families.repository';
import type { Member } from '../families/member';
import { found, Refusal } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { forget, settle } from './crossing';
import { newEdition } from './zone-memory';
import {
  ZoneStatesRepository,
  type RememberingWatch,
} from './zone-states.repository';
import { ZonesRepository } from './zones.repository';

/** A change to one of these makes it another fence; a new name or direction does not. */
const OUTLINE = ['lat', 'lng', 'radiusM', 'enabled'] as const;

@Injectable()
export class ZonesService {
  constructor(
    private readonly zones: ZonesRepository,
    private readonly states: ZoneStatesRepository,
    private readonly families: FamiliesRepository,
    private readonly events: LiveEvents,
    private readonly activity: ActivityLog,
  ) {}

  async list(member: Member): Promise<Zone[]> {
    const zones = await this.zones.ofFamily(member.familyId);
    return may(member, 'seeLocation')
      ? zones
      : zones.map(zone => ({ ...zone, lat: null, lng: null }));
  }

  async describe(member: Member, zoneId: string): Promise<Zone> {
    return found((await this.list(member)).find(({ id }) => id === zoneId));
  }

  add(member: Member, draft: ZoneDto): Promise<Zone> {
    return this.edit(member, changeOf('POST', 'zones'), async watches => {
      if ((await this.list(member)).length >= LIMITS.zonesPerFamily) {
        throw new Refusal('zone_limit');
      }
      const zone = await this.zones.insert(member.familyId, draft);
      await this.redraw(watches, zone);
      return zone;
    });
  }

  change(
    member: Member,
    zoneId: string,
    changes: ZoneChangesDto,
  ): Promise<Zone> {
    const change = changeOf('PATCH', 'zones', { ...changes });
    return this.edit(member, change, async watches => {
      const before = await this.describe(member, zoneId);
      const zone = await this.zones.update(zoneId, changes);
      if (OUTLINE.some(field => zone[field] !== before[field])) {
        await this.redraw(watches, zone);
      }
      return zone;
    });
  }

  async remove(member: Member, zoneId: string): Promise<void> {
    await this.edit(member, changeOf('DELETE', 'zones'), async watches => {
      const zone = await this.describe(member, zoneId);
      await this.zones.remove(zoneId);
      this.events.listChanged(member.familyId, 'arrivals');
      for (const { ruleMemory } of watches) {
        if (ruleMemory.zones) forget(ruleMemory.zones, zoneId);
      }
      return zone;
    });
  }

  /** Holds the family's watches meanwhile, so each fix is judged wholly before or after the edit. */
  private edit(
    { familyId, userId }: Member,
    change: ActivityDetails,
    work: (watches: RememberingWatch[]) => Promise<Zone>,
  ): Promise<Zone> {
    return this.families.inTurn(familyId, async () => {
      const watches = await this.states.lockWatches(familyId);
      const zone = await work(watches);
      const edition = newEdition();
      for (const watch of watches) {
        if (!watch.ruleMemory.zones) continue;
        watch.ruleMemory.zones.edition = edition;
        await this.states.save(watch);
      }
      await this.activity.record({
        familyId,
        userId,
        action: 'setting_changed',
        details: { ...change, zoneName: zone.name },
      });
      this.events.listChanged(familyId, 'zones');
      return zone;
    });
  }

  private async redraw(
    watches: RememberingWatch[],
    zone: PlacedZone,
  ): Promise<void> {
    for (const { id, ruleMemory } of watches) {
      const sides = ruleMemory.zones;
      if (!sides) continue;
      if (!zone.enabled) forget(sides, zone.id);
      else settle(sides, zone, await this.states.lastUsablePlace(id));
    }
  }
}
