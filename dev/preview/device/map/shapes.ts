import type { MapCircle, MapLine } from '@mitaine/app/src/device/map';
import { displaced, type LatLng } from '@mitaine/contract';
import type { Feature, FeatureCollection } from 'geojson';

const CIRCLE_SIDES = 72;

const coordinatesOf = ({ lat, lng }: LatLng) => [lng, lat];

function circleShape(circle: MapCircle): Feature {
  const { radiusM, fill, stroke = 'transparent' } = circle;
  const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CIRCLE_SIDES;
    return coordinatesOf(
      displaced(circle, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
    );
  });
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { fill, stroke, width: 1.5, dashed: false },
  };
}

const lineShape = ({ points, color, dashed = false }: MapLine): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: points.map(coordinatesOf) },
  properties: { stroke: color, width: 4, dashed },
});

export const shapesOf = (
  circles: MapCircle[] = [],
  lines: MapLine[] = [],
): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [...circles.map(circleShape), ...lines.map(lineShape)],
});
