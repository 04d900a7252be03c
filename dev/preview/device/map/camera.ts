import type { MapFocus } from '@mitaine/app/src/device/map';
import type { LatLng } from '@mitaine/contract';

const EQUATOR_METRES_PER_POINT_AT_ZOOM_0 = 78_271.5;
const WORLD_POINTS_AT_ZOOM_0 = 512;
const SMALLEST_VIEW = 80;
export const MOST_ZOOM = 18;

export interface Size {
  width: number;
  height: number;
}

export type Camera = ReturnType<typeof cameraFor>;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The camera that shows the whole focus in the part of the map that nothing covers. */
export function cameraFor(
  { lat, lng, radiusM }: MapFocus,
  { width, height }: Size,
  { top, bottom }: { top: number; bottom: number },
) {
  const points = Math.max(
    SMALLEST_VIEW,
    Math.min(width, height - top - bottom),
  );
  const metresAtZoom0 =
    points * EQUATOR_METRES_PER_POINT_AT_ZOOM_0 * Math.cos(radians(lat));
  return {
    center: { lat, lng },
    zoom: Math.min(MOST_ZOOM, Math.log2(metresAtZoom0 / (2 * radiusM))),
    padding: { top, bottom, left: 0, right: 0 },
    centerPoint: { x: width / 2, y: (height + top - bottom) / 2 },
  };
}

const northing = (lat: number) => Math.asinh(Math.tan(radians(lat)));

/** Where a place falls on the screen, in MapLibre's projection. */
export function pointIn({ center, zoom, centerPoint }: Camera, place: LatLng) {
  const scale = (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom) / (2 * Math.PI);
  return {
    x: centerPoint.x + scale * radians(place.lng - center.lng),
    y: centerPoint.y - scale * (northing(place.lat) - northing(center.lat)),
  };
}
