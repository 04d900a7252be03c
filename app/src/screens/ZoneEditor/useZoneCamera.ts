import type { LatLng } from '@mitaine/contract';
import { useMemo } from 'react';
import type { MapFocus } from '../../device/map';

const CANADA: MapFocus = { lat: 52, lng: -92, radiusM: 2_000_000 };
const ZOOM_STEP_M = 250;
const ROOM_AROUND_ZONE = 1.1;

/** Keeps the whole zone in view. It zooms by steps, so that the circle is seen to grow. */
export function useZoneCamera(centre: LatLng | null, radiusM: number) {
  const shownM = Math.ceil(radiusM / ZOOM_STEP_M) * ZOOM_STEP_M;
  return useMemo(
    () => (centre ? { ...centre, radiusM: shownM * ROOM_AROUND_ZONE } : CANADA),
    [centre, shownM],
  );
}
