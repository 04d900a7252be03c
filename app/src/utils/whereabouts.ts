import {
  distanceM,
  isPlaced,
  isUsable,
  type IsoTime,
  type Position,
  type Zone,
  type ZoneState,
} from '@mitaine/contract';

export interface Whereabouts {
  name: string;
  since: IsoTime | null;
}

/** The smallest zone that the watch is in, if this position bears it out. */
export function whereaboutsOf(
  position: Position | null,
  zones: Zone[],
  states: ZoneState[],
): Whereabouts | undefined {
  if (!position || !isUsable(position)) return undefined;
  const arrivals = new Map(
    states
      .filter(({ watchId, inside }) => inside && watchId === position.watchId)
      .map(({ zoneId, changedAt }) => [zoneId, changedAt]),
  );
  const [zone] = zones
    .filter(isPlaced)
    .filter(({ id, enabled }) => enabled && arrivals.has(id))
    .filter(one => distanceM(one, position) <= one.radiusM + position.accuracyM)
    .sort((a, b) => a.radiusM - b.radiusM);
  return zone && { name: zone.name, since: arrivals.get(zone.id) ?? null };
}
