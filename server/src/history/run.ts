import { distanceM, MINUTE, type LatLng } from '@mitaine/contract';

export const STOP_RADIUS_M = 75;
const STOP_FIXES = 3;
const STOP_MS = 5 * MINUTE;

export interface TimedFix extends LatLng {
  accuracyM: number;
  atMs: number;
}

type Box = [south: number, north: number, west: number, east: number];

/** A fix, its rank in the run, and the time of the fix after it. Tuples keep a watch's row small. */
type Edge = [lat: number, lng: number, rank: number, nextAtMs: number];

/** Consecutive fixes whose box has its corners within 75 m of its centre. */
export interface Run {
  box: Box;
  fromMs: number;
  firstRank: number;
  /**
   * Until the run is a stop, it may have to start again from a later fix. Only
   * fixes that lie beyond all later ones on some side can then shape its box.
   */
  edges?: Edge[];
}

export const centreOf = ({ box }: Pick<Run, 'box'>): LatLng => ({
  lat: (box[0] + box[1]) / 2,
  lng: (box[2] + box[3]) / 2,
});

const isTight = (box: Box) =>
  distanceM(centreOf({ box }), { lat: box[0], lng: box[2] }) <= STOP_RADIUS_M;

const stretched = (box: Box, lat: number, lng: number): Box => [
  Math.min(box[0], lat),
  Math.max(box[1], lat),
  Math.min(box[2], lng),
  Math.max(box[3], lng),
];

const holds = (box: Box, lat: number, lng: number) =>
  lat >= box[0] && lat <= box[1] && lng >= box[2] && lng <= box[3];

export const isStop = (run: Run) => !run.edges;

/** A stop's run with one more fix, or undefined if the fix ends it. */
export function extendStop(run: Run, { lat, lng }: LatLng): Run | undefined {
  const box = stretched(run.box, lat, lng);
  return isTight(box) ? { ...run, box } : undefined;
}

/** The longest run that ends with this fix, reaching back into one that was not a stop. */
export function runEndingWith(
  { lat, lng, atMs }: TimedFix,
  earlier?: Run,
): Run {
  const olderEdges = earlier?.edges ?? [];
  const rank = (olderEdges[0]?.[2] ?? 0) + 1;
  const edges: Edge[] = [[lat, lng, rank, 0]];
  let box: Box = [lat, lat, lng, lng];
  let { fromMs, firstRank } = earlier ?? { fromMs: atMs, firstRank: rank };

  // Newest first.
  for (const [edgeLat, edgeLng, edgeRank, next] of olderEdges) {
    if (holds(box, edgeLat, edgeLng)) continue;
    const wider = stretched(box, edgeLat, edgeLng);
    const nextAtMs = next || atMs;
    if (!isTight(wider)) {
      [fromMs, firstRank] = [nextAtMs, edgeRank + 1];
      break;
    }
    box = wider;
    edges.push([edgeLat, edgeLng, edgeRank, nextAtMs]);
  }

  const isLongEnough =
    rank - firstRank + 1 >= STOP_FIXES && atMs - fromMs >= STOP_MS;
  return { box, fromMs, firstRank, edges: isLongEnough ? undefined : edges };
}
