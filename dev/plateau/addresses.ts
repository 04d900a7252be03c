import { toLatLng, type GridPoint } from './grid';
import { PLACES } from './places';
import { EXTENT, PARKS, STREETS, type Axis } from './streets';

type Landmark = readonly [at: number, number: number];

/** Civic numbers at a few points of each axis. The others lie on the lines between them. */
const LANDMARKS: Record<Axis, [Landmark, Landmark, ...Landmark[]]> = {
  u: [
    [-1160, 0],
    [-650, 415],
    [-20, 1200],
    [440, 1650],
  ],
  v: [
    [-1020, 4230],
    [-270, 4810],
    [510, 5580],
  ],
};
const DOOR_SPACING_M = 20;
/** Doors are spaced from these, so that the demo's home and school each have one. */
const FIRST_DOOR = { u: PLACES.school.u, v: PLACES.home.v };

function numberAt(axis: Axis, at: number): number {
  let [from, to] = LANDMARKS[axis];
  for (const next of LANDMARKS[axis].slice(2)) {
    if (at > to[0]) [from, to] = [to, next];
  }
  const exact =
    from[1] + ((at - from[0]) * (to[1] - from[1])) / (to[0] - from[0]);
  return Math.round(exact / 5) * 5;
}

const isInPark = (point: GridPoint) =>
  PARKS.some(
    ({ u, v }) =>
      point.u > u[0] && point.u < u[1] && point.v > v[0] && point.v < v[1],
  );

/** The schematic's addresses, as an OpenAddresses file. */
export function addressesCsv(): string {
  const rows = ['LON,LAT,NUMBER,STREET,CITY,REGION'];
  for (const { name, along, at: across } of STREETS) {
    const [start, end] = EXTENT[along];
    const first = start + ((FIRST_DOOR[along] - start) % DOOR_SPACING_M);
    for (let at = first; at <= end; at += DOOR_SPACING_M) {
      const point = along === 'u' ? { u: at, v: across } : { u: across, v: at };
      const number = numberAt(along, at);
      if (number <= 0 || isInPark(point)) continue;
      const { lat, lng } = toLatLng(point);
      rows.push([lng, lat, number, name, 'Montréal', 'QC'].join(','));
    }
  }
  return rows.join('\n');
}
