import {
  distanceM,
  HOUR,
  isUsable,
  isWithin,
  type Circle,
  type Fix,
  type LatLng,
} from '@mitaine/contract';

/** Exits this close to the latest are remembered with it. */
const EXITS_KEPT_MS = 2 * HOUR;

export interface Fence extends Circle {
  id: string;
}

/** Where a watch stands, by zone id. It is outside every zone that is not named here. */
export interface Sides {
  /** Since when, or null if it was found there. */
  inside: Record<string, number | null>;
  /** When it left, for its latest exits. */
  left: Record<string, number>;
  /** The last usable fix was on the other side of these. */
  doubted: string[];
  /** These take their side from the next usable fix. */
  unknown: string[];
}

export interface Crossing<Zone extends Fence> {
  zone: Zone;
  inside: boolean;
}

export interface Judgement<Zone extends Fence> {
  /** Exits come first. */
  crossings: Crossing<Zone>[];
  /** The fix is the first across an edge, and by more than its own accuracy. */
  worthConfirming: boolean;
}

export const unknownSides = (zones: readonly Fence[]): Sides => ({
  inside: {},
  left: {},
  doubted: [],
  unknown: zones.map(({ id }) => id),
});

export function forget(sides: Sides, zoneId: string): void {
  delete sides.inside[zoneId];
  delete sides.left[zoneId];
  sides.doubted = sides.doubted.filter(id => id !== zoneId);
  sides.unknown = sides.unknown.filter(id => id !== zoneId);
}

/** Takes a zone's side silently from a place or, with none, from the next usable fix. */
export function settle(sides: Sides, zone: Fence, place: LatLng | null): void {
  forget(sides, zone.id);
  if (!place) sides.unknown.push(zone.id);
  else if (isWithin(zone, place)) sides.inside[zone.id] = null;
}

/** Moves `sides` on by one fix: a side changes on the second usable fix in a row across the edge. */
export function judge<Zone extends Fence>(
  sides: Sides,
  zones: readonly Zone[],
  fix: Fix,
): Judgement<Zone> | undefined {
  if (!isUsable(fix)) return undefined;

  const crossings: Crossing<Zone>[] = [];
  const doubted: string[] = [];
  let worthConfirming = false;
  for (const zone of zones) {
    if (sides.unknown.includes(zone.id)) settle(sides, zone, fix);
    const inside = isWithin(zone, fix);
    const wasInside = zone.id in sides.inside;
    if (inside === wasInside) continue;

    if (sides.doubted.includes(zone.id)) {
      const move = inside ? enter : leave;
      move(sides, zone.id, Date.parse(fix.recordedAt));
      crossings.push({ zone, inside });
    } else {
      doubted.push(zone.id);
      worthConfirming ||= metresFromEdge(zone, fix) > fix.accuracyM;
    }
  }
  sides.doubted = doubted;
  crossings.sort((a, b) => Number(a.inside) - Number(b.inside));
  return { crossings, worthConfirming };
}

const metresFromEdge = (zone: Circle, place: LatLng) =>
  Math.abs(distanceM(zone, place) - zone.radiusM);

function enter(sides: Sides, zoneId: string, at: number): void {
  delete sides.left[zoneId];
  sides.inside[zoneId] = at;
}

function leave(sides: Sides, zoneId: string, at: number): void {
  delete sides.inside[zoneId];
  const recent = Object.entries(sides.left).filter(
    ([, leftAt]) => at - leftAt <= EXITS_KEPT_MS,
  );
  sides.left = { ...Object.fromEntries(recent), [zoneId]: at };
}
