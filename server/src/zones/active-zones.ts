import type { PlacedZone } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Track } from '../tracking/track';
import { unknownSides } from './crossing';
import { Recent } from './recent';
import { newEdition, type ZoneMemory } from './zone-memory';
import { ZonesRepository } from './zones.repository';

export interface FencedTrack {
  track: Track;
  memory: ZoneMemory;
  zones: readonly PlacedZone[];
}

/**
 * This server's copy of the zones that are on. An edition never changes, and
 * a locked watch names the current one, so a copy is never out of date.
 */
@Injectable()
export class ActiveZones {
  private readonly editions = new Recent<readonly PlacedZone[]>();

  constructor(private readonly zones: ZonesRepository) {}

  /** Queries only for editions that this server has not seen. */
  async around(tracks: Track[]): Promise<FencedTrack[]> {
    const fenced: FencedTrack[] = [];
    const unseen: Track[] = [];
    for (const track of tracks) {
      const memory = track.memory.zones;
      const zones = memory && this.editions.get(memory.edition);
      if (zones) fenced.push({ track, memory, zones });
      else unseen.push(track);
    }
    if (unseen.length === 0) return fenced;

    const familyIds = unseen.map(one => one.familyId);
    const enabled = new Map(familyIds.map(id => [id, [] as PlacedZone[]]));
    for (const zone of await this.zones.ofFamilies(familyIds)) {
      if (zone.enabled) enabled.get(zone.familyId)?.push(zone);
    }
    for (const track of unseen) {
      const zones = enabled.get(track.familyId) ?? [];
      const memory = (track.memory.zones ??= {
        ...unknownSides(zones),
        edition: newEdition(),
      });
      this.editions.set(memory.edition, zones);
      fenced.push({ track, memory, zones });
    }
    return fenced;
  }
}
