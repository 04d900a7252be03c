import type { MapFocus } from '@mitaine/app/src/device/map';

const EQUATOR_METRES_PER_POINT_AT_ZOOM_0 = 78_271.5;
const SMALLEST_VIEW = 80;

/** The camera that shows the whole focus in the part of the map that nothing covers. */
export function cameraFor(
  { lat, lng, radiusM }: MapFocus,
  { clientWidth, clientHeight }: HTMLElement,
  { top, bottom }: { top: number; bottom: number },
) {
  const points = Math.max(
    SMALLEST_VIEW,
    Math.min(clientWidth, clientHeight - top - bottom),
  );
  const metresAtZoom0 =
    points *
    EQUATOR_METRES_PER_POINT_AT_ZOOM_0 *
    Math.cos((lat * Math.PI) / 180);
  return {
    center: { lat, lng },
    zoom: Math.log2(metresAtZoom0 / (2 * radiusM)),
    padding: { top, bottom, left: 0, right: 0 },
  };
}
