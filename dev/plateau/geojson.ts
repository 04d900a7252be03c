import { toLatLng } from './grid';
import {
  EXTENT,
  PARKS,
  STREETS,
  type Axis,
  type Span,
  type Street,
} from './streets';

/** A street this close to a park's edge borders it, and is not cut. */
const KERB_M = 10;

function coordinates(u: number, v: number): [number, number] {
  const { lat, lng } = toLatLng({ u, v });
  return [lng, lat];
}

/** The stretches of a street that no park covers. */
function stretchesOf({ along, at }: Street): Span[] {
  const across = along === 'u' ? 'v' : 'u';
  const gaps = PARKS.filter(
    park => park[across][0] + KERB_M < at && at < park[across][1] - KERB_M,
  )
    .map(park => park[along])
    .sort((a, b) => a[0] - b[0]);
  const [start, end] = EXTENT[along];
  return [start, ...gaps.map(gap => gap[1])].map((from, index) => [
    from,
    gaps[index]?.[0] ?? end,
  ]);
}

const lines = (street: Street) => ({
  type: 'MultiLineString' as const,
  coordinates: stretchesOf(street).map(stretch =>
    stretch.map(end =>
      street.along === 'u'
        ? coordinates(end, street.at)
        : coordinates(street.at, end),
    ),
  ),
});

const rectangle = ({ u, v }: Record<Axis, Span>) => ({
  type: 'Polygon' as const,
  coordinates: [
    [
      coordinates(u[0], v[0]),
      coordinates(u[1], v[0]),
      coordinates(u[1], v[1]),
      coordinates(u[0], v[1]),
      coordinates(u[0], v[0]),
    ],
  ],
});

const collection = <Geometry, Properties>(
  features: { geometry: Geometry; properties: Properties }[],
) => ({
  type: 'FeatureCollection' as const,
  features: features.map(each => ({ type: 'Feature' as const, ...each })),
});

export const STREET_LINES = collection(
  STREETS.map(street => ({
    geometry: lines(street),
    properties: { name: street.name, arterial: street.arterial },
  })),
);

export const PARK_AREAS = collection(
  PARKS.map(park => ({
    geometry: rectangle(park),
    properties: { name: park.name },
  })),
);

/** The ground that the schematic covers. */
export const SCHEMATIC_AREA = collection([
  { geometry: rectangle(EXTENT), properties: {} },
]);
