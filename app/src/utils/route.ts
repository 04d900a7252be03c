import {
  distanceM,
  isUsable,
  SILENCE_MS,
  type DayHistory,
  type Fix,
  type LatLng,
  type Stop,
} from '@mitaine/contract';

export type RoutePoint = Pick<Fix, 'lat' | 'lng' | 'recordedAt'>;

export interface RouteLeg {
  points: RoutePoint[];
  /** The watch said nothing on this leg, so the way that it took is unknown. */
  silent: boolean;
}

const SHORTEST_STEP_M = 20;
const LONG_JUMP_M = 100;

/** A fix far from both its neighbours, which are near each other. */
function isSpike(fix: Fix, before?: Fix, after?: Fix): boolean {
  if (!before || !after) return false;
  const jumpM = Math.min(distanceM(before, fix), distanceM(fix, after));
  return jumpM > LONG_JUMP_M && jumpM > 2 * distanceM(before, after);
}

const isDuring = ({ recordedAt }: Fix, stop: Stop) =>
  recordedAt >= stop.arrivedAt && recordedAt <= stop.lastFixAt;

/** The day's way without its noise: a stop is one point, and strays and jitter are left out. */
export function routeOf({
  positions,
  stops,
}: Pick<DayHistory, 'positions' | 'stops'>): RouteLeg[] {
  const fixes = positions
    .filter(isUsable)
    .map(fix => {
      const stop = stops.find(candidate => isDuring(fix, candidate));
      return stop
        ? { ...fix, lat: stop.lat, lng: stop.lng, accuracyM: 0 }
        : fix;
    })
    .filter((fix, index, all) => !isSpike(fix, all[index - 1], all[index + 1]));

  const legs: RouteLeg[] = [];
  let last: RoutePoint | undefined;
  fixes.forEach(({ lat, lng, recordedAt, accuracyM }, index) => {
    const point = { lat, lng, recordedAt };
    last ??= point;
    if (distanceM(last, point) < Math.max(SHORTEST_STEP_M, accuracyM)) return;

    const previousAt = fixes[index - 1]?.recordedAt ?? recordedAt;
    const silent = Date.parse(recordedAt) - Date.parse(previousAt) > SILENCE_MS;
    const leg = legs.at(-1);
    if (leg?.silent === silent) leg.points.push(point);
    else legs.push({ points: [last, point], silent });
    last = point;
  });
  return legs;
}

export const lengthM = (legs: { points: LatLng[] }[]) =>
  legs
    .flatMap(({ points }) =>
      points.map((point, index) =>
        distanceM(points[index - 1] ?? point, point),
      ),
    )
    .reduce((total, stepM) => total + stepM, 0);
